import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import Section from "@/components/ui/Section";
import { formatDay } from "@/domain/dateText";
import type { Area } from "@/domain/routes/types";
import { routeText } from "@/i18n/routes";
import RuleChip from "./RuleChip";

export default function AirspaceNotes({ areas }: { areas: Area[] }) {
	if (areas.length === 0) return null;
	return (
		<Section title={routeText.airspace}>
			{areas.map(({ name, kind, note, rule, revisedOn }) => (
				<Card key={name} tone={kind === "keep-out" ? "danger" : "caution"}>
					<AppText variant="strong">{name}</AppText>
					{note ? <AppText variant="small">{note}</AppText> : null}
					<Cluster>
						{rule ? <RuleChip link={{ id: rule }} /> : null}
						<AppText variant="small" color="muted">
							{routeText.schoolNote(formatDay(revisedOn))}
						</AppText>
					</Cluster>
				</Card>
			))}
		</Section>
	);
}
