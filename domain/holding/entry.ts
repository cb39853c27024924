import { normalizeDegrees } from "@/domain/flight/windTriangle";

export const turnDirections = ["right", "left"] as const;

export type Hold = { inboundDeg: number; turns: (typeof turnDirections)[number] };

export type Entry = "direct" | "parallel" | "teardrop";

/** `boundary` is the line between two sectors, when the heading is on it or near it. */
export type EntryChoice = {
	entry: Entry;
	boundary?: { other: Entry; headingDeg: number; offDeg: number };
};

const BOUNDARY_TOLERANCE_DEG = 5;
const TEARDROP_OFFSET_DEG = 30;

/** AIM 5-3-8 j3, as the heading at the fix, measured from the inbound course the way the hold turns. */
export const SECTORS = [
	{ entry: "teardrop", startDeg: 110, widthDeg: 70 },
	{ entry: "parallel", startDeg: 180, widthDeg: 110 },
	{ entry: "direct", startDeg: 290, widthDeg: 180 },
] as const;

/** 1 for right turns and -1 for left, which mirror them. */
export function turnSign({ turns }: Hold): number {
	return turns === "right" ? 1 : -1;
}

/** The direction that lies so many degrees from the inbound course, the way the hold turns. */
export function fromInbound(hold: Hold, degrees: number): number {
	return normalizeDegrees(hold.inboundDeg + turnSign(hold) * degrees);
}

/** The turn from one direction to another, the short way. To the right is positive. */
export function shortestTurn(fromDeg: number, toDeg: number): number {
	return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

export function chooseEntry(hold: Hold, headingDeg: number): EntryChoice {
	const relative = turnSign(hold) * (headingDeg - hold.inboundDeg);
	const sectorAt = (degrees: number) =>
		SECTORS.find(({ startDeg, widthDeg }) => normalizeDegrees(degrees - startDeg) < widthDeg) ??
		SECTORS[2];
	const { entry, startDeg, widthDeg } = sectorAt(relative);
	for (const [edge, beyond] of [
		[startDeg, -1],
		[startDeg + widthDeg, 1],
	] as const) {
		const offDeg = Math.abs(shortestTurn(edge, relative));
		if (offDeg > BOUNDARY_TOLERANCE_DEG) continue;
		const other = sectorAt(edge + beyond).entry;
		return { entry, boundary: { other, headingDeg: fromInbound(hold, edge), offDeg } };
	}
	return { entry };
}

/** The course of an entry's first leg. A direct entry has none of its own. */
export function entryCourse(hold: Hold, entry: Exclude<Entry, "direct">): number {
	return fromInbound(hold, entry === "teardrop" ? 180 - TEARDROP_OFFSET_DEG : 180);
}
