import { textsOf } from "@/domain/library/plainText";
import { foldPunctuation } from "@/domain/library/richText";
import type { Mark, RichText, Section } from "@/domain/library/types";
import { type FoundDefinition, governs, NARROWEST_FIRST } from "./definitions";
import { everydayWords, ratingWords, trustedPairs } from "./everydayWords";
import { followSee, indexGlossary, isPointer } from "./glossaryIndex";
import { otherMeanings } from "./otherMeanings";

/** `spelling` is set for an abbreviation, which matches only in its own capitals. */
type Entry = { definition: FoundDefinition; spelling?: string };

type Dictionary = { entries: Map<string, Entry[]>; beginnings: Set<string> };

type Word = { text: string; from: number; to: number };

const WORD = /[\p{L}\d]+(?:['/][\p{L}\d]+)*/gu;
const keyOfWords = (words: string[]) => words.join(" ").toLowerCase();

function isAbbreviation({ term, section }: FoundDefinition): boolean {
	if (section.kind !== "glossary") return /^[A-Z][A-Z\d]\S*( [IVX]+)?$/.test(term);
	return !term.includes(" ") && (term.length <= 5 || isPointer(section));
}

/** The CFR defines two names at once as "fractional owner or owner". */
function namesOf({ key, reach }: FoundDefinition): string[] {
	const [first = key, second] = key.split(" or ");
	return reach !== "aim" && second && first.endsWith(second) ? [first] : [key];
}

function buildDictionary(definitions: FoundDefinition[], sections: Section[]): Dictionary {
	const dictionary: Dictionary = { entries: new Map(), beginnings: new Set() };
	const add = (phrase: string, entry: Entry) => {
		if (entry.definition.reach === "aim" && phrase.length === 2 && !trustedPairs.has(phrase))
			return;
		const words = foldPunctuation(phrase).match(WORD) ?? [];
		const key = keyOfWords(words);
		dictionary.entries.set(key, [...(dictionary.entries.get(key) ?? []), entry]);
		for (let count = 1; count < words.length; count++)
			dictionary.beginnings.add(keyOfWords(words.slice(0, count)));
	};
	const find = indexGlossary(sections);
	const firstIn = new Map(definitions.toReversed().map((found) => [found.section, found]));
	const rank = ({ reach }: FoundDefinition) => NARROWEST_FIRST.indexOf(reach);
	for (const found of definitions.toSorted((a, b) => rank(a) - rank(b))) {
		if (found.term.includes("[ICAO")) continue;
		const real = found.section.kind === "glossary" ? followSee(found.section, find) : undefined;
		const definition = found.section.kind === "glossary" ? real && firstIn.get(real) : found;
		if (!definition) continue;
		// What is left of "CREWMEMBER (UAS)" or "CROSS (FIX) AT (ALTITUDE)" would claim too much.
		if (/\((UAS|[A-Z]{3,}\) .*\()/.test(found.term) && !/UNMANNED/.test(found.term)) continue;
		if (isAbbreviation(found)) add(found.term, { definition, spelling: found.term });
		else for (const name of namesOf(found)) add(name, { definition });
		for (const spelling of found.abbreviations) add(spelling, { definition, spelling });
	}
	return dictionary;
}

function singulars(key: string): string[] {
	if (!key.endsWith("s")) return [key];
	return [key, key.replace(/'?s$/, ""), key.replace(/es$/, ""), key.replace(/ies$/, "y")];
}

function isSpelled({ spelling }: Entry, written: string): boolean {
	if (!spelling) return true;
	const folded = foldPunctuation(spelling);
	return written === folded || written === `${folded}s`;
}

type Match = { definition: FoundDefinition; key: string; last: number };

function longestAt(
	text: string,
	words: Word[],
	first: number,
	{ entries, beginnings }: Dictionary,
	applies: (entry: Entry) => boolean,
): Match | undefined {
	let match: Match | undefined;
	let phrase = "";
	for (let last = first, word = words[last]; word; word = words[++last]) {
		if (last > first && !/^[ -]$/.test(text.slice(words[last - 1]?.to, word.from))) break;
		phrase += (last > first ? " " : "") + word.text.toLowerCase();
		const written = text.slice(words[first]?.from, word.to);
		for (const key of singulars(phrase).reverse()) {
			const entry = entries.get(key)?.find((one) => isSpelled(one, written) && applies(one));
			if (entry) match = { definition: entry.definition, key, last };
		}
		if (!beginnings.has(phrase)) break;
	}
	return match;
}

function isWorthMarking(
	text: string,
	{ from, to }: Pick<Mark, "from" | "to">,
	key: string,
): boolean {
	const [before, after] = [text.slice(Math.max(0, from - 30), from), text.slice(to, to + 30)];
	if (everydayWords.has(key) || key.length < 2) return false;
	if (/\w-$/.test(before) || /^(-\w| plans?\b)/.test(after)) return false;
	if (!ratingWords.has(key)) return true;
	return (
		!/^ ([A-G]|[IVX]+|\d)\b/.test(after) && /\b(category|class|type)\b/.test(`${before} ${after}`)
	);
}

function markText(
	rich: RichText,
	dictionary: Dictionary,
	applies: (entry: Entry) => boolean,
	marked: Set<number>,
): void {
	const text = foldPunctuation(rich.text);
	const words = [...text.matchAll(WORD)].map(({ 0: word, index }) => ({
		text: word,
		from: index,
		to: index + word.length,
	}));
	for (let first = 0; first < words.length; first++) {
		const match = longestAt(text, words, first, dictionary, applies);
		if (!match) continue;
		const span = { from: words[first]?.from ?? 0, to: words[match.last]?.to ?? 0 };
		first = match.last;
		const linked = rich.marks?.some(
			({ kind, from, to }) => kind === "link" && from < span.to && span.from < to,
		);
		if (linked || marked.has(match.definition.id) || !isWorthMarking(text, span, match.key))
			continue;
		marked.add(match.definition.id);
		rich.marks = [
			...(rich.marks ?? []),
			{ kind: "term", ...span, definition: match.definition.id },
		];
	}
}

/** Marks the longest defined phrase at each place, once in a paragraph, with the definition that governs there. */
export function markTerms(sections: Section[], definitions: FoundDefinition[]): void {
	const dictionary = buildDictionary(definitions, sections);
	for (const section of sections) {
		const own = definitions.filter((definition) => definition.section === section);
		const mayMislead = otherMeanings(section);
		for (const [index, block] of section.blocks.entries()) {
			if (block.kind === "heading" || block.box === "editorial" || block.box === "reference")
				continue;
			const inside = own.filter(
				({ firstBlock, lastBlock }) => firstBlock <= index && index <= lastBlock,
			);
			const marked = new Set(inside.map(({ id }) => id));
			const applies = ({ definition, spelling }: Entry) =>
				governs(definition, section, block.anchor) &&
				!(spelling && mayMislead(spelling, definition));
			for (const rich of textsOf(block)) markText(rich, dictionary, applies, marked);
		}
	}
}
