import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import StudyStatePill from "@/components/study/StudyStatePill";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Pill from "@/components/ui/Pill";
import { space } from "@/constants/layout";
import type { RenderedProcedure } from "@/domain/procedures/render";
import { useAirplane } from "@/hooks/useAirplane";
import { useHighlights } from "@/hooks/useHighlights";
import { useProcedureExport } from "@/hooks/useProcedureExport";
import { useStudyStates } from "@/hooks/useStudyStates";
import { commonText } from "@/i18n/common";
import { compareText } from "@/i18n/compare";
import { procedureText as text } from "@/i18n/procedures";
import FigureText from "./FigureText";
import HighlightButton from "./HighlightButton";

export default function ProcedureHeading({
	rendered: { procedure, placements, objective },
}: {
	rendered: RenderedProcedure;
}) {
	const { id, title, phase } = procedure;
	const { modelName } = useAirplane();
	const highlighted = useHighlights().ids.has(id);
	const states = useStudyStates();
	const exportPdf = useProcedureExport();
	return (
		<View style={styles.heading}>
			<View style={styles.top}>
				<View style={styles.titles}>
					<AppText variant="eyebrow" color={phase === "emergency" ? "danger" : "accent"}>
						{`${text.phases[phase]} · ${modelName}`}
					</AppText>
					<AppText role="heading" aria-level={2} variant="title">
						{title}
					</AppText>
				</View>
				<HighlightButton procedure={procedure} highlighted={highlighted} />
			</View>
			<Cluster>
				{states && <StudyStatePill state={states.get(id) ?? "new"} />}
				{placements.map(text.placement).map((label) => (
					<Pill key={label} label={label} />
				))}
			</Cluster>
			{objective && <FigureText content={objective} color="muted" />}
			<Cluster>
				<Button
					label={text.study}
					onPress={() => router.push({ pathname: "/review", params: { procedures: id } })}
				/>
				<Button
					label={compareText.action}
					onPress={() => router.push({ pathname: "/compare", params: { procedure: id } })}
				/>
				<Button label={commonText.exportPdf} onPress={() => exportPdf([procedure])} />
			</Cluster>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { gap: space.sm },
	top: { flexDirection: "row", alignItems: "flex-start" },
	titles: { flex: 1, gap: space.xs },
});
