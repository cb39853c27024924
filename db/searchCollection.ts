import { labelMatcher, shortlist, withLabel } from "@/domain/search/rank";
import {
	FIRST_PAGE,
	type Label,
	type SearchOptions,
	type SearchResult,
} from "@/domain/search/types";
import { describeHits, type Found } from "./searchHits";
import type { SearchIndex } from "./searchIndex";
import { anyOf, documentsMatching, phraseOf } from "./searchPassages";
import { type ReadQuery, readQuery } from "./searchQuery";

export const MAX_QUERY_LENGTH = 300;
/** These are ranked again by their titles and aliases. The number is fixed so that asking for more never reorders. */
const RERANKED = 16;
/** A longer query is a question, whose words seldom share a paragraph and are costly to intersect. */
const MAX_WORDS_TOGETHER = 4;
const EVERY_PASSAGE = -1;

async function allowedPriors(index: SearchIndex, { quoted }: ReadQuery, scope?: string) {
	if (!scope && quoted.length === 0) return index.priors;
	const holders = await Promise.all(
		quoted.map((stems) => documentsMatching(index, phraseOf(stems), EVERY_PASSAGE)),
	);
	return index.priors.map((prior, document) =>
		(!scope || index.scopes[document] === scope) && holders.every((set) => set.has(document))
			? prior
			: 0,
	);
}

async function rank(index: SearchIndex, query: ReadQuery, count: number, scope?: string) {
	const { concepts, pairs } = query;
	if (concepts.length === 0) return [];
	const several = concepts.length > 1 && concepts.length <= MAX_WORDS_TOGETHER;
	const none = new Set<number>();
	const [priors, onePassage] = await Promise.all([
		allowedPriors(index, query, scope),
		several ? documentsMatching(index, concepts.map(anyOf).join(" AND ")) : none,
	]);
	const phrase =
		onePassage.size > 0
			? await documentsMatching(index, phraseOf(concepts.map(({ stem }) => stem)))
			: none;
	const scored = shortlist(
		{ concepts, pairs, onePassage, phrase },
		priors,
		Math.max(RERANKED, count),
	);
	const rows = await index.database.getAllAsync<Omit<Found, "labels"> & { labels: string }>(
		`SELECT document, found.id, title, labels FROM json_each(?) CROSS JOIN ${index.name}_documents AS found ON document = value`,
		[JSON.stringify(scored.map(({ document }) => document))],
	);
	const matchLabels = labelMatcher(concepts);
	const byNumber = new Map(rows.map((row) => [row.document, row]));
	return scored
		.flatMap(({ document, score }, place) => {
			const row = byNumber.get(document);
			if (!row) return [];
			const labels: Label[] = JSON.parse(row.labels);
			const label = matchLabels(labels);
			const final = place < RERANKED ? withLabel(score, priors[document] ?? 0, label) : score;
			return { document, id: row.id, title: row.title, labels, label, final };
		})
		.sort((a, b) => b.final - a.final);
}

/** Documents that the caller puts before and after those that the words find. */
export type Pinned = { first?: Found[]; last?: Found[] };

/** Searches one collection by words. No text makes it throw. */
export async function searchCollection(
	index: SearchIndex,
	text: string,
	{ scope, limit = FIRST_PAGE, first = [], last = [] }: SearchOptions & Pinned = {},
): Promise<SearchResult> {
	const query = await readQuery(index, text.slice(0, MAX_QUERY_LENGTH));
	const ranked = await rank(index, query, limit + 1, scope);
	const inScope = last.filter(({ document }) => !scope || index.scopes[document] === scope);
	const seen = new Set<number>();
	const found = [...first, ...ranked, ...inScope].filter(
		({ document }) => !seen.has(document) && seen.add(document),
	);
	return {
		hits: found.length > 0 ? await describeHits(index, found.slice(0, limit), query.concepts) : [],
		more: found.length > limit,
		corrected: query.corrected,
	};
}
