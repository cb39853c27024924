import { StyleSheet } from "react-native";
import AppText from "@/components/ui/AppText";
import Cluster from "@/components/ui/Cluster";
import NumberField from "@/components/ui/NumberField";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { basisLine, type Plan, totalLine } from "@/domain/routes/plan";
import { readWind, type WindInput } from "@/domain/routes/windInput";
import { useAirplane } from "@/hooks/useAirplane";
import { routePlanText as text } from "@/i18n/routePlan";
import LegRow from "./LegRow";

type Props = { plan: Plan; wind: WindInput; onWind: (wind: WindInput) => void };

export default function LegSection({ plan, wind, onWind }: Props) {
	const airplane = useAirplane();
	const { errors } = readWind(wind);
	return (
		<Section title={text.legs} hint={text.legsHint}>
			<Cluster style={styles.fields}>
				<NumberField
					label={text.windFrom}
					unit={text.trueDegrees}
					value={wind.from}
					error={errors?.from}
					onChangeText={(from) => onWind({ ...wind, from })}
					style={styles.field}
				/>
				<NumberField
					label={text.windSpeed}
					unit={text.knots}
					value={wind.speed}
					error={errors?.speed}
					onChangeText={(speed) => onWind({ ...wind, speed })}
					style={styles.field}
				/>
			</Cluster>
			<AppText variant="small" color={plan.obstacle ? "danger" : "text"} aria-live="polite">
				{basisLine(plan, airplane)}
			</AppText>
			<RowGroup>
				{plan.legs.map((leg) => (
					<LegRow key={leg.number} leg={leg} plan={plan} />
				))}
			</RowGroup>
			<AppText variant="strong">{totalLine(plan)}</AppText>
		</Section>
	);
}

const styles = StyleSheet.create({
	fields: { alignItems: "flex-start" },
	field: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
