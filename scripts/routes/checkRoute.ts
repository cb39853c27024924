import type { Airplane } from "@/domain/fleet/types";
import { formatDegrees } from "@/domain/flight/windTriangle";
import { describeEncounter, encountersAlong, isForbidden } from "@/domain/routes/airspace";
import { arithmetic, judge } from "@/domain/routes/credit";
import { allowsModel } from "@/domain/routes/filters";
import { LEGAL_RESERVE, planFuel } from "@/domain/routes/fuel";
import { isCruisingAltitude, planLegs, reverseFlight } from "@/domain/routes/legs";
import { performanceOf } from "@/domain/routes/performance";
import { requirements } from "@/domain/routes/requirements";
import type { Route, RouteBook } from "@/domain/routes/types";

const MAX_LEG_NM = 1000;
const CRUISING_RULE_AGL_FT = 3000;

type Surroundings = Omit<RouteBook, "routes">;

function approvalFaults(route: Route): string[] {
	const allowed: string[] = [...route.crews, ...route.lights, route.flightRules];
	return route.approvedFor.flatMap((id) => {
		const missed = judge(id, route.measures).results.filter(({ passed }) => !passed);
		const barred = requirements[id].flown.filter((way) => !allowed.includes(way));
		return [
			...missed.map((result) => `approved for ${id}, which it misses: ${arithmetic(result)}`),
			...barred.map((way) => `approved for ${id}, which is flown ${way}, but the route is not`),
		];
	});
}

function stopFaults(
	{ measures, fuelStops, reversible }: Route,
	{ airports }: Surroundings,
): string[] {
	const { stops, legsNm } = measures;
	const faults = fuelStops.flatMap((code) => {
		if (!stops.slice(1, -1).includes(code))
			return `the fuel stop ${code} is not a landing on the way`;
		const hasFuel = airports.find((airport) => airport.code === code)?.fuel;
		return hasFuel ? [] : `the fuel stop ${code} has no fuel in airports.csv`;
	});
	if (reversible && stops[0] !== stops.at(-1))
		faults.push("only a route that ends at its base can be reversible");
	if (legsNm.some((nm) => nm > MAX_LEG_NM))
		faults.push(`a leg is over ${MAX_LEG_NM} NM; check that west longitudes are negative`);
	return faults;
}

/** The terrain is unknown, so the route's lowest airport stands for the ground. */
function altitudeDoubts(route: Route, { airports }: Surroundings, day: Date): string[] {
	if (route.flightRules === "IFR") return [];
	const landedAt = airports.filter(({ code }) => route.measures.stops.includes(code));
	const groundFt = Math.min(...landedAt.map(({ elevationFt = 0 }) => elevationFt));
	return planLegs(route, day).flatMap(
		({ from, to, suggestedFt = 0, thousands, magneticCourseDeg }) =>
			suggestedFt <= groundFt + CRUISING_RULE_AGL_FT || isCruisingAltitude(suggestedFt, thousands)
				? []
				: `${from.code} to ${to.code}: ${suggestedFt} ft is not a VFR cruising altitude on ${formatDegrees(magneticCourseDeg)} magnetic (${thousands} thousands + 500)`,
	);
}

function fuelDoubts(
	route: Route,
	{ policy }: Surroundings,
	airplanes: Airplane[],
	day: Date,
): string[] {
	const flights = route.reversible ? [route, reverseFlight(route)] : [route];
	const short = airplanes.filter((airplane) => {
		const performance = allowsModel(route, airplane.model) && performanceOf(airplane);
		return (
			performance &&
			flights
				.flatMap((flight) =>
					planFuel(
						planLegs(flight, day, performance),
						route.fuelStops,
						performance,
						policy ?? LEGAL_RESERVE,
					),
				)
				.some(({ enough }) => !enough)
		);
	});
	const models = [...new Set(short.map(({ model }) => model))].join(", ");
	return models
		? [
				`too long for ${models} with the reserve, even in calm air; add a fuel stop or limit the models`,
			]
		: [];
}

/** Runs the app's own rules on a route that the school approves. */
export function checkRoute(route: Route, book: Surroundings, airplanes: Airplane[], day: Date) {
	const keepOut = book.areas.filter(({ kind }) => kind === "keep-out");
	const encounters = encountersAlong(route.points, keepOut);
	return {
		errors: [
			...approvalFaults(route),
			...stopFaults(route, book),
			...encounters.filter(isForbidden).map(describeEncounter),
		],
		warnings: [
			...encounters.filter(({ enters }) => !enters).map(describeEncounter),
			...altitudeDoubts(route, book, day),
			...fuelDoubts(route, book, airplanes, day),
		],
	};
}
