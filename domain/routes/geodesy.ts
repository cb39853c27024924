import { Geodesic } from "geographiclib-geodesic";
import { RADIANS } from "@/domain/arithmetic";
import { normalizeDegrees } from "@/domain/flight/windTriangle";
import type { Position } from "./types";

const METERS_PER_NM = 1852;
const REFINEMENTS = 3;

export const EARTH_RADIUS_NM = 3440.07;

/** The shortest way on WGS-84, and the true bearing on which it starts. */
export function lineBetween(from: Position, to: Position): { nm: number; bearingDeg: number } {
	const { s12 = 0, azi1 = 0 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
	return { nm: s12 / METERS_PER_NM, bearingDeg: normalizeDegrees(azi1) };
}

/** Where the line that leaves `from` on a bearing is after `nm`, and its true course there. */
export function pointAlong(
	from: Position,
	bearingDeg: number,
	nm: number,
): Position & { courseDeg: number } {
	const end = Geodesic.WGS84.Direct(from.lat, from.lon, bearingDeg, nm * METERS_PER_NM);
	return { lat: end.lat2 ?? 0, lon: end.lon2 ?? 0, courseDeg: normalizeDegrees(end.azi2 ?? 0) };
}

/** How close the line between two points comes to a third. */
export function closestApproachNm(from: Position, to: Position, target: Position): number {
	const line = lineBetween(from, to);
	let along = 0;
	let closest = lineBetween(to, target).nm;
	// Each step goes to the foot of the perpendicular as on a sphere, then measures on the ellipsoid.
	for (let step = 0; step <= REFINEMENTS; step++) {
		const here = pointAlong(from, line.bearingDeg, along);
		const { nm, bearingDeg } = lineBetween(here, target);
		closest = Math.min(closest, nm);
		const arc = nm / EARTH_RADIUS_NM;
		const ahead = Math.sin(arc) * Math.cos((bearingDeg - here.courseDeg) * RADIANS);
		const next = along + EARTH_RADIUS_NM * Math.atan2(ahead, Math.cos(arc));
		along = Math.min(line.nm, Math.max(0, next));
	}
	return closest;
}
