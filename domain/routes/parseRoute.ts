import { routeText } from "@/i18n/routes";
import { pairsOf } from "./measure";
import type { Airport, RoutePoint, Waypoint } from "./types";

const MAX_POINTS = 50;

export type Places = { airports: Map<string, Airport>; waypoints: Map<string, Waypoint> };

export type ParsedRoute = { points: RoutePoint[]; fault?: undefined } | { fault: string };

/** Finds an airport by its ICAO or FAA code. Of two with one code, the later in the list wins. */
export function indexPlaces(airports: Airport[], waypoints: Waypoint[] = []): Places {
	const index = new Map<string, Airport>();
	// Navigators put a K before any three-character code, so pilots type KW99 too.
	for (const airport of airports)
		if (airport.code.length === 3) index.set(`K${airport.code}`, airport);
	for (const airport of airports) index.set(airport.faaId, airport).set(airport.code, airport);
	return { airports: index, waypoints: new Map(waypoints.map((point) => [point.code, point])) };
}

function findPoint(word: string, overflown: boolean, places: Places): RoutePoint | undefined {
	const waypoint = places.waypoints.get(word);
	const place = waypoint ?? places.airports.get(word);
	if (!place) return undefined;
	const { code, name, lat, lon } = place;
	return { code, name, lat, lon, kind: waypoint ? "position" : overflown ? "airport" : "stop" };
}

function faultOf(points: RoutePoint[]): string | undefined {
	const stops = points.filter(({ kind }) => kind === "stop");
	if (stops.length < 2) return routeText.faults.tooFew;
	if (points[0] !== stops[0] || points.at(-1) !== stops.at(-1)) return routeText.faults.ends;
	const repeat = pairsOf(points).find(([from, to]) => from.code === to.code);
	return repeat && routeText.faults.repeated(repeat[0].code);
}

/** Reads "KHEF (KHWY) cho, hef". An airport in parentheses is overflown; any other is a stop. */
export function parseRoute(text: string, places: Places): ParsedRoute {
	const words = text.toUpperCase().match(/[()]|[^\s(),;.>→–—/-]+/g) ?? [];
	const points: RoutePoint[] = [];
	const unknown = new Set<string>();
	let overflown = false;
	for (const word of words) {
		if (word === "(" || word === ")") {
			if (overflown === (word === "(")) return { fault: routeText.faults.parentheses };
			overflown = !overflown;
		} else if (word !== "TO" && word !== "DCT") {
			const point = findPoint(word, overflown, places);
			if (point) points.push(point);
			else unknown.add(word.slice(0, 20));
			if (points.length + unknown.size > MAX_POINTS)
				return { fault: routeText.faults.tooMany(MAX_POINTS) };
		}
	}
	if (unknown.size > 0) return { fault: routeText.faults.unknown([...unknown]) };
	const fault = overflown ? routeText.faults.parentheses : faultOf(points);
	return fault ? { fault } : { points };
}

/** The form that `parseRoute` reads. */
export function spellRoute(points: RoutePoint[]): string {
	return points.map(({ code, kind }) => (kind === "stop" ? code : `(${code})`)).join(" ");
}
