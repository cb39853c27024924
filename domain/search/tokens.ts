export type Token = { word: string; from: number; to: number };

const STOP_WORDS = new Set(
	`a about am an and any anything are as at be been being but by can cant could did do does doesnt doing dont
	for from get gets getting got had has have having how i if im in into is isnt it its ive just may me mean means
	might must my need needed needs of ok okay on or our shall should so some someone something such than that the their them then there these
	they this those to us was we were what whats when where which while who whom whose why will with would you your`.split(
		/\s+/,
	),
);

const LETTERED = /^(class|mode|category|cat|appendix|subpart|type|group)$/;
const PHONETIC = ["alpha", "bravo", "charlie", "delta", "echo", "golf"];
const WORD = /\d+(?:,\d{3})*(?:\.\d+)?(?![a-zà-ÿ\d])|[a-zà-ÿ\d]+(?:['’‘ʼ`][a-z]+|&[a-z]\b)?/gi;

function fold(spelling: string): string {
	const lower = spelling.toLowerCase();
	if (/^[a-z0-9]+$/.test(lower)) return lower;
	return lower
		.replace(/['’‘ʼ`]s$/, "")
		.normalize("NFD")
		.replace(/[^a-z0-9.]/g, "");
}

/** Every word of a text, folded. "10,000", "29.92" and "pilot’s" are one word each; a hyphen separates. */
export function allTokens(text: string): Token[] {
	const tokens: Token[] = [];
	for (const match of text.matchAll(WORD)) {
		const word = fold(match[0]);
		if (word) tokens.push({ word, from: match.index, to: match.index + match[0].length });
	}
	return tokens;
}

/** The words that carry meaning. The letter of "Class A" does, and that of "paragraph (b)" does not. */
export function searchTokens(text: string): Token[] {
	const tokens = allTokens(text);
	return tokens.flatMap((token, index) => {
		const { word, from, to } = token;
		if (LETTERED.test(tokens[index - 1]?.word ?? "") && text[from - 1] !== "(") {
			if (word.length === 1 || PHONETIC.includes(word)) return { from, to, word: word.charAt(0) };
		}
		const designator =
			word.length <= 3 && /^\(([a-z]|\d+|[ivx]+)\)$/i.test(text.slice(from - 1, to + 1));
		return designator || STOP_WORDS.has(word) ? [] : token;
	});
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
