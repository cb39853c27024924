import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import StatStrip from "@/components/ui/StatStrip";
import { useAnimatedParts } from "@/components/ui/useAnimatedParts";
import { space } from "@/constants/layout";
import { percentOf } from "@/domain/study/checks";
import { SOLID_DAYS, type StudyState, studyStates } from "@/domain/study/states";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { studyText } from "@/i18n/study";
import { studyStateText } from "@/i18n/studyStates";
import { stateTones } from "./StudyStatePill";

const text = studyText.home;
const RING_SIZE = 92;

export default function StateSummary({ states }: { states: StudyState[] }) {
	const countOf = (wanted: StudyState) => states.filter((state) => state === wanted).length;
	const percent = percentOf(countOf("solid"), states.length);
	const painted = useAfterPaint(true, false);
	const parts = useAnimatedParts();
	return (
		<Section title={text.procedures} hint={text.stateHint(SOLID_DAYS)}>
			<View style={styles.row}>
				<View
					accessible
					role="img"
					aria-label={text.solidShare(countOf("solid"), states.length)}
					style={styles.ring}
				>
					<View style={StyleSheet.absoluteFill}>
						{painted && parts && <parts.Ring percent={percent} size={RING_SIZE} />}
					</View>
					<AppText variant="heading" maxFontSizeMultiplier={1.2}>
						{studyText.check.score(percent)}
					</AppText>
					<AppText variant="tag" color="muted" maxFontSizeMultiplier={1.2}>
						{text.solid}
					</AppText>
				</View>
				<View style={styles.stats}>
					<StatStrip
						stats={studyStates.map((state) => ({
							label: studyStateText[state],
							value: countOf(state),
							tone: stateTones[state],
						}))}
					/>
				</View>
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: space.lg },
	ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
	stats: { flex: 1 },
});
