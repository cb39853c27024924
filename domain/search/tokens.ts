export type Token = { word: string; from: number; to: number };

const STOP_WORDS = new Set(
	`a about am an and any anything are as at be been being but by can cant could did do does doesnt doing dont
	for from get gets getting got had has have having how i if im in into is isnt it its ive just may me mean means
	might must my need needed needs of ok okay on or our shall should so some someone something such than that the their them then there these
	they this those to us was we were what whats when where which while who whom whose why will with would you your`.split(
		/\s+/,
	),
);

const LETTERED = new Set([
	"class",
	"mode",
	"category",
	"cat",
	"appendix",
	"subpart",
	"type",
	"group",
]);
const PHONETIC = ["alpha", "bravo", "charlie", "delta", "echo", "golf"];
const WORD = /\d+(?:,\d{3})*(?:\.\d+)?(?![a-zà-ÿ\d])|[a-zà-ÿ\d]+(?:['’‘ʼ`][a-z]+|&[a-z]\b)?/gi;

const FOLDED = /^[a-z0-9]+$/;
const DESIGNATOR = /^([a-z]|\d{1,3}|[ivx]{1,3})$/;

function fold(spelling: string): string {
	const lower = spelling.toLowerCase();
	if (FOLDED.test(lower)) return lower;
	return lower
		.replace(/['’‘ʼ`]s$/, "")
		.normalize("NFD")
		.replace(/[^a-z0-9.]/g, "");
}

/**
 * The words that carry meaning, folded. "10,000", "29.92" and "pilot’s" are one word each, and a hyphen
 * separates. The letter of "Class A" is kept, and that of "paragraph (b)" is not.
 */
export function searchTokens(text: string): Token[] {
	const tokens: Token[] = [];
	let previous = "";
	WORD.lastIndex = 0;
	for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
		const word = fold(match[0]);
		const from = match.index;
		const to = WORD.lastIndex;
		const designator = text[from - 1] === "(" && text[to] === ")" && DESIGNATOR.test(word);
		const letter = LETTERED.has(previous) && (word.length === 1 || PHONETIC.includes(word));
		if (word && !designator && (letter || !STOP_WORDS.has(word)))
			tokens.push({ word: letter ? word.charAt(0) : word, from, to });
		previous = word;
	}
	return tokens;
}

export function searchWords(text: string): string[] {
	return searchTokens(text).map(({ word }) => word);
}

/** "pre-solo" and "ADS-B" as they are also typed: "presolo", "adsb". */
export function closedCompounds(text: string): string[] {
	const compounds = text.match(/\b[a-z]+(?:[-‐‑/][a-z]+)+/gi) ?? [];
	return compounds.map((compound) => compound.toLowerCase().replace(/[^a-z]/g, ""));
}

/** The term under which two neighbouring stems are indexed. */
export function pairTerm(first: string, second: string): string {
	return `${first} ${second}`;
}

export function neighbours<Item>(items: Item[]): [Item, Item][] {
	return items.slice(1).map((item, index) => [items[index] as Item, item]);
}
