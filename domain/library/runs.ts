import { foldPunctuation } from "./richText";
import type { Mark, RichText, TextStyle } from "./types";

export type Run = { from: number; text: string; styles: TextStyle[]; found: boolean };

/** Runs that are tapped as one, or, without an `action`, not at all. */
export type Phrase = { from: number; action?: Exclude<Mark, { kind: TextStyle }>; runs: Run[] };

type Span = { from: number; to: number };

const comparable = (text: string) => foldPunctuation(text).toLowerCase();

export function occurrences(text: string, query: string): Span[] {
	const wanted = comparable(query.trim());
	if (wanted === "") return [];
	const within = comparable(text);
	const spans: Span[] = [];
	for (let at = within.indexOf(wanted); at >= 0; at = within.indexOf(wanted, at + wanted.length))
		spans.push({ from: at, to: at + wanted.length });
	return spans;
}

/** Cuts a text wherever a mark or an occurrence of `query` begins or ends. */
export function phrasesOf({ text, marks = [] }: RichText, query: string): Phrase[] {
	const found = occurrences(text, query);
	const edges = [...marks, ...found].flatMap(({ from, to }) => [from, to]);
	const cuts = [...new Set([0, ...edges])].filter((cut) => cut < text.length).sort((a, b) => a - b);
	const phrases: Phrase[] = [];
	for (const [index, from] of cuts.entries()) {
		const covers = (span: Span) => span.from <= from && from < span.to;
		const here = marks.filter(covers);
		const action = here.find((mark) => mark.kind === "term" || mark.kind === "link");
		const styles = here.flatMap(({ kind }) => (kind === "term" || kind === "link" ? [] : kind));
		const run = {
			from,
			text: text.slice(from, cuts[index + 1]),
			styles,
			found: found.some(covers),
		};
		const last = phrases.at(-1);
		if (last && last.action === action) last.runs.push(run);
		else phrases.push({ from, action, runs: [run] });
	}
	return phrases;
}
