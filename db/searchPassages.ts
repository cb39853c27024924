import { type BestPassage, choosePassages } from "@/domain/search/passages";
import { PASSAGES_PER_DOCUMENT } from "@/domain/search/postings";
import type { Lead } from "@/domain/search/signposts";
import type { Concept, Label } from "@/domain/search/types";
import { LIST, type SearchIndex } from "./searchIndex";

/** Passages are stored by falling prior, so stopping early drops only the least likely. */
const PASSAGES_READ = 70;
const MAX_CONCEPTS = 5;

// Stems hold only letters, digits and points, so nothing typed can become FTS5 syntax.
export const phraseOf = (stems: string[]): string => `"${stems.join(" ")}"`;
export const anyOf = ({ variants }: Concept): string =>
	`(${variants.map(({ term }) => phraseOf([term])).join(" OR ")})`;

/** The documents with a passage that matches an FTS5 expression. */
export async function documentsMatching(
	{ database, name }: SearchIndex,
	expression: string,
	passages = PASSAGES_READ,
): Promise<Set<number>> {
	const [row] = await database.getAllAsync<{ found: string }>(
		`SELECT json_group_array(rowid / ${PASSAGES_PER_DOCUMENT}) AS found
		FROM (SELECT rowid FROM ${name}_fts WHERE ${name}_fts MATCH ? LIMIT ?)`,
		[expression, passages],
	);
	return new Set(JSON.parse(row?.found ?? "[]"));
}

/** For each document of `labels`, the passage that best fits the query. */
export async function bestPassages(
	{ database, name }: SearchIndex,
	labels: Map<number, Label[]>,
	allConcepts: Concept[],
): Promise<Map<number, BestPassage>> {
	const documents = [...labels.keys()];
	const concepts = [...allConcepts].sort((a, b) => b.rarity - a.rarity).slice(0, MAX_CONCEPTS);
	if (concepts.length === 0 || documents.length === 0) return new Map();
	const among = `(${documents.map((document) => `"_${document}"`).join(" OR ")})`;
	const tests = concepts.map((concept) => `${anyOf(concept)} AND ${among}`);
	const [rows, leads] = await Promise.all([
		database.getAllAsync<{ found: string }>(
			`SELECT (SELECT json_group_array(rowid) FROM ${name}_fts WHERE ${name}_fts MATCH test.value) AS found
			FROM json_each(?) AS test ORDER BY test.key`,
			[JSON.stringify(tests)],
		),
		database.getAllAsync<Lead>(
			`SELECT lead.id, last, stems FROM json_each(?) AS document JOIN ${name}_leads AS lead
			ON lead.id BETWEEN document.value * ${PASSAGES_PER_DOCUMENT} AND (document.value + 1) * ${PASSAGES_PER_DOCUMENT} - 1
			WHERE EXISTS (SELECT 1 FROM ${LIST} WHERE instr(stems, value))`,
			[
				JSON.stringify(documents),
				JSON.stringify(concepts.flatMap(({ variants }) => variants.map(({ term }) => ` ${term} `))),
			],
		),
	]);
	return choosePassages(
		concepts,
		rows.map(({ found }) => JSON.parse(found)),
		leads,
		labels,
	);
}

export type StoredPassage = { id: number; anchor: string; text: string; tabular: number };

export async function readPassages(
	{ database, name }: SearchIndex,
	ids: number[],
): Promise<Map<number, StoredPassage>> {
	const rows = await database.getAllAsync<StoredPassage>(
		`SELECT passage.id, anchor, text, tabular FROM json_each(?) CROSS JOIN ${name}_passages AS passage ON passage.id = value`,
		[JSON.stringify(ids)],
	);
	return new Map(rows.map((row) => [row.id, row]));
}

/** The passage that opens a paragraph, or else the nearest paragraph above it that exists. */
export async function passageAt(
	{ database, name }: SearchIndex,
	document: number,
	anchor: string,
): Promise<number | undefined> {
	const first = document * PASSAGES_PER_DOCUMENT;
	const [row] = await database.getAllAsync<{ id: number }>(
		`SELECT id FROM ${name}_passages WHERE id BETWEEN ? AND ? AND anchor != ''
		AND (instr(?, anchor) = 1 OR instr(anchor, ?) = 1) ORDER BY min(length(anchor), ?) DESC, id LIMIT 1`,
		[first, first + PASSAGES_PER_DOCUMENT - 1, anchor, anchor, anchor.length],
	);
	return row?.id;
}
