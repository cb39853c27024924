import { PASSAGES_PER_DOCUMENT } from "./postings";
import { massOf } from "./rank";
import type { Concept } from "./types";

const LEAD_WORTH = 0.8;
/** A word of the title is the subject of every paragraph, and says little about which one is meant. */
const TITLE_WORD_WORTH = 0.25;
/** The general rule comes before its exceptions, so a late paragraph loses up to this share. */
const LATENESS = 0.3;
const HALF_LATE = 25;
/** "Over other than congested areas" holds the words of the case that it leaves out. */
const EXCLUDING = / (other|except|non) /;
const EXCLUDING_WORTH = 0.5;

/** `share` is how much of the query the passage holds. */
export type BestPassage = { id: number; share: number };

const documentOf = (id: number) => Math.floor(id / PASSAGES_PER_DOCUMENT);

/**
 * Each document's best passage. `holders` lists, for each concept, the passages that hold it, where a
 * document's passage 0 is its title. A document whose title holds the whole query has none.
 */
export function choosePassages(
	concepts: Concept[],
	holders: number[][],
	leads: { id: number; stems: string }[],
): Map<number, BestPassage> {
	const held = new Map<number, Concept[]>();
	concepts.forEach((concept, place) => {
		for (const id of holders[place] ?? []) held.set(id, [...(held.get(id) ?? []), concept]);
	});
	const leadOf = new Map(leads.map(({ id, stems }) => [id, stems]));
	const best = new Map<number, BestPassage & { score: number }>();
	for (const [id, own] of held) {
		const document = documentOf(id);
		const position = id % PASSAGES_PER_DOCUMENT;
		const titled = held.get(id - position) ?? [];
		if (position === 0 || titled.length === concepts.length) continue;
		const worth = (some: Concept[]) =>
			some.reduce(
				(sum, one) => sum + one.rarity * (titled.includes(one) ? TITLE_WORD_WORTH : 1),
				0,
			);
		const lead = leadOf.get(id);
		const led = lead
			? own.filter(({ variants }) => variants.some(({ term }) => lead.includes(` ${term} `)))
			: [];
		const leadFit = lead ? worth(led) * Math.sqrt(led.length / (lead.split(" ").length - 2)) : 0;
		const excludes =
			lead && EXCLUDING.test(lead) && !led.some(({ stem }) => EXCLUDING.test(` ${stem} `));
		const score =
			(excludes ? EXCLUDING_WORTH : 1) *
			(worth(own) + LEAD_WORTH * leadFit) *
			(1 - (LATENESS * position) / (position + HALF_LATE));
		if (score > (best.get(document)?.score ?? 0))
			best.set(document, {
				id,
				score,
				share: Math.max(worth(own) / worth(concepts), massOf(own) / massOf(concepts)),
			});
	}
	return best;
}
