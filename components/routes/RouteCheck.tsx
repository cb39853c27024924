import { useDeferredValue, useState } from "react";
import Banner from "@/components/ui/Banner";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import TextField from "@/components/ui/TextField";
import { indexPlaces, parseRoute } from "@/domain/routes/parseRoute";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routePlanText } from "@/i18n/routePlan";
import { routeText } from "@/i18n/routes";
import FlightReport from "./FlightReport";

export default function RouteCheck() {
	const book = useSchoolDocument("routes");
	const faaAirports = useSchoolDocument("faaAirports");
	const [typed, setTyped] = useState("");
	const [fuelStops, setFuelStops] = useState<string[]>([]);

	const places = indexPlaces([...faaAirports, ...book.airports], book.waypoints);
	const text = useDeferredValue(typed);
	const parsed = parseRoute(text, places);
	const points = parsed.fault === undefined ? parsed.points : undefined;
	const airports = points?.flatMap(({ code }) => places.airports.get(code) ?? []) ?? [];
	const onTheWay = points?.slice(1, -1).filter(({ kind }) => kind === "stop") ?? [];

	const toggleFuel = (code: string) =>
		setFuelStops(
			fuelStops.includes(code) ? fuelStops.filter((stop) => stop !== code) : [...fuelStops, code],
		);

	return (
		<Page>
			<Hero
				tone="caution"
				eyebrow={routeText.notApproved}
				title={routeText.check}
				hint={points && routePlanText.path(points)}
			>
				<TextField
					label={routeText.checkLabel}
					hint={routeText.checkHint}
					error={text.trim().length > 4 ? parsed.fault : undefined}
					value={typed}
					onChangeText={setTyped}
					autoCapitalize="characters"
					autoCorrect={false}
					maxLength={500}
				/>
				<Cluster>
					{[...new Set(onTheWay.map(({ code }) => code))].map((code) => (
						<Chip
							key={code}
							label={routePlanText.refuelAt(code)}
							active={fuelStops.includes(code)}
							onPress={() => toggleFuel(code)}
						/>
					))}
				</Cluster>
			</Hero>
			{faaAirports.length === 0 && <Banner message={routeText.schoolAirportsOnly} />}
			{points ? (
				<FlightReport
					flight={{ points, fuelStops, flightRules: "VFR", altitudesFt: [] }}
					airports={airports}
				/>
			) : (
				<EmptyState icon="navigate-outline" title={routeText.checkEmpty} />
			)}
		</Page>
	);
}
