import { closedCompounds, neighbours, pairTerm, searchWords } from "@/domain/search/tokens";
import type { SearchDocument } from "@/domain/search/types";
import { stemsOf } from "./stems";

export type Abbreviation = { short: string; meaning: string };

/** A text's stems in order, and what it also stands for: its compounds closed up, and its phrases abbreviated. */
export type Analysed = { stems: string[]; also: string[] };

export type Analyser = {
	analyse: (text: string) => Analysed;
	/** The stems of what a text's abbreviations stand for. */
	spelledOut: (text: string) => string[];
	words: { word: string; stem: string; weight: number }[];
};

/** Our own words and the headings are what a misspelling is likeliest to mean. */
const HEADING_WEIGHT = 3;

export function makeAnalyser(documents: SearchDocument[], abbreviations: Abbreviation[]): Analyser {
	const weights = new Map<string, number>();
	const cut = new Map<string, { words: string[]; compounds: string[] }>();
	const count = (texts: (string | undefined)[], weight: number) => {
		const seen = new Set<string>();
		for (const text of texts) {
			if (!text) continue;
			const parts = cut.get(text) ?? { words: searchWords(text), compounds: closedCompounds(text) };
			cut.set(text, parts);
			for (const word of [...parts.words, ...parts.compounds]) seen.add(word);
		}
		for (const word of seen) weights.set(word, (weights.get(word) ?? 0) + weight);
	};
	for (const { title, aliases, gloss, context, passages, prior } of documents) {
		count([title, ...aliases], HEADING_WEIGHT * prior ** 3);
		count(
			[gloss, ...context, ...passages.flatMap((one) => [one.text, one.lead, one.unquoted])],
			prior ** 3,
		);
	}
	count(
		abbreviations.flatMap(({ short, meaning }) => [short, meaning]),
		0,
	);

	const stems = stemsOf(weights.keys());
	const stemAll = (words: string[] = []) => words.map((word) => stems.get(word) ?? word);
	const byOpening = new Map<string, { short: string; meaning: string }[]>();
	const meanings = new Map<string, string[]>();
	for (const { short, meaning } of abbreviations) {
		const [word, ...others] = stemAll(cut.get(short)?.words);
		const phrase = stemAll(cut.get(meaning)?.words);
		if (!word || others.length > 0 || phrase.length < 2) continue;
		const opening = phrase.slice(0, 2).join(" ");
		byOpening.set(opening, [
			...(byOpening.get(opening) ?? []),
			{ short: word, meaning: phrase.join(" ") },
		]);
		meanings.set(short, phrase);
	}

	return {
		analyse: (text) => {
			const own = stemAll(cut.get(text)?.words);
			const shorts = neighbours(own).flatMap((pair, place) =>
				(byOpening.get(pairTerm(...pair)) ?? [])
					.filter(({ meaning }) =>
						`${own.slice(place, place + 10).join(" ")} `.startsWith(`${meaning} `),
					)
					.map(({ short }) => short),
			);
			const also = new Set([...stemAll(cut.get(text)?.compounds), ...shorts]);
			return { stems: own, also: [...also].filter((stem) => !own.includes(stem)) };
		},
		spelledOut: (text) =>
			(text.match(/\b[A-Z]{2,}\b/g) ?? []).flatMap((short) => meanings.get(short) ?? []),
		words: [...weights].map(([word, weight]) => ({ word, stem: stems.get(word) ?? word, weight })),
	};
}
