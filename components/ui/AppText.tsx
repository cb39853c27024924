import { StyleSheet, Text, type TextProps } from "react-native";
import type { Palette } from "@/constants/palette";
import { type TextVariant, textStyles } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";

type Props = TextProps & { variant?: TextVariant; color?: keyof Palette; centered?: boolean };

export default function AppText({
	variant = "body",
	color = "text",
	centered,
	style,
	...rest
}: Props) {
	const palette = usePalette();
	return (
		<Text
			{...rest}
			style={[styles[variant], { color: palette[color] }, centered && styles.centered, style]}
		/>
	);
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: "center" } });
