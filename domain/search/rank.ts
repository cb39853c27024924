import { eachPosting, rarityOf } from "./postings";
import type { Concept, Label } from "./types";

/** What each kind of evidence adds, where every word at full weight gives 1. */
const WORTH = { pairs: 0.3, onePassage: 0.12, phrase: 0.15, label: 0.45 };

export type Evidence = {
	concepts: Concept[];
	/** The postings of the query's neighbouring words. */
	pairs: string[];
	/** Documents with every word in one passage, and with the words in a row. */
	onePassage: Set<number>;
	phrase: Set<number>;
};

export type Scored = { document: number; score: number };

function massOf(concepts: Concept[]): number {
	return concepts.reduce((sum, { rarity }) => sum + rarity, 0);
}

/** The best `count` documents by their words. One with a prior of 0 is left out. */
export function shortlist(
	{ concepts, pairs, onePassage, phrase }: Evidence,
	priors: number[],
	count: number,
): Scored[] {
	const mass = massOf(concepts);
	const scores = new Float32Array(priors.length);
	const best = new Float32Array(priors.length);
	const add = (document: number, worth: number) => {
		scores[document] = (scores[document] ?? 0) + worth;
	};
	for (const { rarity, variants } of concepts) {
		best.fill(0);
		for (const { postings, trust } of variants) {
			eachPosting(postings, (document, weight) => {
				const gain = weight * trust - (best[document] ?? 0);
				if (gain <= 0) return;
				best[document] = weight * trust;
				add(document, (gain * rarity) / mass);
			});
		}
	}
	for (const postings of pairs) {
		const worth = (WORTH.pairs * rarityOf(postings, priors.length)) / mass;
		eachPosting(postings, (document, weight) => add(document, worth * weight));
	}
	for (const document of onePassage) add(document, WORTH.onePassage);
	for (const document of phrase) add(document, WORTH.phrase);

	// Documents are numbered by falling prior, so the floor rises early and few are inserted.
	const top: Scored[] = [];
	let floor = 0;
	for (let document = 0; document < scores.length; document++) {
		const words = scores[document] ?? 0;
		if (words <= floor) continue;
		const score = words * (priors[document] ?? 0);
		if (score <= floor) continue;
		let place = top.length;
		while (place > 0 && (top[place - 1]?.score ?? 0) < score) place--;
		top.splice(place, 0, { document, score });
		if (top.length > count) floor = top.pop()?.score ?? 0;
	}
	return top;
}

export type LabelMatch = { likeness: number; share: number; alias?: string };

/** Makes the judge of which title or alias is most like the whole query. `share` is how much of the query it holds. */
export function labelMatcher(concepts: Concept[]): (labels: Label[]) => LabelMatch {
	const mass = massOf(concepts);
	const needles = concepts.map(({ rarity, variants }) =>
		variants.map(({ term, trust }) => ({ needle: ` ${term} `, worth: rarity * trust })),
	);
	return (labels) => {
		let best: LabelMatch = { likeness: 0, share: 0 };
		let titleShare: number | undefined;
		for (const [labelMass, stems, alias] of labels) {
			let shared = 0;
			for (const variants of needles) {
				shared += variants.find(({ needle }) => stems.includes(needle))?.worth ?? 0;
			}
			const share = shared / mass;
			const likeness = share * Math.min(1, shared / labelMass);
			titleShare ??= share;
			// An alias is worth showing only where it says more than the title, which is the first label.
			if (likeness > best.likeness)
				best = { likeness, share, alias: share > titleShare ? alias : undefined };
		}
		return best;
	};
}

export function withLabel(score: number, prior: number, { likeness }: LabelMatch): number {
	return score + prior * WORTH.label * likeness;
}
