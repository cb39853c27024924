import type { Contraction } from "@/domain/contractions/types";
import { MAX_QUERY_LENGTH, searchCollection } from "./searchCollection";
import { LIST, type SearchIndex } from "./searchIndex";

export const CONTRACTIONS_INDEX = "contractions";
const MAX_WORD_HITS = 40;

type Row = Contraction & { id: number };

export type ContractionResult = { rows: Row[]; corrected?: string };

/**
 * The exact contraction, the exact meaning, contractions that begin so, then meanings with the words.
 * A contraction is looked up as typed, because the word search drops "+FC"'s sign and all of "AT".
 */
export async function searchContractions(
	index: SearchIndex,
	text: string,
): Promise<ContractionResult> {
	const query = text.slice(0, MAX_QUERY_LENGTH).replace(/\s+/g, " ").trim();
	const [literal, { hits, corrected }] = await Promise.all([
		index.database.getAllAsync<Row>(
			`SELECT * FROM contractions WHERE short BETWEEN ? AND ? OR meaning = ?
			ORDER BY short = ? DESC, meaning = ? DESC, id`,
			[query, `${query}\uffff`, query, query, query],
		),
		searchCollection(index, query, { limit: MAX_WORD_HITS }),
	]);
	// A contraction is no misspelt word.
	if (corrected && literal.length > 0) return { rows: literal };
	const ids = hits
		.map(({ id }) => Number(id))
		.filter((id) => !literal.some((row) => row.id === id));
	const worded = await index.database.getAllAsync<Row>(
		`SELECT * FROM contractions WHERE id IN ${LIST}`,
		[JSON.stringify(ids)],
	);
	worded.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
	return { rows: [...literal, ...worded], corrected };
}
