import type { Concept, Label } from "./types";

/** "Over other than congested areas" holds the words of the case that it leaves out. */
const EXCLUDING = / (other|except|non) /;

/** A set of the query's concepts, a bit for each. */
export type Words = number;

/** A paragraph's own heading. It covers the passages from `id` to `last`. */
export type Lead = { id: number; last: number; stems: string };

/** Words that point to the passages `from` up to `to`. `fit` is how much of the pointer they are. */
export type Signpost = { from: number; to: number; words: Words; fit: number; excludes?: boolean };

/** Makes the reader of one document's leads and aliases, where `top` is the id of the document's title. */
export function signpostReader(
	concepts: Concept[],
	mass: (words: Words) => number,
): (top: number, leads: Lead[], labels: Label[]) => Signpost[] {
	const needles = concepts.map(({ variants }) => variants.map(({ term }) => ` ${term} `));
	const wordsIn = (stems: string): Words =>
		needles.reduce(
			(words, some, bit) => (some.some((one) => stems.includes(one)) ? words | (1 << bit) : words),
			0,
		);
	return (top, leads, labels) => {
		const signposts = leads.map(({ id, last, stems }): Signpost => {
			const words = wordsIn(stems);
			const led = concepts.filter((_, bit) => words & (1 << bit));
			const fit = led.length / (stems.split(" ").length - 2);
			const excludes =
				EXCLUDING.test(stems) && !led.some(({ stem }) => EXCLUDING.test(` ${stem} `));
			return { from: id, to: last, words, fit, excludes };
		});
		// In a note that names paragraphs, an alias that names none is about the whole section.
		if (labels.every((label) => label[3] === undefined)) return signposts;
		for (const [whole, stems, , from = top, to = top] of labels.slice(1)) {
			const words = wordsIn(stems);
			if (words) signposts.push({ from, to, words, fit: Math.min(1, mass(words) / whole) });
		}
		return signposts;
	};
}
