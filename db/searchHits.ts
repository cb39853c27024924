import { PASSAGES_PER_DOCUMENT } from "@/domain/search/postings";
import type { LabelMatch } from "@/domain/search/rank";
import { snippetOf } from "@/domain/search/snippet";
import type { Concept, Label, SearchHit } from "@/domain/search/types";
import type { SearchIndex } from "./searchIndex";
import { bestPassages, readPassages } from "./searchPassages";

export type Found = {
	document: number;
	id: string;
	title: string;
	labels?: Label[];
	label?: LabelMatch;
	/** The passage to open, when the query names one. */
	passage?: number;
	cited?: true;
};

/** A passage with less of the query than this is no better a place to start than the top. */
const TELLING_SHARE = 0.4;
const QUESTION_WORDS = 4;

async function wordsToMark({ database, name }: SearchIndex, concepts: Concept[]) {
	const rows = await database.getAllAsync<{ word: string }>(
		`SELECT word FROM json_each(?) CROSS JOIN ${name}_words ON stem = value`,
		[JSON.stringify(concepts.flatMap(({ variants }) => variants.map(({ term }) => term)))],
	);
	return new Set(rows.map(({ word }) => word));
}

/** Gives each document its paragraph and snippet. This is the costly step, so it is for the rows shown only. */
export async function describeHits(
	index: SearchIndex,
	found: Found[],
	concepts: Concept[],
): Promise<SearchHit[]> {
	const labels = new Map(found.map((one) => [one.document, one.labels ?? []]));
	const [best, words] = await Promise.all([
		bestPassages(index, labels, concepts),
		wordsToMark(index, concepts),
	]);
	const plans = found.map((one) => {
		const { document, label, passage, cited } = one;
		const match = best.get(document);
		// Half a question matches the wrong case as easily as the right one, and would read as the answer.
		const outdone = concepts.length >= QUESTION_WORDS && (label?.share ?? 0) > (match?.share ?? 0);
		const telling =
			match && !match.doubtful && !outdone && match.share >= TELLING_SHARE && !(cited && !label);
		const opened = passage ?? (telling ? match.id : undefined);
		const noted = opened === undefined && (label?.share ?? 0) > (match?.share ?? 0);
		const alias = noted ? label?.alias : undefined;
		const fallback = cited ? undefined : match?.id;
		return {
			one,
			opened,
			alias,
			shown: opened ?? fallback ?? document * PASSAGES_PER_DOCUMENT + 1,
		};
	});
	const passages = await readPassages(
		index,
		plans.map(({ shown }) => shown),
	);
	return plans.map(({ one: { document, id, title, cited }, opened, alias, shown }) => {
		const passage = passages.get(shown);
		return {
			id,
			title,
			scope: index.scopes[document] ?? "",
			at: (opened !== undefined && passage?.anchor) || undefined,
			snippet: snippetOf(alias ?? passage?.text ?? "", words),
			snippetFrom: alias ? "alias" : passage?.tabular ? "table" : "text",
			cited,
		};
	});
}
