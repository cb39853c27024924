import { StyleSheet, Text, type TextProps } from "react-native";
import type { Palette } from "@/constants/palette";
import { type TextVariant, textStyles } from "@/constants/type";
import PlainText from "@/device/PlainText";
import { usePalette } from "@/hooks/usePalette";

type Props = TextProps & { variant?: TextVariant; color?: keyof Palette; centered?: boolean };

export default function AppText({
	variant = "body",
	color = "text",
	centered,
	style,
	children,
	...rest
}: Props) {
	const ink = usePalette()[color];
	const look = [styles[variant], centered && styles.centered, style];
	const words = typeof children === "string" || typeof children === "number";
	return words && Object.keys(rest).length === 0 ? (
		<PlainText color={ink} style={look}>
			{children}
		</PlainText>
	) : (
		<Text {...rest} style={[{ color: ink }, look]}>
			{children}
		</Text>
	);
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: "center" } });
