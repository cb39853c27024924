import { type Citation, readCitation } from "@/domain/search/citation";
import { searchWords } from "@/domain/search/tokens";
import type { SearchOptions, SearchResult } from "@/domain/search/types";
import { MAX_QUERY_LENGTH, searchCollection } from "./searchCollection";
import type { Found } from "./searchHits";
import { LIST, type SearchIndex } from "./searchIndex";
import { passageAt } from "./searchPassages";

/** The name of the FAR/AIM's index in library.db. */
export const LIBRARY_INDEX = "search";
const LONGER_NUMBERS = 12;

async function citedSection(index: SearchIndex, { readings, rest }: Citation): Promise<Found[]> {
	const rows = await index.database.getAllAsync<Omit<Found, "labels"> & { labels: string }>(
		`SELECT document, id, title, labels FROM ${index.name}_documents WHERE id IN ${LIST}`,
		[JSON.stringify(readings.map(({ id }) => id))],
	);
	for (const { id, at } of readings) {
		const row = rows.find((candidate) => candidate.id === id);
		if (!row) continue;
		const passage = at ? await passageAt(index, row.document, at) : undefined;
		// With words beside the number, the section opens where they are.
		const label = searchWords(rest).length > 0 ? { likeness: 0, share: 0 } : undefined;
		return [{ ...row, labels: JSON.parse(row.labels), passage, label, cited: true }];
	}
	return [];
}

/** The sections that the number may be on its way to: 91.20 leads to 91.203. */
function longerNumbers({ database, name }: SearchIndex, { readings }: Citation): Promise<Found[]> {
	return database.getAllAsync(
		`SELECT document, found.id, title FROM json_each(?) AS start JOIN ${name}_documents AS found
		ON found.id > start.value AND found.id < start.value || '~' ORDER BY +document LIMIT ${LONGER_NUMBERS}`,
		[JSON.stringify(readings.map(({ id }) => id))],
	);
}

/** Searches the FAR/AIM. A cited section comes first, whatever the scope; the query is searched as words too. */
export async function searchLibrary(
	index: SearchIndex,
	query: string,
	options: SearchOptions = {},
): Promise<SearchResult> {
	const citation = readCitation(query.slice(0, MAX_QUERY_LENGTH));
	if (!citation) return searchCollection(index, query, options);
	const [first, last] = await Promise.all([
		citedSection(index, citation),
		citation.rest ? [] : longerNumbers(index, citation),
	]);
	const [cited] = first;
	if (!cited) return searchCollection(index, query, { ...options, last });
	// The number alone finds the sections that mention it, and 121.5 the frequency.
	const number = /^\d+ CFR (\d+\.\d+)/.exec(cited.id)?.[1] ?? "";
	return searchCollection(index, searchWords(citation.rest).length > 0 ? citation.rest : number, {
		...options,
		first,
		last,
	});
}
