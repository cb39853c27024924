import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import AppText from "./AppText";
import InputFrame, { type InputProps } from "./InputFrame";

export type TextFieldProps = InputProps & { label: string; hint?: string; error?: string };

export default function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
	return (
		<View style={[styles.field, style as object]}>
			<AppText variant="label">{label}</AppText>
			<InputFrame aria-label={label} invalid={Boolean(error)} {...input} />
			{error ? (
				<AppText role="alert" variant="small" color="danger">
					{error}
				</AppText>
			) : hint ? (
				<AppText variant="small" color="muted">
					{hint}
				</AppText>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
