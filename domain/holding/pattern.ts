import { RADIANS } from "@/domain/arithmetic";
import {
	normalizeDegrees,
	solveWindTriangle,
	type Wind,
	type WindSolution,
} from "@/domain/flight/windTriangle";
import { type Hold, shortestTurn, turnSign } from "./entry";

/** Nautical miles from the fix. */
export type Point = { east: number; north: number };

export type HoldFlight = Hold & { trueAirspeedKt: number; wind: Wind; inboundSeconds: number };

export type Pattern = {
	inbound: WindSolution;
	outboundHeadingDeg: number;
	/** From the reciprocal of the inbound course. To the right is positive. */
	outboundCorrectionDeg: number;
	/** With the wings level. */
	outboundSeconds: number;
	/** The part of that which follows passing abeam the fix, when the turn ends before that. */
	secondsFromAbeam?: number;
	/** One circuit over the ground, from the fix. */
	track: Point[];
};

const STANDARD_RATE_DEG_PER_S = 3;
const CIRCLE_SECONDS = 360 / STANDARD_RATE_DEG_PER_S;
const TURN_STEPS = 24;

export const FIX: Point = { east: 0, north: 0 };

export function move(from: Point, directionDeg: number, distanceNm: number): Point {
	return {
		east: from.east + distanceNm * Math.sin(directionDeg * RADIANS),
		north: from.north + distanceNm * Math.cos(directionDeg * RADIANS),
	};
}

function along({ east, north }: Point, directionDeg: number): number {
	return east * Math.sin(directionDeg * RADIANS) + north * Math.cos(directionDeg * RADIANS);
}

function drift(from: Point, { fromDeg, speedKt }: Wind, seconds: number): Point {
	return move(from, fromDeg + 180, (speedKt * seconds) / 3600);
}

/** Where a standard-rate turn in the hold's direction has led after so many degrees. */
function afterTurn(flight: HoldFlight, from: Point, headingDeg: number, turnedDeg: number): Point {
	const side = turnSign(flight);
	const radiusNm = (flight.trueAirspeedKt * CIRCLE_SECONDS) / 3600 / (2 * Math.PI);
	const centre = move(from, headingDeg + side * 90, radiusNm);
	const inStillAir = move(centre, headingDeg + side * (turnedDeg - 90), radiusNm);
	return drift(inStillAir, flight.wind, turnedDeg / STANDARD_RATE_DEG_PER_S);
}

function turnTrack(flight: HoldFlight, from: Point, headingDeg: number, turnDeg: number): Point[] {
	return Array.from({ length: TURN_STEPS + 1 }, (_, step) =>
		afterTurn(flight, from, headingDeg, (turnDeg * step) / TURN_STEPS),
	);
}

/**
 * The two turns add up to one full circle, so all that they contribute is two minutes of drift.
 * The outbound leg has to undo that and the inbound leg: a course and a distance, and so a wind
 * triangle. Undefined when the wind is too strong for that leg to lead away from the fix.
 */
export function solvePattern(flight: HoldFlight): Pattern | undefined {
	const { inboundDeg, trueAirspeedKt, wind, inboundSeconds } = flight;
	if (wind.speedKt >= trueAirspeedKt) return undefined;
	const inbound = solveWindTriangle(inboundDeg, trueAirspeedKt, wind);
	if (!inbound) return undefined;

	const inboundNm = (inbound.groundSpeedKt * inboundSeconds) / 3600;
	const gained = drift(move(FIX, inboundDeg, inboundNm), wind, CIRCLE_SECONDS);
	if (along(gained, inboundDeg) < 1e-9) return undefined;
	const courseDeg = Math.atan2(gained.east, gained.north) / RADIANS + 180;
	const outbound = solveWindTriangle(courseDeg, trueAirspeedKt, wind);
	if (!outbound) return undefined;
	const outboundCorrectionDeg = shortestTurn(inboundDeg + 180, outbound.headingDeg);
	if (Math.abs(outboundCorrectionDeg) >= 90) return undefined;

	const outboundNm = Math.hypot(gained.east, gained.north);
	const outboundSeconds = (3600 * outboundNm) / outbound.groundSpeedKt;
	const firstTurnDeg = normalizeDegrees(
		turnSign(flight) * (outbound.headingDeg - inbound.headingDeg),
	);
	const rollout = afterTurn(flight, FIX, inbound.headingDeg, firstTurnDeg);
	const shareBeforeAbeam = along(rollout, inboundDeg) / along(gained, inboundDeg);
	const secondsBeforeAbeam = shareBeforeAbeam * outboundSeconds;
	const abeamLater = secondsBeforeAbeam >= 0.5 && shareBeforeAbeam < 1;
	const legEnd = move(rollout, courseDeg, outboundNm);
	return {
		inbound,
		outboundHeadingDeg: outbound.headingDeg,
		outboundCorrectionDeg,
		outboundSeconds,
		secondsFromAbeam: abeamLater ? outboundSeconds - secondsBeforeAbeam : undefined,
		track: [
			...turnTrack(flight, FIX, inbound.headingDeg, firstTurnDeg),
			...turnTrack(flight, legEnd, outbound.headingDeg, 360 - firstTurnDeg),
			FIX,
		],
	};
}
