import { rarityOf } from "@/domain/search/postings";
import type { KnownWord } from "@/domain/search/spelling";
import { synonyms } from "@/domain/search/synonyms";
import { neighbours, pairTerm, searchTokens, type Token } from "@/domain/search/tokens";
import type { Concept } from "@/domain/search/types";
import type { SearchIndex } from "./searchIndex";
import { completions, knownWords, postingsOf, repairWord } from "./searchSpelling";

const MAX_WORDS = 24;
const TRUST = { synonym: 0.7, completion: 0.8, longerWord: 0.4 };
/** A last word as rare as this ("alt", "vis") may well be the start of another. */
const RARE_WEIGHT = 2;

export type ReadQuery = {
	concepts: Concept[];
	pairs: string[];
	/** The stems of each stretch between quotation marks. */
	quoted: string[][];
	corrected?: string;
};

type Slot = { token: Token; choices: { term: string; trust: number }[]; correction?: string };

const choice = (trust: number) => (known: KnownWord) => ({ term: known.stem, trust });

async function slotsOf(index: SearchIndex, query: string): Promise<Slot[]> {
	const tokens = searchTokens(query).slice(0, MAX_WORDS);
	const words = tokens.map(({ word }) => word);
	const joined = neighbours(words).map((pair) => pair.join(""));
	const alike = words.map(
		(word) => synonyms.get(word) ?? synonyms.get(word.replace(/(s|ing|ed)$/, "")) ?? [],
	);
	const known = await knownWords(index, [...words, ...joined, ...alike.flat()]);
	const among = (list: (string | undefined)[]) =>
		list.flatMap((word) => known.get(word ?? "") ?? []);

	const read = async (token: Token, place: number): Promise<Slot[]> => {
		const own = known.get(token.word);
		const choices = [
			...among([
				token.word,
				...[joined[place - 1], joined[place]].filter((word) => /^[a-z]{4,}$/.test(word ?? "")),
			]).map(choice(1)),
			...among(alike[place] ?? []).map(choice(TRUST.synonym)),
		];
		const unfinished = token.to === query.length && /^[a-z]{2}/.test(token.word);
		if (unfinished && (own?.weight ?? 0) < RARE_WEIGHT) {
			const longer = await completions(index, token.word);
			choices.push(...longer.map(choice(choices.length > 0 ? TRUST.longerWord : TRUST.completion)));
		}
		if (choices.length > 0) return [{ token, choices }];
		const [before, after] = [place - 1, place + 1].map((at) => known.get(words[at] ?? "")?.stem);
		const repair = await repairWord(index, token.word, { before, after });
		if (repair.words.length === 0) return [{ token, choices }];
		return repair.words.map((word) => ({
			token,
			choices: [choice(1)(word)],
			correction: repair.corrected ? word.word : undefined,
		}));
	};
	return (await Promise.all(tokens.map(read))).flat();
}

function respell(query: string, slots: Slot[]): string | undefined {
	const text = slots.reduceRight(
		(sofar, { token, correction }) =>
			correction ? sofar.slice(0, token.from) + correction + sofar.slice(token.to) : sofar,
		query,
	);
	return text === query ? undefined : text.trim();
}

/** Turns what was typed into terms of the index: stemmed, completed, corrected and with synonyms. */
export async function readQuery(index: SearchIndex, query: string): Promise<ReadQuery> {
	const slots = await slotsOf(index, query);
	const stemOf = ({ choices, token }: Slot) => choices[0]?.term ?? token.word;
	const pairTerms = neighbours(slots).map(([first, second]) =>
		first.choices.flatMap((a) => second.choices.map((b) => pairTerm(a.term, b.term))),
	);
	const terms = slots.flatMap(({ choices }) => choices.map(({ term }) => term));
	const postings = await postingsOf(index, [...terms, ...pairTerms.flat()]);

	const concepts = slots.flatMap(({ choices }): Concept[] => {
		const variants = choices.map((one) => ({ ...one, postings: postings.get(one.term) ?? "" }));
		const [own] = variants;
		if (!own) return [];
		// A word is no rarer than its meaning: "plane" says as little as "airplane".
		const rarities = variants.map((one) => rarityOf(one.postings, index.priors.length));
		const rarity = (Math.min(...rarities) + (rarities[0] ?? 0)) / 2;
		return [{ stem: own.term, rarity, variants }];
	});
	const quoted = [...query.matchAll(/["“”][^"“”]+["“”]/g)].map(({ index: from, 0: text }) =>
		slots.filter(({ token }) => token.from > from && token.to < from + text.length).map(stemOf),
	);
	return {
		concepts,
		pairs: pairTerms.flatMap((ways) =>
			ways.flatMap((term) => postings.get(term) ?? []).slice(0, 1),
		),
		quoted: quoted.filter((stems) => stems.length > 0),
		corrected: respell(query, slots),
	};
}
