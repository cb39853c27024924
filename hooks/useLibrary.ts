import { useSuspenseQuery } from "@tanstack/react-query";
import { listOtherDefinitions, readDefinition } from "@/db/definitions";
import { libraryDatabase } from "@/db/libraryDatabase";
import type { BundledDatabase } from "@/db/searches";
import { listContents, listEntries, readSection } from "@/db/sections";
import type { Definition, Section, SectionEntry } from "@/domain/library/types";

type Read<Data> = (library: BundledDatabase) => Promise<Data>;

export function libraryQuery<Data>(key: unknown[], read: Read<Data>) {
	return { queryKey: ["library", ...key], queryFn: async () => read(await libraryDatabase()) };
}

/** The screen suspends while library.db is opened and read. */
export function useLibrary<Data>(key: unknown[], read: Read<Data>): Data {
	return useSuspenseQuery(libraryQuery(key, read)).data;
}

export function useSection(id: string): Section | null {
	return useLibrary(["section", id], async (library) => (await readSection(library, id)) ?? null);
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
