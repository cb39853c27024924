import { replaceEqualDeep } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";
import { libraryDatabase } from "@/db/libraryDatabase";
import { FIRST_PAGE, type SearchOptions, type SearchResult } from "@/domain/search/types";

type Request = SearchOptions & { query: string };
export type Answer = Request & (SearchResult | { failure: string });

async function answerTo(request: Request): Promise<Answer> {
	try {
		const { search } = await libraryDatabase();
		return { ...request, ...(await search.library(request.query, request)) };
	} catch (error) {
		return { ...request, failure: (error as Error).message };
	}
}

/**
 * The answer to the latest request; the one before it stays until then. `ask` changes part of the
 * request. It is called from the key's own handler, so the search runs while the letter is drawn.
 */
export function useLibrarySearch() {
	const [answer, setAnswer] = useState<Answer>();
	const latest = useRef<Request>({ query: "", limit: FIRST_PAGE });

	const ask = useCallback(async (change?: Partial<Request>) => {
		const request = { ...latest.current, ...change };
		latest.current = request;
		const next = await answerTo(request);
		// A hit that is as it was keeps its identity, and so is not drawn again.
		if (latest.current === request) setAnswer((last) => replaceEqualDeep(last, next));
		return next;
	}, []);
	// The index is open before the first key.
	useEffect(() => void ask(), [ask]);

	return { answer, ask };
}
