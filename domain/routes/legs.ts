import { magvar } from "magvar";
import { normalizeDegrees, solveWindTriangle, type Wind } from "@/domain/flight/windTriangle";
import { lineBetween, pointAlong } from "./geodesy";
import { pairsOf } from "./measure";
import type { Performance } from "./performance";
import type { Flight, RoutePoint } from "./types";

const CALM: Wind = { fromDeg: 0, speedKt: 0 };

/** A row of the leg table: the line between two points, overflown ones included. */
export type Leg = {
	number: number;
	from: RoutePoint;
	to: RoutePoint;
	nm: number;
	trueCourseDeg: number;
	magneticCourseDeg: number;
	/** The thousands that 91.159 sets for this course, to which 500 ft is added. */
	thousands: "odd" | "even";
	suggestedFt?: number;
	/** Absent without the airplane's figures, or in a wind that it cannot beat. */
	flown?: { magneticHeadingDeg: number; groundSpeedKt: number; minutes: number; gallons: number };
};

/** Goes by the whole degree that is shown, so that the course and the altitude agree on the page. */
export function cruisingThousands(magneticCourseDeg: number): Leg["thousands"] {
	return normalizeDegrees(Math.round(magneticCourseDeg)) < 180 ? "odd" : "even";
}

export function isCruisingAltitude(feet: number, thousands: Leg["thousands"]): boolean {
	return feet % 2000 === (thousands === "odd" ? 1500 : 500);
}

/** Course and variation are taken at each leg's middle, as with a plotter. The wind is true. */
export function planLegs(
	{ points, altitudesFt }: Flight,
	day: Date,
	performance?: Performance,
	wind: Wind = CALM,
): Leg[] {
	return pairsOf(points).map(([from, to], index) => {
		const { nm, bearingDeg } = lineBetween(from, to);
		const middle = pointAlong(from, bearingDeg, nm / 2);
		const variation = magvar(middle.lat, middle.lon, 0, day);
		const magneticCourseDeg = normalizeDegrees(middle.courseDeg - variation);
		const leg: Leg = {
			number: index + 1,
			from,
			to,
			nm,
			trueCourseDeg: middle.courseDeg,
			magneticCourseDeg,
			thousands: cruisingThousands(magneticCourseDeg),
			suggestedFt: altitudesFt[index] ?? undefined,
		};
		const solution = performance && solveWindTriangle(middle.courseDeg, performance.cruiseKt, wind);
		if (!performance || !solution) return leg;
		const hours = nm / solution.groundSpeedKt;
		const flown = {
			magneticHeadingDeg: normalizeDegrees(solution.headingDeg - variation),
			groundSpeedKt: solution.groundSpeedKt,
			minutes: hours * 60,
			gallons: hours * performance.burnGph,
		};
		return { ...leg, flown };
	});
}

/** The school's altitudes are for its own direction, so they are left out. */
export function reverseFlight(flight: Flight): Flight {
	return { ...flight, points: [...flight.points].reverse(), altitudesFt: [] };
}
