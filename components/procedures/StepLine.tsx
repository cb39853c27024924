import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Pill from "@/components/ui/Pill";
import { corner, space } from "@/constants/layout";
import type { RenderedStep } from "@/domain/procedures/render";
import { usePalette } from "@/hooks/usePalette";
import { procedureText } from "@/i18n/procedures";
import FigureText from "./FigureText";

/** One numbered step, with the reason for it. */
export default function StepLine({ step }: { step: RenderedStep }) {
	const palette = usePalette();
	return (
		<View style={styles.line}>
			<AppText
				variant="label"
				color={step.memory ? "danger" : "accent"}
				centered
				style={[
					styles.number,
					{ backgroundColor: step.memory ? palette.dangerSoft : palette.accentSoft },
				]}
			>
				{step.number}
			</AppText>
			<View style={styles.text}>
				<FigureText content={step} />
				{step.why && <FigureText content={step.why} variant="small" color="muted" />}
				{step.memory && <Pill tone="danger" label={procedureText.memoryItem} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
	number: {
		minWidth: 28,
		padding: space.xs,
		overflow: "hidden",
		borderRadius: corner.button,
		marginTop: -2,
	},
	text: { flex: 1, gap: space.xs },
});
