import { useState } from "react";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { flownAs } from "@/domain/routes/describe";
import { allowsModel } from "@/domain/routes/filters";
import { reverseFlight } from "@/domain/routes/legs";
import { spellRoute } from "@/domain/routes/parseRoute";
import type { Route } from "@/domain/routes/types";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routeText } from "@/i18n/routes";
import FavoriteButton from "./FavoriteButton";
import FlightReport from "./FlightReport";
import SameCredit from "./SameCredit";

export default function RoutePage({
	route,
	onOpen,
}: {
	route: Route;
	onOpen: (id: string) => void;
}) {
	const { airports } = useSchoolDocument("routes");
	const { model } = useAirplane();
	const [reversed, setReversed] = useState(false);
	const flight = reversed ? reverseFlight(route) : route;
	const oneWay = !route.reversible && route.measures.landingPoints > 2;
	return (
		<Page>
			<Hero
				tone={route.suspended ? "danger" : "accent"}
				eyebrow={route.suspended ? routeText.suspendedBanner : flownAs(route)}
				title={route.name}
				hint={spellRoute(flight.points)}
			>
				<Cluster>
					<FavoriteButton route={route} />
					{route.reversible && (
						<Chip
							icon="swap-horizontal"
							label={routeText.reverse}
							active={reversed}
							onPress={() => setReversed(!reversed)}
						/>
					)}
					{(reversed || oneWay) && (
						<AppText variant="small" color="muted" style={{ flexShrink: 1 }}>
							{reversed ? routeText.reversedHint : routeText.oneWay}
						</AppText>
					)}
				</Cluster>
			</Hero>
			{!allowsModel(route, model) && (
				<Banner tone="danger" message={routeText.modelNotAllowed(model, route.models)} />
			)}
			<FlightReport route={route} flight={flight} airports={airports}>
				<SameCredit route={route} onOpen={onOpen} />
			</FlightReport>
		</Page>
	);
}
