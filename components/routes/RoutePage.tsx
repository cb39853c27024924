import { useState } from "react";
import AppText from "@/components/ui/AppText";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { flownAs } from "@/domain/routes/describe";
import { reverseFlight } from "@/domain/routes/legs";
import type { Route } from "@/domain/routes/types";
import { useFavoriteRoutes } from "@/hooks/useFavoriteRoutes";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routePlanText } from "@/i18n/routePlan";
import { routeText } from "@/i18n/routes";
import FlightReport from "./FlightReport";
import SameCredit from "./SameCredit";
import SoloEndorsement from "./SoloEndorsement";

export default function RoutePage({
	route,
	onOpen,
}: {
	route: Route;
	onOpen: (id: string) => void;
}) {
	const { airports } = useSchoolDocument("routes");
	const favorites = useFavoriteRoutes();
	const [reversed, setReversed] = useState(false);
	const flight = reversed ? reverseFlight(route) : route;
	const oneWay = !route.reversible && route.measures.landingPoints > 2;
	return (
		<Page>
			<Hero
				tone={route.suspended ? "danger" : "accent"}
				eyebrow={route.suspended ? routeText.suspendedBanner : flownAs(route)}
				title={route.name}
				hint={routePlanText.path(flight.points)}
			>
				<Cluster>
					<Chip
						icon="star-outline"
						label={routeText.favorite}
						active={favorites.ids.includes(route.id)}
						onPress={() => favorites.toggle(route)}
					/>
					{route.reversible && (
						<Chip
							icon="swap-horizontal"
							label={routeText.reverse}
							active={reversed}
							onPress={() => setReversed(!reversed)}
						/>
					)}
					<SoloEndorsement route={route} flight={flight} />
					{(reversed || oneWay) && (
						<AppText variant="small" color="muted" style={{ flexShrink: 1 }}>
							{reversed ? routeText.reversedHint : routeText.oneWay}
						</AppText>
					)}
				</Cluster>
			</Hero>
			<FlightReport route={route} flight={flight} airports={airports}>
				<SameCredit route={route} onOpen={onOpen} />
			</FlightReport>
		</Page>
	);
}
