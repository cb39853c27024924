import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ProgressBar from "@/components/ui/ProgressBar";
import { READING_WIDTH, space } from "@/constants/layout";
import type { RenderedChecklist } from "@/domain/checklists/render";
import type { Airplane } from "@/domain/fleet/types";
import { useAirplane } from "@/hooks/useAirplane";
import { usePalette } from "@/hooks/usePalette";
import { checklistText as text } from "@/i18n/checklists";

const tones = { normal: "accent", abnormal: "caution", emergency: "danger" } as const;

type Props = {
	airplane: Airplane;
	checklist: RenderedChecklist;
	done: number;
	total: number;
	onReset: () => void;
	children: ReactNode;
};

/** Stays in sight while the items scroll: whose checklist it is, and how far it has come. */
export default function RunnerBar({ airplane, checklist, done, total, onReset, children }: Props) {
	const palette = usePalette();
	const chosen = useAirplane();
	return (
		<View style={{ borderBottomWidth: 1, borderColor: palette.border }}>
			<View style={styles.bar}>
				<View style={styles.head}>
					<View style={styles.titles}>
						<AppText variant="eyebrow" color={tones[checklist.kind]}>
							{[text.kinds[checklist.kind], text.airplane(airplane)].join(" · ")}
						</AppText>
						<AppText role="heading" aria-level={2} variant="title">
							{checklist.title}
						</AppText>
					</View>
					<Button label={text.reset} disabled={done === 0} onPress={onReset} />
				</View>
				<ProgressBar label={text.progressLabel} done={done} total={total} />
				<AppText variant="label" color={done === total ? "good" : "muted"}>
					{text.progress(done, total)}
				</AppText>
				{chosen.tail !== airplane.tail && (
					<AppText variant="small" color="caution">
						{text.otherAirplane(airplane.tail)}
					</AppText>
				)}
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
	},
	head: { flexDirection: "row", alignItems: "center", gap: space.md },
	titles: { flex: 1 },
});
