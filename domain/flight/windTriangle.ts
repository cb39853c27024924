import { RADIANS } from "@/domain/arithmetic";

/** The direction that the wind blows from, measured from the same north as the course. */
export type Wind = { fromDeg: number; speedKt: number };

/** A headwind and a crosswind from the right are positive. */
export type WindComponents = { headwindKt: number; crosswindKt: number };

/** A correction to the right is positive. */
export type WindSolution = { correctionDeg: number; headingDeg: number; groundSpeedKt: number };

/** Drops floating-point dust, so that a wind straight down the course has no side and no "-0". */
function tidy(value: number): number {
	return Math.round(value * 1e9) / 1e9 + 0;
}

/** From 0 up to, but not including, 360. */
export function normalizeDegrees(degrees: number): number {
	return ((degrees % 360) + 360) % 360;
}

/** Three digits, as pilots write it: north is "360°". */
export function formatDegrees(degrees: number): string {
	return `${String(normalizeDegrees(Math.round(degrees)) || 360).padStart(3, "0")}°`;
}

export function windComponents(courseDeg: number, { fromDeg, speedKt }: Wind): WindComponents {
	const angle = (fromDeg - courseDeg) * RADIANS;
	return {
		headwindKt: tidy(speedKt * Math.cos(angle)),
		crosswindKt: tidy(speedKt * Math.sin(angle)),
	};
}

/** Undefined when the airplane cannot hold the course or make headway along it. */
export function solveWindTriangle(
	courseDeg: number,
	trueAirspeedKt: number,
	wind: Wind,
): WindSolution | undefined {
	const { headwindKt, crosswindKt } = windComponents(courseDeg, wind);
	if (!(Math.abs(crosswindKt) < trueAirspeedKt)) return undefined;
	const correction = Math.asin(crosswindKt / trueAirspeedKt);
	const groundSpeedKt = tidy(trueAirspeedKt * Math.cos(correction) - headwindKt);
	if (groundSpeedKt <= 0) return undefined;
	const correctionDeg = correction / RADIANS;
	return { correctionDeg, headingDeg: normalizeDegrees(courseDeg + correctionDeg), groundSpeedKt };
}
