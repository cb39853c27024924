import { useDeferredValue } from "react";
import { openSearchIndex, type SearchIndex } from "@/db/searchIndex";
import { useLibrary } from "./useLibrary";

/** Searches an index of library.db as the user types; the last result stays until the next. Null when its source is absent. */
export function useCollectionSearch<Result, Scope extends string>(
	name: string,
	search: (index: SearchIndex, text: string, scope?: Scope) => Promise<Result>,
	typed: string,
	chosen?: Scope,
): Result | null {
	const text = useDeferredValue(typed);
	const scope = useDeferredValue(chosen);
	return useLibrary([name, "search", text, scope], async (library) => {
		const index = await openSearchIndex(library, name);
		return index.priors.length > 0 ? search(index, text, scope) : null;
	});
}
