import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import Pill from "@/components/ui/Pill";
import Section from "@/components/ui/Section";
import { airportFacts } from "@/domain/routes/describe";
import type { Airport } from "@/domain/routes/types";
import { routeText } from "@/i18n/routes";

export default function AirportCards({ airports }: { airports: Airport[] }) {
	return (
		<Section title={routeText.airports} hint={routeText.airportsHint}>
			{airports.map((airport) => {
				const { elevation, tower, fuel, runways } = airportFacts(airport);
				return (
					<Card key={airport.code} accessible>
						<AppText variant="strong">{`${airport.code} ${airport.name}`}</AppText>
						<Cluster>
							<Pill label={elevation} />
							<Pill label={tower} tone={airport.tower ? "accent" : "muted"} />
							<Pill label={fuel} />
						</Cluster>
						{runways.length > 0 && <AppText variant="small">{runways.join("\n")}</AppText>}
						{airport.restrictions ? (
							<AppText variant="small" color="caution">
								{airport.restrictions}
							</AppText>
						) : null}
					</Card>
				);
			})}
		</Section>
	);
}
