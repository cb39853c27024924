import { textsOf } from "@/domain/library/plainText";
import type { RichText, Section } from "@/domain/library/types";
import { misprints, raisedMarks } from "./misprints";

const UNIT = String.raw`(?:minute|hour|second|statute|nautical|mile|inch|inche|feet|foot|degree|percent|knot|gallon|pound)s?\b`;
/** A whole number, then a proper fraction in its lowest terms: 11/2 and 23/4, but not 9/27, 11/22 or 11/16. */
const RUN_TOGETHER = String.raw`(?<![\w/.,-])([1-9]\d?)(1/2|[12]/3|[13]/4|[1357]/8)(?![\d/])`;

const REPAIRS: [RegExp, string][] = [
	[new RegExp(String.raw`(?<=\d/\d+)(?=${UNIT})`, "g"), " "],
	[/(?<=\bto)(?=\d+[/,]\d)/g, " "],
	// Only a unit makes it certain: 11/2 alone may be a date.
	[new RegExp(String.raw`${RUN_TOGETHER}(?=[\s-]?(?:${UNIT}|[SN]M\b))`, "g"), "$1\u00a0$2"],
	// A line that broke here would begin with "1/2 mile".
	[/(?<=(?<![\d/.,])\d{1,2}) (?=\d\/\d{1,2}(?![\d/]))/g, "\u00a0"],
	[/(?<=\b(?:g|µg|cd)\/m)3\b/g, "³"],
	[/(?<=\b(?:g|µg|cd)\/m)2\b/g, "²"],
];

const DOUBTFUL = [RUN_TOGETHER, String.raw`\d\. \d/\d`];
/** A digit too many on a frequency or a thousand, or one on the end of a word. In the CFR, 121.1001 is a section. */
const DOUBTFUL_MARKS = [
	String.raw`(?<![\d.])1[0-3]\d\.\d{4}\b`,
	String.raw`\d,\d{4}\b`,
	String.raw`(?<![\w/.])[A-Za-z]*[a-z]{3}[.,)]?\d(?![\w/-]|\.\d)`,
];

/** `replacement` may use $1 and $2. The marks stay on their words. */
function replaceIn(rich: RichText, pattern: RegExp, replacement: string): void {
	for (const match of [...rich.text.matchAll(pattern)].reverse()) {
		const [from, to] = [match.index, match.index + match[0].length];
		const piece = replacement.replace(/\$(\d)/g, (_, group) => match[group] ?? "");
		const moved = (place: number) => (place > from ? place + piece.length - (to - from) : place);
		rich.text = rich.text.slice(0, from) + piece + rich.text.slice(to);
		for (const mark of rich.marks ?? []) [mark.from, mark.to] = [moved(mark.from), moved(mark.to)];
	}
}

function exactly(text: string): RegExp {
	const escaped = text.replace(/[.()]/g, "\\$&").replaceAll(" ", "\\s");
	return new RegExp(`(?<!\\w(?=\\w))${escaped}(?!\\d|\\.\\d)`, "g");
}

/** Parts the figures that the source's own text has run together, where that is certain, and returns the other suspects. */
export function mendFigures({ id, kind, blocks }: Section): string[] {
	const known = [
		...(raisedMarks[id] ?? []).map((meant) => [meant.normalize("NFKC"), meant] as const),
		...(misprints[id] ?? []),
	].map(([printed, meant]) => [exactly(printed), meant] as const);
	const doubtful = new RegExp(
		[...DOUBTFUL, ...(kind === "regulation" ? [] : DOUBTFUL_MARKS)].join("|"),
		"g",
	);
	return blocks
		.flatMap(textsOf)
		.filter(({ text }) => /\d/.test(text))
		.flatMap((rich) => {
			for (const [pattern, meant] of [...known, ...REPAIRS]) replaceIn(rich, pattern, meant);
			return rich.text.match(doubtful) ?? [];
		});
}
