// A term's postings are text, two characters for each document: its number, then the term's weight in it.
// Text crosses every platform's SQLite bridge as it is, and is read without parsing.
const FIRST_CHARACTER = 32;
const WEIGHT_STEPS = 94;

/** Document numbers stay below the surrogate range. */
export const MAX_DOCUMENTS = 50_000;

/** A passage's row id is its document's number times this, plus its position. */
export const PASSAGES_PER_DOCUMENT = 16_384;

/** `weight` runs from 0 to 1. */
export function posting(document: number, weight: number): string {
	const step = Math.max(1, Math.round(weight * WEIGHT_STEPS));
	return String.fromCharCode(FIRST_CHARACTER + document, FIRST_CHARACTER + step);
}

export function eachPosting(
	postings: string,
	visit: (document: number, weight: number) => void,
): void {
	for (let index = 0; index < postings.length; index += 2) {
		visit(
			postings.charCodeAt(index) - FIRST_CHARACTER,
			(postings.charCodeAt(index + 1) - FIRST_CHARACTER) / WEIGHT_STEPS,
		);
	}
}

/** BM25's inverse document frequency. */
export function rarityOf(postings: string, documents: number): number {
	const holders = postings.length / 2;
	return Math.log(1 + (documents - holders + 0.5) / (holders + 0.5));
}
