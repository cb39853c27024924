import Chip from "@/components/ui/Chip";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Cluster from "@/components/ui/Cluster";
import DateField from "@/components/ui/DateField";
import TextField from "@/components/ui/TextField";
import type { Blank } from "@/domain/endorsements/blanks";

type Props = { blank: Blank; value: string; onChange: (value: string) => void };

export default function BlankField({ blank, value, onChange }: Props) {
	const { key, label, kind, options = [], hint } = blank;
	if (kind === "date")
		return (
			<DateField offersToday={key !== "reviewBy"} label={label} value={value} onChange={onChange} />
		);
	if (kind === "choice")
		return (
			<ChoiceChips
				label={label}
				options={options}
				value={value}
				nameOf={String}
				onChange={onChange}
			/>
		);
	return (
		<>
			<TextField
				label={label}
				hint={hint}
				multiline={kind === "lines"}
				autoCorrect={false}
				maxLength={1000}
				value={value}
				onChangeText={onChange}
			/>
			{options.length > 0 && value === "" && (
				<Cluster>
					{options.map((option) => (
						<Chip key={option} icon="add" label={option} onPress={() => onChange(option)} />
					))}
				</Cluster>
			)}
		</>
	);
}
