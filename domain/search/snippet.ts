import { searchTokens } from "./tokens";
import type { SnippetPart } from "./types";

const LENGTH = 150;
const LEAD_IN = 40;

/** The stretch of `text` that holds the most of `words`, with them marked. It is cut at spaces only, so never inside a number. */
export function snippetOf(text: string, words: ReadonlySet<string>): SnippetPart[] {
	const found = words.size > 0 ? searchTokens(text).filter(({ word }) => words.has(word)) : [];
	const variety = (start: number) =>
		new Set(
			found.filter(({ from, to }) => from >= start && to <= start + LENGTH).map(({ word }) => word),
		).size;
	let [start, most] = [0, variety(0)];
	const distinct = new Set(found.map(({ word }) => word)).size;
	for (const { from } of found.slice(0, 20)) {
		if (most === distinct) break;
		const next = text.lastIndexOf(" ", Math.max(0, from - LEAD_IN)) + 1;
		const held = variety(next);
		if (held > most) [start, most] = [next, held];
	}
	// A figure keeps the word after it: its fraction or its unit.
	const tail = text.slice(start + LENGTH - 1).search(/[^\d\s½¼¾] /);
	const end = tail < 0 ? text.length : start + LENGTH + tail;
	while (start > 0 && /\d $/.test(text.slice(start - 2, start))) {
		start = text.lastIndexOf(" ", start - 2) + 1;
	}

	const parts: SnippetPart[] = [];
	let cursor = start;
	const plain = (to: number, after = "") => {
		const before = cursor === start && start > 0 ? "… " : "";
		parts.push({ text: before + text.slice(cursor, to) + after, marked: false });
	};
	for (const { from, to } of found.filter((token) => token.from >= start && token.to <= end)) {
		plain(from);
		parts.push({ text: text.slice(from, to), marked: true });
		cursor = to;
	}
	plain(end, end < text.length ? "\u00a0…" : "");
	return parts.filter((part) => part.text !== "");
}
