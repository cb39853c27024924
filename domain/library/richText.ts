import type { Mark, RichText } from "./types";

export function richText(text: string, marks: Mark[]): RichText {
	return marks.length > 0 ? { text, marks } : { text };
}

/** The characters `from` up to `to`, trimmed, with their marks. */
export function sliceRich(
	{ text, marks = [] }: RichText,
	from: number,
	to = text.length,
): RichText {
	const piece = text.slice(from, to);
	const start = from + piece.length - piece.trimStart().length;
	const kept = piece.trim();
	const moved = marks.map((mark) => ({
		...mark,
		from: Math.max(0, mark.from - start),
		to: Math.min(kept.length, mark.to - start),
	}));
	return richText(
		kept,
		moved.filter((mark) => mark.from < mark.to),
	);
}

export function joinRich(first: RichText, between: string, second: RichText): RichText {
	const head = first.text && second.text ? first.text + between : first.text;
	const moved = (second.marks ?? []).map((mark) => ({
		...mark,
		from: mark.from + head.length,
		to: mark.to + head.length,
	}));
	return richText(head + second.text, [...(first.marks ?? []), ...moved]);
}

/** Typographic hyphens, spaces and apostrophes as typed ones, a character for a character. */
export function foldPunctuation(text: string): string {
	return text
		.replace(/[\u2010-\u2013\u2212]/g, "-")
		.replace(/[\u00a0\u2009\u202f]/g, " ")
		.replace(/’/g, "'");
}
