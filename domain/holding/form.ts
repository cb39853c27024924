import type { Field } from "@/domain/calculators/form";
import { formatDegrees, solveWindTriangle } from "@/domain/flight/windTriangle";
import { formatClock } from "@/domain/timers/timers";
import { holdingText as text } from "@/i18n/holding";
import { type Entry, type EntryChoice, entryCourse, type Hold, turnSign } from "./entry";
import type { HoldFlight, Pattern } from "./pattern";

const direction = { unit: "°", min: 0, max: 360, whole: true };

export const entryFields = { inbound: direction, heading: direction } satisfies Record<
	string,
	Field
>;

/** Above 200 kt a standard-rate turn needs more bank than a hold allows. */
export const windFields = {
	trueAirspeed: { unit: "kt", min: 40, max: 200 },
	windFrom: direction,
	windSpeed: { unit: "kt", min: 0, max: 200 },
} satisfies Record<string, Field>;

/** AIM 5-3-8 j4: at or below 14,000 ft MSL, and above. */
export const INBOUND_SECONDS = [60, 90] as const;

export type Figure = { label: string; value: string; hint?: string };

/** As ATC would say it, so that a radial typed for the course shows at once. */
export function describeHold({ inboundDeg, turns }: Hold): string {
	const side = text.compass[Math.round((inboundDeg + 180) / 45) % 8] ?? "";
	return text.holding(side, text.turns[turns]);
}

export function entryTitle({ entry, boundary }: EntryChoice): string {
	return boundary?.offDeg === 0
		? text.eitherEntry(text.entries[entry], text.entries[boundary.other])
		: text.entry(text.entries[entry]);
}

export function describeBoundary({ entry, boundary }: EntryChoice): string | undefined {
	if (!boundary) return undefined;
	const line = text.line(entry, boundary.other, formatDegrees(boundary.headingDeg));
	return boundary.offDeg === 0 ? text.onLine(line) : text.nearLine(boundary.offDeg, line);
}

/** How to fly an entry: by course, and by heading too once the wind is known. */
export function describeEntry(hold: Hold, entry: Entry, flight?: HoldFlight): string {
	if (entry === "direct") return text.fly.direct(hold.turns);
	const course = entryCourse(hold, entry);
	const solved = flight && solveWindTriangle(course, flight.trueAirspeedKt, flight.wind);
	const leg = text.leg(formatDegrees(course), solved && formatDegrees(solved.headingDeg));
	return entry === "teardrop"
		? text.fly.teardrop(leg, hold.turns)
		: text.fly.parallel(leg, turnSign(hold) > 0 ? "left" : "right");
}

export function patternFigures(flight: HoldFlight, pattern: Pattern): Figure[] {
	const { inbound, outboundSeconds, secondsFromAbeam } = pattern;
	const clock = (seconds: number) => formatClock(Math.round(seconds));
	const correction = (degrees: number) => text.correction(Math.round(Math.abs(degrees)), degrees);
	return [
		{
			label: text.figures.inboundHeading,
			value: formatDegrees(inbound.headingDeg),
			hint: correction(inbound.correctionDeg),
		},
		{
			label: text.figures.outboundHeading,
			value: formatDegrees(pattern.outboundHeadingDeg),
			hint: correction(pattern.outboundCorrectionDeg),
		},
		{
			label: text.figures.outboundTime,
			value: clock(secondsFromAbeam ?? outboundSeconds),
			hint:
				secondsFromAbeam === undefined
					? text.fromWingsLevel
					: text.fromAbeam(clock(outboundSeconds)),
		},
		{ label: text.figures.inboundTime, value: clock(flight.inboundSeconds) },
	];
}

/** The cockpit rule that the procedures teach, for comparison. */
export function tripledDriftHeading({ inboundDeg }: Hold, { inbound }: Pattern): string {
	return formatDegrees(inboundDeg + 180 - 3 * inbound.correctionDeg);
}
