import { useSuspenseQuery } from "@tanstack/react-query";
import type { SqlReader } from "@/db/connection";
import { listOtherDefinitions, readDefinition } from "@/db/definitions";
import { libraryDatabase } from "@/db/libraryDatabase";
import {
	listContents,
	listEntries,
	type Neighbours,
	readNeighbours,
	readSection,
} from "@/db/sections";
import type { Definition, Section, SectionEntry } from "@/domain/library/types";

/** The screen suspends while library.db is opened and read. */
export function useLibrary<Data>(
	key: unknown[],
	read: (library: SqlReader) => Promise<Data>,
): Data {
	const queryFn = async () => read(await libraryDatabase());
	return useSuspenseQuery({ queryKey: ["library", ...key], queryFn }).data;
}

export function useSection(id: string): Neighbours & { section?: Section } {
	return useLibrary(["section", id], async (library) => {
		const [section, neighbours] = await Promise.all([
			readSection(library, id),
			readNeighbours(library, id),
		]);
		return { section, ...neighbours };
	});
}

export function useContents(parent?: string): SectionEntry[] {
	return useLibrary(["contents", parent], (library) => listContents(library, parent));
}

export function useEntries(ids: string[]): SectionEntry[] {
	return useLibrary(["entries", ids], (library) => listEntries(library, ids));
}

export function useDefinition(id: number): { definition?: Definition; others: Definition[] } {
	return useLibrary(["definition", id], async (library) => {
		const [definition, others] = await Promise.all([
			readDefinition(library, id),
			listOtherDefinitions(library, id),
		]);
		return { definition, others };
	});
}
