import { useState } from "react";
import NumberFields from "@/components/calculators/NumberFields";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Cluster from "@/components/ui/Cluster";
import { listFields, readFields } from "@/domain/calculators/form";
import { minimumFields, type PersonalMinimums } from "@/domain/minimums/minimums";
import { calculatorText } from "@/i18n/calculators";
import { commonText } from "@/i18n/common";
import { minimumsText as text } from "@/i18n/minimums";
import type { MinimumsDraft } from "@/store/useFormDrafts";

const names = listFields(minimumFields).map(([name]) => name);

type Props = {
	saved?: PersonalMinimums;
	draft: MinimumsDraft;
	onChange: (draft: MinimumsDraft) => void;
	onSave: (minimums: PersonalMinimums) => void;
	onCancel: () => void;
};

export default function MinimumsForm({ saved, draft, onChange, onSave, onCancel }: Props) {
	const typed = Object.fromEntries(
		names.map((name) => [name, draft.typed?.[name] ?? String(saved?.[name] ?? "")]),
	);
	const nightAllowed = draft.nightAllowed ?? saved?.nightAllowed ?? false;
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
				onChange={(name, entry) => onChange({ ...draft, typed: { ...draft.typed, [name]: entry } })}
			/>
			<ChoiceChips
				label={text.nightFlying}
				options={[false, true]}
				value={nightAllowed}
				nameOf={text.nightRule}
				onChange={(allowed) => onChange({ ...draft, nightAllowed: allowed })}
			/>
			{saved && Object.keys(draft).length > 0 && <Banner tone="caution" message={text.unsaved} />}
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
