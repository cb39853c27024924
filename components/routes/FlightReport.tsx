import { type ReactNode, useState } from "react";
import Banner from "@/components/ui/Banner";
import StatStrip from "@/components/ui/StatStrip";
import { formatNm, judgeAll } from "@/domain/routes/credit";
import { measureRoute } from "@/domain/routes/measure";
import { spellRoute } from "@/domain/routes/parseRoute";
import { planFlight } from "@/domain/routes/plan";
import type { Airport, Flight, Route } from "@/domain/routes/types";
import { warningsFor } from "@/domain/routes/warnings";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routeText } from "@/i18n/routes";
import AirportCards from "./AirportCards";
import AirspaceNotes from "./AirspaceNotes";
import CreditSection from "./CreditSection";
import ExportButtons from "./ExportButtons";
import FuelSection from "./FuelSection";
import LegSection from "./LegSection";
import RouteSketch from "./RouteSketch";
import SchoolNotes from "./SchoolNotes";
import Standing from "./Standing";

type Props = {
	/** Absent for a route that the user typed. */
	route?: Route;
	flight: Flight;
	/** Holds at least the flight's stops. */
	airports: Airport[];
	children?: ReactNode;
};

/** All that is worked out for a flight, approved or not. */
export default function FlightReport({ route, flight, airports, children }: Props) {
	const book = useSchoolDocument("routes");
	const airplane = useAirplane();
	const [wind, setWind] = useState({ from: "", speed: "" });
	const [today] = useState(() => new Date());
	// The first screenful is painted before the long sections below it are built.
	const whole = useAfterPaint(true, false);

	const measures = measureRoute(flight.points);
	const verdicts = judgeAll(measures);
	const plan = planFlight(flight, book, airplane, wind, today);
	const encounters = plan.legs.flatMap((leg) => leg.encounters);
	const warnings = warningsFor(route, plan, airplane.model);
	const stops = [...new Set(measures.stops)].flatMap(
		(stop) => airports.find(({ code }) => code === stop) ?? [],
	);

	return (
		<>
			{warnings.length > 0 && <Banner tone="danger" message={warnings.join("\n")} />}
			<StatStrip
				stats={[
					{ label: routeText.stats.total, value: formatNm(measures.totalNm) },
					{ label: routeText.stats.reach, value: formatNm(measures.reachNm) },
					{ label: routeText.stats.longestLeg, value: formatNm(Math.max(...measures.legsNm)) },
					{ label: routeText.stats.landings, value: measures.landingPoints },
				]}
			/>
			<Standing route={route} verdicts={verdicts} />
			<RouteSketch
				name={spellRoute(flight.points)}
				tracks={[{ points: flight.points, suspended: route?.suspended }]}
				height={380}
			/>
			{whole && (
				<>
					<ExportButtons route={route} plan={plan} airports={stops} />
					<CreditSection route={route} verdicts={verdicts} />
					<LegSection plan={plan} wind={wind} onWind={setWind} />
					<FuelSection plan={plan} />
					<AirspaceNotes areas={[...new Set(encounters.map(({ area }) => area))]} />
					<SchoolNotes route={route} />
					<AirportCards airports={stops} />
					{children}
				</>
			)}
		</>
	);
}
