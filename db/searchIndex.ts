import type { SqlReader } from "./connection";

/** One collection's index. Its tables are named `<name>_words`, `<name>_terms` and so on. */
export type SearchIndex = {
	database: SqlReader;
	name: string;
	/** By document number. */
	priors: number[];
	scopes: string[];
};

export async function openSearchIndex(database: SqlReader, name: string): Promise<SearchIndex> {
	// Documents are numbered in runs of one prior and scope.
	const runs = await database.getAllAsync<{ prior: number; scope: string; size: number }>(
		`SELECT prior, scope, size FROM ${name}_runs ORDER BY rowid`,
		[],
	);
	return {
		database,
		name,
		priors: runs.flatMap(({ prior, size }) => Array<number>(size).fill(prior)),
		scopes: runs.flatMap(({ scope, size }) => Array<string>(size).fill(scope)),
	};
}

/** The SQL for a list that is passed as one JSON parameter, so that a statement's text never varies. */
export const LIST = "(SELECT value FROM json_each(?))";
