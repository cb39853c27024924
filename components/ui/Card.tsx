import { StyleSheet, View, type ViewProps } from "react-native";
import { corner, space } from "@/constants/layout";
import { type Tone, toneColors } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";

export default function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }) {
	const palette = usePalette();
	const backgroundColor = tone ? toneColors(palette, tone).ground : palette.card;
	return (
		<View
			{...rest}
			style={[styles.card, { backgroundColor, borderColor: palette.border }, style]}
		/>
	);
}

const styles = StyleSheet.create({
	card: { borderWidth: 1, borderRadius: corner.card, padding: space.lg, gap: space.sm },
});
