import { useState } from "react";
import NumberFields from "@/components/calculators/NumberFields";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Cluster from "@/components/ui/Cluster";
import { listFields, readFields } from "@/domain/calculators/form";
import { minimumFields, type PersonalMinimums } from "@/domain/minimums/minimums";
import { calculatorText } from "@/i18n/calculators";
import { commonText } from "@/i18n/common";
import { minimumsText as text } from "@/i18n/minimums";

const names = listFields(minimumFields).map(([name]) => name);

type Props = {
	saved?: PersonalMinimums;
	onSave: (minimums: PersonalMinimums) => void;
	onCancel: () => void;
};

export default function MinimumsForm({ saved, onSave, onCancel }: Props) {
	const [typed, setTyped] = useState(() =>
		Object.fromEntries(names.map((name) => [name, String(saved?.[name] ?? "")])),
	);
	const [nightAllowed, setNightAllowed] = useState(saved?.nightAllowed ?? false);
	const [tried, setTried] = useState(false);
	const { values, errors } = readFields(minimumFields, typed);
	const empty = names.filter((name) => tried && !typed[name]?.trim());
	const missing = Object.fromEntries(empty.map((name) => [name, calculatorText.notANumber]));

	return (
		<>
			<NumberFields
				fields={minimumFields}
				labels={text.fields}
				hints={{ maxWindKt: text.gustsCount, maxCrosswindKt: text.gustsCount }}
				typed={typed}
				errors={{ ...missing, ...errors }}
				onChange={(name, entry) => setTyped({ ...typed, [name]: entry })}
			/>
			<ChoiceChips
				label={text.nightFlying}
				options={[false, true]}
				value={nightAllowed}
				nameOf={text.nightRule}
				onChange={setNightAllowed}
			/>
			<Cluster>
				<Button
					look="primary"
					label={commonText.save}
					onPress={() => (values ? onSave({ ...values, nightAllowed }) : setTried(true))}
				/>
				{saved && <Button label={commonText.cancel} onPress={onCancel} />}
			</Cluster>
		</>
	);
}
