import Button from "@/components/ui/Button";
import TextField from "@/components/ui/TextField";
import { isDate, localDate } from "@/domain/paperwork/dates";
import { paperworkText as text } from "@/i18n/paperwork";

type Props = {
	label: string;
	value: string;
	onChange: (date: string) => void;
	error?: string;
	offersToday?: boolean;
};

export default function DateField({ label, value, onChange, error, offersToday }: Props) {
	return (
		<TextField
			label={label}
			hint={text.dateShape}
			error={value !== "" && !isDate(value) ? text.badDate : error}
			keyboardType="numbers-and-punctuation"
			autoCorrect={false}
			maxLength={10}
			value={value}
			onChangeText={onChange}
			after={
				offersToday && (
					<Button
						look="quiet"
						label={text.today}
						aria-label={text.todayFor(label)}
						onPress={() => onChange(localDate(Date.now()))}
					/>
				)
			}
		/>
	);
}
