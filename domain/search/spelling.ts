import { distance } from "fastest-levenshtein";

export type KnownWord = { word: string; stem: string; weight: number };

const MAX_GUESSES = 4;

/** A spelling by ear: "preflite" and "preflight" sound the same. */
function sound(word: string): string {
	return word
		.replace(/ph/g, "f")
		.replace(/ight/g, "ite")
		.replace(/y/g, "i")
		.replace(/(.)\1/g, "$1");
}

const sorted = (word: string) => [...word].sort().join("");

/** Edits between two words, where a swap of two letters counts once. */
function slips(typed: string, word: string): number {
	const edits = distance(typed, word);
	if (edits > 3) return edits;
	if (edits === 2 && sorted(typed) === sorted(word)) return 1;
	return Math.min(edits, distance(sound(typed), sound(word)) + 0.75);
}

/** A bit for each letter that the word has, so that SQL can pass over unlike words cheaply. */
export function letterBits(word: string): number {
	return [...word.replace(/[^a-z]/g, "")].reduce(
		(bits, letter) => bits | (1 << (letter.charCodeAt(0) - 97)),
		0,
	);
}

export function mayBeMisspelt(word: string): boolean {
	return /^[a-z]{3,24}$/.test(word);
}

/** The words that `typed` may be a slip for, likeliest first. A short word is allowed one slip, a long one two. */
export function likelySpellings(typed: string, candidates: KnownWord[]): KnownWord[] {
	const allowed = typed.length >= 7 ? 2 : 1;
	return candidates
		.map((known) => ({ known, edits: slips(typed, known.word) }))
		.filter(({ edits }) => edits <= allowed)
		.map(({ known, edits }) => ({ known, cost: edits - Math.log(1 + known.weight) / 8 }))
		.sort((a, b) => a.cost - b.cost)
		.slice(0, MAX_GUESSES)
		.map(({ known }) => known);
}

/** What a word that the text never uses may be an inflection of. */
export function baseForms(word: string): string[] {
	const base = word.replace(/(ing|ed|s)$/, "");
	return base === word || base.length < 3 ? [] : [base, `${base}e`];
}

/** Each way to read "seatbelt" as two words. */
export function splits(word: string): [string, string][] {
	if (word.length > 24) return [];
	const cuts = Array.from({ length: Math.max(0, word.length - 2) }, (_, index) => index + 2);
	return cuts.map((cut) => [word.slice(0, cut), word.slice(cut)]);
}
