import { StyleSheet } from "react-native";
import { corner, space } from "@/constants/layout";
import { type Tone, toneColors } from "@/constants/palette";
import { usePalette } from "@/hooks/usePalette";
import AppText from "./AppText";

/** A small label that cannot be tapped. */
export default function Pill({ label, tone = "muted" }: { label: string; tone?: Tone }) {
	const palette = usePalette();
	const colors = { backgroundColor: toneColors(palette, tone).ground, borderColor: palette.border };
	return (
		<AppText variant="tag" color={tone} style={[styles.pill, colors]}>
			{label}
		</AppText>
	);
}

const styles = StyleSheet.create({
	pill: {
		alignSelf: "flex-start",
		overflow: "hidden",
		borderWidth: StyleSheet.hairlineWidth,
		borderRadius: corner.card,
		paddingHorizontal: space.sm,
		paddingVertical: 2,
	},
});
