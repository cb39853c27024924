import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import Pill from "@/components/ui/Pill";
import Section from "@/components/ui/Section";
import { fuelLines, type Plan } from "@/domain/routes/plan";
import { routePlanText as text } from "@/i18n/routePlan";
import { routeText } from "@/i18n/routes";

export default function FuelSection({ plan }: { plan: Plan }) {
	return (
		<Section title={text.fuel} hint={plan.obstacle ? text.obstacles[plan.obstacle] : text.fuelHint}>
			{plan.fuel.map((span) => {
				const { verdict, sum } = fuelLines(span, plan);
				return (
					<Card key={span.lastLeg} accessible>
						<Cluster>
							<AppText variant="strong">{routeText.fromTo(span.from, span.to)}</AppText>
							<Pill
								tone={span.enough ? "good" : "danger"}
								label={span.enough ? text.enough : text.notEnough}
							/>
						</Cluster>
						<AppText>{verdict}</AppText>
						<AppText variant="small" color="muted">
							{sum}
						</AppText>
					</Card>
				);
			})}
		</Section>
	);
}
