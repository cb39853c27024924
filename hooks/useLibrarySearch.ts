import { keepPreviousData, queryOptions, useQuery } from "@tanstack/react-query";
import { libraryDatabase } from "@/db/libraryDatabase";
import type { SearchHit, SearchOptions } from "@/domain/search/types";
import { queryClient } from "@/store/queryClient";

function search(query: string, options: SearchOptions) {
	return queryOptions({
		queryKey: ["search", query, options],
		queryFn: async () => ({
			query,
			...(await (await libraryDatabase()).search.library(query, options)),
		}),
		gcTime: 30_000,
		structuralSharing: false,
	});
}

/** Results as the user types. The last ones stay until the next are ready. */
export function useLibrarySearch(query: string, options: SearchOptions) {
	return useQuery({ ...search(query, options), placeholderData: keepPreviousData });
}

/** The first hit for exactly this query, which may be newer than the results on the screen. */
export async function firstHit(
	query: string,
	options: SearchOptions,
): Promise<SearchHit | undefined> {
	return (await queryClient.fetchQuery(search(query, options))).hits[0];
}
