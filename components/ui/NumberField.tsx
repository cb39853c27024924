import { commonText } from "@/i18n/common";
import AppText from "./AppText";
import Hint from "./Hint";
import TextField, { type TextFieldProps } from "./TextField";
import Touchable from "./Touchable";

type Props = TextFieldProps & {
	value: string;
	onChangeText: (text: string) => void;
	unit?: string;
	/** Adds a ± key, since a tablet's number pad has no minus. */
	signed?: boolean;
};

/** Holds the text as typed. Read it with `parseNumber`, and pass any complaint back as `error`. */
export default function NumberField({ unit, signed, ...field }: Props) {
	const changeSign = () =>
		field.onChangeText(/^[-−]/.test(field.value) ? field.value.slice(1) : `-${field.value}`);

	return (
		<TextField
			inputMode="decimal"
			autoCorrect={false}
			maxLength={16}
			after={
				<>
					<Hint text={unit} />
					{signed && (
						<Touchable
							aria-label={commonText.changeSign(field.label)}
							onPress={changeSign}
							style={{ justifyContent: "center" }}
						>
							<AppText variant="heading" color="accent" centered>
								{commonText.signKey}
							</AppText>
						</Touchable>
					)}
				</>
			}
			{...field}
		/>
	);
}
