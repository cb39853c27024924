import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { type Neighbours, readNeighbours, readSection } from "@/db/sections";
import type { Target } from "@/domain/library/paths";
import type { Section } from "@/domain/library/types";
import { queryClient } from "@/store/queryClient";
import { libraryQuery } from "./useLibrary";
import { noteQuery } from "./useNotes";
import { schoolDocumentQuery } from "./useSchool";

export type OpenSection = Target & Neighbours & { section?: Section };

function openSectionQuery({ id, at }: Target) {
	return libraryQuery(["open", id, at], async (library) => {
		const [section, neighbours] = await Promise.all([
			readSection(library, id),
			readNeighbours(library, id),
			queryClient.prefetchQuery(noteQuery(id)),
			queryClient.prefetchQuery(schoolDocumentQuery("editions")),
		]);
		return { id, at, section, ...neighbours };
	});
}

const SETTLED_MS = 300;

/** Reads a section that may well be opened next, once it has been the likely one for a moment. */
export function useReadAhead(target: Partial<Target> | undefined): void {
	const { id, at } = target ?? {};
	useEffect(() => {
		if (!id) return;
		const read = () => queryClient.prefetchQuery(openSectionQuery({ id, at }));
		const timer = setTimeout(read, SETTLED_MS);
		return () => clearTimeout(timer);
	}, [id, at]);
}

/**
 * A section with all that its first screen needs; the one before it stays until then. It does not
 * suspend, because React keeps a fallback up for 300 ms, far longer than the reading takes.
 */
export function useOpenSection(target: Target): OpenSection | undefined {
	const query = openSectionQuery(target);
	const { data } = useQuery({ ...query, placeholderData: keepPreviousData, throwOnError: true });
	useReadAhead(data?.next);
	return data;
}
