import { PASSAGES_PER_DOCUMENT } from "./postings";
import { type Lead, type Signpost, signpostReader, type Words } from "./signposts";
import type { Concept, Label } from "./types";

const SIGNPOST_WORTH = 0.8;
/** What a paragraph's heading or search words are worth to the paragraphs under it. */
const INHERITED_WORTH = 0.7;
/** A word of the title is the subject of every paragraph, and says little about which one is meant. */
const TITLE_WORD_WORTH = 0.25;
/** The general rule comes before its exceptions, so a late paragraph loses up to this share. */
const LATENESS = 0.3;
const HALF_LATE = 25;
const EXCLUDING_WORTH = 0.5;
/** A paragraph elsewhere in the section that scores this near the best may as well be the one meant. */
const CLOSE_RIVAL = 0.75;

/** `share` is how much of the query the passage holds, with its own search words. A `doubtful` one has a close rival. */
export type BestPassage = { id: number; share: number; doubtful: boolean };

/** `score` is `strength` less its lateness. `words` are its `own` and those of the paragraphs above it. */
type Candidate = { id: number; strength: number; score: number; own: Words; words: Words };

/** The sum of every set of the values, by its bits. */
function sumsOf(values: number[]): (words: Words) => number {
	const sums = [0];
	for (const value of values) sums.push(...sums.map((sum) => sum + value));
	return (words) => sums[words] ?? 0;
}

function judge(
	id: number,
	inText: Words,
	signposts: Signpost[],
	worth: (words: Words) => number,
): Candidate {
	let [own, above, pointed, excluded] = [inText, 0, 0, false];
	for (const { from, to, words, fit, excludes } of signposts) {
		if (id < from || id > to) continue;
		if (id === from) own |= words;
		else above |= words;
		pointed = Math.max(
			pointed,
			(id === from ? 1 : INHERITED_WORTH) * worth(words) * Math.sqrt(fit),
		);
		excluded ||= excludes === true;
	}
	const strength =
		(excluded ? EXCLUDING_WORTH : 1) *
		(worth(own) + INHERITED_WORTH * worth(above & ~own) + SIGNPOST_WORTH * pointed);
	const position = id % PASSAGES_PER_DOCUMENT;
	const score = strength * (1 - (LATENESS * position) / (position + HALF_LATE));
	return { id, strength, score, own, words: own | above };
}

/** `held` has the words of each of the document's passages, and at `top` those of its title. */
function choose(
	mass: (words: Words) => number,
	all: Words,
	top: number,
	held: Map<number, Words>,
	signposts: Signpost[],
): BestPassage | undefined {
	const titled = held.get(top) ?? 0;
	if (titled === all) return undefined;
	const worth = (words: Words) => mass(words & ~titled) + TITLE_WORD_WORTH * mass(words & titled);
	held.delete(top);
	for (const { from } of signposts) held.set(from, held.get(from) ?? 0);
	const candidates: Candidate[] = [];
	let best: Candidate | undefined;
	for (const [id, words] of held) {
		const candidate = judge(id, words, signposts, worth);
		// One that owes more to the paragraph above than to itself is no better a place to start.
		if (worth(candidate.words & ~candidate.own) > worth(candidate.own)) continue;
		candidates.push(candidate);
		if (id !== top && candidate.score > (best?.score ?? 0)) best = candidate;
	}
	if (!best) return undefined;
	const isRival = ({ id, strength, score, words }: Candidate) =>
		id !== best.id &&
		score >= CLOSE_RIVAL * best.score &&
		(id === top ? strength > best.strength : (words & ~best.words & ~titled) !== 0) &&
		!signposts.some(({ from, to }) => from <= Math.min(id, best.id) && Math.max(id, best.id) <= to);
	// Opening on an exception would scroll past the rule, so the paragraph above is taken if it is nearly as good.
	const heads = signposts.flatMap(({ from, to }) => (from < best.id && best.id <= to ? from : []));
	const opened =
		candidates
			.filter(({ id, score }) => heads.includes(id) && score >= CLOSE_RIVAL * best.score)
			.sort((a, b) => b.id - a.id)[0] ?? best;
	return {
		id: opened.id,
		share: Math.max(worth(best.own) / worth(all), mass(best.own) / mass(all)),
		doubtful: candidates.some(isRival),
	};
}

/**
 * The best passage of each document of `labels`. `holders` lists, for each of a few concepts, the passages that
 * hold it, where a document's passage 0 is its title. A document whose title holds the whole query has none.
 */
export function choosePassages(
	concepts: Concept[],
	holders: number[][],
	leads: Lead[],
	labels: Map<number, Label[]>,
): Map<number, BestPassage> {
	const documentOf = (id: number) => Math.floor(id / PASSAGES_PER_DOCUMENT);
	const held = new Map([...labels.keys()].map((document) => [document, new Map<number, Words>()]));
	holders.forEach((ids, bit) => {
		for (const id of ids) {
			const own = held.get(documentOf(id));
			own?.set(id, (own.get(id) ?? 0) | (1 << bit));
		}
	});
	const mass = sumsOf(concepts.map(({ rarity }) => rarity));
	const all: Words = (1 << concepts.length) - 1;
	const readSignposts = signpostReader(concepts, mass);
	const best = new Map<number, BestPassage>();
	for (const [document, own] of held) {
		const top = document * PASSAGES_PER_DOCUMENT;
		const ownLeads = leads.filter(({ id }) => documentOf(id) === document);
		const chosen = choose(
			mass,
			all,
			top,
			own,
			readSignposts(top, ownLeads, labels.get(document) ?? []),
		);
		if (chosen) best.set(document, chosen);
	}
	return best;
}
