/**
 * The CFR's paragraphs are flat, and "(i)" may be a letter or a numeral. This finds the nesting that
 * breaks the fewest rules of sequence over a whole section, so later designators settle earlier ones.
 */

export type Opening =
	| { kind: "designator"; label: string; italic: boolean; dotted: boolean; nested: boolean }
	/** A definition, or a numbered heading of an appendix. */
	| { kind: "term" | "heading"; label: string };

export type Level = { series: string; ordinal: number; label: string };

type Reading = { path: Level[]; cost: number; before?: Reading };

const ORDER = ["letter", "number", "roman", "capital", "italic number", "italic roman"];
const COST = { lonely: 1, unusual: 2, restart: 4, gap: 5 };
const READINGS_KEPT = 12;
const NUMERALS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50 };

function romanValue(label: string): number {
	const values = [...label].map((numeral) => NUMERALS[numeral] ?? 0);
	return values.reduce(
		(sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value),
		0,
	);
}

function meaningsOf({ label, italic, dotted }: Opening & { kind: "designator" }): Level[] {
	const lower = label.toLowerCase();
	const found: [string, number][] = [];
	if (/^\d+$/.test(label)) found.push(["number", Number(label)]);
	if (/^([a-z])\1*$/.test(lower)) {
		const ordinal = lower.charCodeAt(0) - 96 + 26 * (lower.length - 1);
		found.push([label === lower ? "letter" : "capital", ordinal]);
	}
	if (/^[ivxl]+$/.test(lower))
		found.push([label === lower ? "roman" : "capital roman", romanValue(lower)]);
	const prefix = dotted ? "dotted " : italic ? "italic " : "";
	return found.map(([series, ordinal]) => ({
		series: prefix + series,
		ordinal,
		label: `(${label})`,
	}));
}

/** A list of one item is rare, which tells (h)(2), (i) from (h)(2)(i). */
function closingCost(closed: Level[]): number {
	return closed.filter(({ ordinal }) => ordinal === 1).length * COST.lonely;
}

function openingCost(path: Level[], level: Level): number {
	const above = ORDER.indexOf(path.at(-1)?.series ?? "");
	const usual = above < 0 ? !level.series.includes("italic") : ORDER[above + 1] === level.series;
	const sinceTerm = path.slice(path.findLastIndex(({ series }) => series === "term") + 1);
	const repeated = sinceTerm.some(({ series }) => series === level.series);
	const late = level.ordinal === 1 ? 0 : COST.gap + Math.min(level.ordinal - 2, 3);
	return (usual ? 0 : COST.unusual) + (repeated ? COST.restart : 0) + late;
}

function nextReadings(before: Reading, opening: Opening): Reading[] {
	const { path } = before;
	const at = (depth: number, level: Level, cost: number): Reading => ({
		path: [...path.slice(0, depth), level],
		cost: before.cost + cost + closingCost(path.slice(depth + 1)),
		before,
	});
	if (opening.kind !== "designator") {
		const level = { series: opening.kind, ordinal: 0, label: opening.label };
		const sibling = path.findIndex(({ series }) => series === "term");
		return [at(opening.kind === "heading" ? 0 : sibling < 0 ? path.length : sibling, level, 0)];
	}
	return meaningsOf(opening).flatMap((level) => {
		const readings = [at(path.length, level, openingCost(path, level))];
		for (const [depth, { series, ordinal }] of opening.nested ? [] : path.entries()) {
			// The publisher sometimes drops or adds the italics of a designator.
			if (series.replace("italic ", "") !== level.series.replace("italic ", "")) continue;
			const step = level.ordinal - ordinal;
			const jump = COST.gap + (step > 1 ? Math.min(step - 2, 3) : 3);
			// An appendix's list of contents is followed by the same numbers again.
			const restart = opening.dotted ? COST.unusual : COST.restart;
			const cost = step === 1 ? 0 : level.ordinal === 1 ? restart : jump;
			readings.push(at(depth, level, cost + (series === level.series ? 0 : COST.restart)));
		}
		return readings;
	});
}

/** The path from the top of the section to each opening. */
export function outline(openings: Opening[]): Level[][] {
	let readings: Reading[] = [{ path: [], cost: 0 }];
	for (const opening of openings) {
		const best = new Map<string, Reading>();
		const next = readings.flatMap((reading) => nextReadings(reading, opening));
		for (const reading of next.sort((a, b) => a.cost - b.cost)) {
			const key = reading.path.map(({ series, ordinal }) => series + ordinal).join();
			if (!best.has(key) && best.size < READINGS_KEPT) best.set(key, reading);
		}
		readings = [...best.values()];
	}
	const total = ({ cost, path }: Reading) => cost + closingCost(path);
	const paths: Level[][] = [];
	let reading = readings.sort((a, b) => total(a) - total(b))[0];
	for (; reading?.before; reading = reading.before) paths.push(reading.path);
	return paths.reverse();
}

export function anchorOf(path: Level[]): string {
	return path
		.map(({ label, ordinal }) => (ordinal === 0 ? ` ${label} ` : label))
		.join("")
		.replace(/ +/g, " ")
		.trim();
}
