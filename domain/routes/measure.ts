import { sum } from "@/domain/arithmetic";
import { lineBetween } from "./geodesy";
import type { Measures, RoutePoint } from "./types";

export function pairsOf<Item>(items: Item[]): [Item, Item][] {
	return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

function lengthsNm(points: RoutePoint[]): number[] {
	return pairsOf(points).map(([from, to]) => lineBetween(from, to).nm);
}

/** Overflown points lengthen `routedNm` and nothing else. */
export function measureRoute(points: RoutePoint[]): Measures {
	const stops = points.filter(({ kind }) => kind === "stop");
	const [origin, ...landings] = stops;
	const legsNm = lengthsNm(stops);
	const [farthest] = origin
		? landings.map((landing) => lineBetween(origin, landing)).sort((a, b) => b.nm - a.nm)
		: [];
	return {
		stops: stops.map(({ code }) => code),
		legsNm,
		totalNm: sum(legsNm),
		routedNm: sum(lengthsNm(points)),
		reachNm: farthest?.nm ?? 0,
		bearingDeg: farthest?.bearingDeg ?? 0,
		landingPoints: new Set(landings.map(({ code }) => code)).size,
	};
}
