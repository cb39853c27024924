import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Cluster from "@/components/ui/Cluster";
import { space } from "@/constants/layout";
import { legNote } from "@/domain/routes/airspace";
import { altitudeLine, legFigures, type Plan } from "@/domain/routes/plan";
import { routePlanText } from "@/i18n/routePlan";

export default function LegRow({ leg, plan }: { leg: Plan["legs"][number]; plan: Plan }) {
	const title = routePlanText.path([leg.from, leg.to]);
	return (
		<View role="group" aria-label={title} style={styles.row}>
			<AppText variant="label" color="accent">
				{title}
			</AppText>
			<Cluster>
				{legFigures(leg, plan).map(({ label, value }) => (
					<View key={label} accessible style={styles.figure}>
						<AppText variant="strong">{value}</AppText>
						<AppText variant="tag" color="muted">
							{label}
						</AppText>
					</View>
				))}
			</Cluster>
			<AppText variant="small">{altitudeLine(leg, plan)}</AppText>
			{leg.encounters.map((encounter) => (
				<AppText
					key={encounter.area.name}
					variant="small"
					color={encounter.area.kind === "keep-out" ? "danger" : "caution"}
				>
					{legNote(encounter)}
				</AppText>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
	figure: { minWidth: 80 },
});
