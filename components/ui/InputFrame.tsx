import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { corner, space, TOUCH_TARGET } from "@/constants/layout";
import { textStyles } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";

export type InputProps = TextInputProps & {
	before?: ReactNode;
	after?: ReactNode;
	invalid?: boolean;
	ref?: Ref<TextInput>;
};

/** The bordered box that every text input sits in. */
export default function InputFrame({
	before,
	after,
	invalid,
	onFocus,
	onBlur,
	...input
}: InputProps) {
	const palette = usePalette();
	const [focused, setFocused] = useState(false);
	const borderColor = invalid ? palette.danger : focused ? palette.accent : palette.border;
	return (
		<View style={[styles.frame, { backgroundColor: palette.card, borderColor }]}>
			{before}
			<TextInput
				placeholderTextColor={palette.muted}
				aria-invalid={invalid}
				{...input}
				onFocus={(event) => {
					setFocused(true);
					onFocus?.(event);
				}}
				onBlur={(event) => {
					setFocused(false);
					onBlur?.(event);
				}}
				style={[styles.input, input.multiline && styles.multiline, { color: palette.text }]}
			/>
			{after}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		borderWidth: 1,
		borderRadius: corner.card,
		paddingHorizontal: space.md,
	},
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_TARGET,
		fontFamily: textStyles.body.fontFamily,
		fontSize: textStyles.body.fontSize,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	multiline: { minHeight: 3 * TOUCH_TARGET, paddingVertical: space.md, textAlignVertical: "top" },
});
