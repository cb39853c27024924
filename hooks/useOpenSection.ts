import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type Neighbours, readNeighbours, readSection } from "@/db/sections";
import type { Target } from "@/domain/library/paths";
import type { Section } from "@/domain/library/types";
import { queryClient } from "@/store/queryClient";
import { libraryQuery } from "./useLibrary";
import { noteQuery } from "./useNotes";
import { schoolDocumentQuery } from "./useSchool";

export type OpenSection = Target & Neighbours & { section?: Section };

/**
 * A section with all that its first screen needs; the one before it stays until then. It does not
 * suspend, because React keeps a fallback up for 300 ms, far longer than the reading takes.
 */
export function useOpenSection({ id, at }: Target): OpenSection | undefined {
	const query = libraryQuery(["open", id, at], async (library) => {
		const [section, neighbours] = await Promise.all([
			readSection(library, id),
			readNeighbours(library, id),
			queryClient.prefetchQuery(noteQuery(id)),
			queryClient.prefetchQuery(schoolDocumentQuery("editions")),
		]);
		return { id, at, section, ...neighbours };
	});
	return useQuery({ ...query, placeholderData: keepPreviousData, throwOnError: true }).data;
}
