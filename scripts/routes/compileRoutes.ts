import { existsSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { LEGAL_RESERVE } from "@/domain/routes/fuel";
import { indexPlaces } from "@/domain/routes/parseRoute";
import type { Airport, RouteBook } from "@/domain/routes/types";
import type { SchoolContext } from "@/scripts/school/context";
import { uniqueRows } from "@/scripts/shared/readCsv";
import { readYaml } from "@/scripts/shared/readYaml";
import { listOf, textSchema } from "@/scripts/shared/schemas";
import { readTable } from "./cells";
import { checkRoute } from "./checkRoute";
import { readFaaAirports } from "./faaAirports";
import { stateOutlines } from "./outlines";
import { readAirports, readAreas, readWaypoints } from "./readPlaces";
import { OPTIONAL_ROUTE_COLUMNS, ROUTE_COLUMNS, readRoute } from "./readRoute";

const MAX_ROUTES = 5000;

const policySchema = z.strictObject({
	fuelReserveMinutes: z.coerce.number().min(LEGAL_RESERVE.fuelReserveMinutes).max(180),
	takeoffAllowanceGal: z.coerce.number().min(0).max(20).default(0),
	weatherLimits: listOf(z.strictObject({ flight: textSchema, limits: textSchema })),
	contacts: listOf(z.strictObject({ who: textSchema, how: textSchema })),
});

/** Every file is optional, except that routes.csv needs airports.csv and routes.yaml. */
export function readRouteBook(context: SchoolContext, faaAirports: Airport[]): RouteBook {
	const { dir, school, airplanes, problems } = context;
	const file = (name: string) => join(dir, name);
	const has = (name: string) => existsSync(file(name));
	const hasRoutes = has("routes.csv");
	const errorsBefore = problems.errors.length;
	const book = {
		airports:
			hasRoutes || has("airports.csv")
				? readAirports(file("airports.csv"), faaAirports, problems)
				: [],
		waypoints: has("waypoints.csv") ? readWaypoints(file("waypoints.csv"), problems) : [],
		areas: has("areas.csv") ? readAreas(file("areas.csv"), problems) : [],
		policy:
			hasRoutes || has("routes.yaml")
				? readYaml(file("routes.yaml"), policySchema, problems)?.value
				: undefined,
	};
	if (!hasRoutes || problems.errors.length > errorsBefore) return { ...book, routes: [] };

	const { header, rows } = readTable(
		file("routes.csv"),
		ROUTE_COLUMNS,
		OPTIONAL_ROUTE_COLUMNS,
		problems,
	);
	if (rows.length > MAX_ROUTES) {
		problems.error(header, `there are more than ${MAX_ROUTES} routes`);
		return { ...book, routes: [] };
	}
	const places = indexPlaces(book.airports, book.waypoints);
	const today = new Date();
	const routes = uniqueRows(rows, "id", problems).flatMap((row) => {
		const route = readRoute(row, places, school.fleet, problems);
		if (!route) return [];
		const { errors, warnings } = checkRoute(route, book, airplanes, today);
		for (const message of errors) problems.error(row.place, `${route.id}: ${message}`);
		for (const message of warnings) problems.warn(row.place, `${route.id}: ${message}`);
		return route;
	});
	return { ...book, routes };
}

export function compileRoutes(context: SchoolContext) {
	const faaAirports = readFaaAirports(context.problems);
	return { routes: readRouteBook(context, faaAirports), outlines: stateOutlines(), faaAirports };
}
