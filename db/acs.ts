import { readAcsCode, taskCodeOf } from "@/domain/acs/codes";
import type { AcsBook, AcsEntry, AcsTask } from "@/domain/acs/types";
import type { SqlReader } from "./connection";
import { MAX_QUERY_LENGTH, searchCollection } from "./searchCollection";
import type { SearchIndex } from "./searchIndex";

export const ACS_INDEX = "acs";
const MAX_HITS = 20;

export type AcsResult = { entries: AcsEntry[]; corrected?: string };

export async function readAcsTask(library: SqlReader, code: string): Promise<AcsTask | null> {
	const [row] = await library.getAllAsync<{ json: string }>(
		"SELECT json FROM acs_tasks WHERE code = ?",
		[taskCodeOf(code)],
	);
	return row ? JSON.parse(row.json) : null;
}

async function entriesWithCode(library: SqlReader, code: string): Promise<AcsEntry[]> {
	if (code === taskCodeOf(code)) {
		return library.getAllAsync(
			"SELECT code, title, area AS detail FROM acs_tasks WHERE code = ? OR code GLOB ? ORDER BY rowid",
			[code, `${code}.*`],
		);
	}
	const task = await readAcsTask(library, code);
	const element = task?.lines.find((line) => line.code === code);
	return task && element ? [{ code, title: task.title, detail: element.text }] : [];
}

/** Tasks by code, in any standard, or by words. No text lists them all in order. */
export async function searchAcs(
	index: SearchIndex,
	text: string,
	book?: AcsBook,
): Promise<AcsResult> {
	const { database } = index;
	const query = text.slice(0, MAX_QUERY_LENGTH).trim();
	if (query === "") {
		const entries = await database.getAllAsync<AcsEntry>(
			"SELECT code, title, area AS detail FROM acs_tasks WHERE book GLOB ? ORDER BY rowid",
			[book ?? "*"],
		);
		return { entries };
	}
	const code = readAcsCode(query);
	if (code) return { entries: await entriesWithCode(database, code) };
	const { hits, corrected } = await searchCollection(index, query, {
		scope: book,
		limit: MAX_HITS,
	});
	const entries = hits.map(({ id, at, title, snippet }) => ({
		code: at ?? id,
		title,
		detail: snippet.map((part) => part.text).join(""),
	}));
	return { entries, corrected };
}

export async function hasAcs(library: SqlReader): Promise<boolean> {
	return (await library.getAllAsync("SELECT 1 FROM acs_tasks LIMIT 1", [])).length > 0;
}
