import { useState } from "react";
import { formatDay } from "@/domain/dateText";
import { isDate, localDate } from "@/domain/paperwork/dates";
import { readTypedDate, usDate } from "@/domain/paperwork/typedDate";
import { commonText } from "@/i18n/common";
import Button from "./Button";
import TextField, { type TextFieldProps } from "./TextField";

const text = commonText.date;

type Props = Pick<TextFieldProps, "label" | "error" | "style"> & {
	/** YYYY-MM-DD, or what was typed if that is no date. */
	value: string;
	onChange: (date: string) => void;
	offersToday?: boolean;
};

export default function DateField({ label, value, onChange, error, offersToday, style }: Props) {
	// Set only while typing, so that the text is neither respelled nor called wrong halfway.
	const [typing, setTyping] = useState<string>();
	const valid = isDate(value);
	const unreadable = !valid && value !== "";

	const type = (typed: string) => {
		setTyping(typed);
		onChange(readTypedDate(typed) ?? typed);
	};
	const setToday = () => {
		setTyping(undefined);
		onChange(localDate(Date.now()));
	};

	return (
		<TextField
			label={label}
			hint={valid ? formatDay(value, "EEEE, MMMM d, yyyy") : text.shape}
			error={unreadable ? (typing === undefined ? text.bad : undefined) : error}
			keyboardType="numbers-and-punctuation"
			autoCorrect={false}
			maxLength={24}
			value={typing ?? (valid ? usDate(value) : value)}
			onChangeText={type}
			onBlur={() => setTyping(undefined)}
			style={style}
			after={
				offersToday && (
					<Button
						look="quiet"
						label={text.today}
						aria-label={text.todayFor(label)}
						onPress={setToday}
					/>
				)
			}
		/>
	);
}
