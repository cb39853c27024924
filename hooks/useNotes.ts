import { useSuspenseQuery } from "@tanstack/react-query";
import { listKeyTerms, listNotes, readNote } from "@/db/notes";
import type { KeyTerm, ShownNote } from "@/domain/notes/types";
import { libraryQuery, useLibrary } from "./useLibrary";

export function noteQuery(id: string) {
	return libraryQuery(["note", id], async (library) => (await readNote(library, id)) ?? null);
}

export function useNote(id: string): ShownNote | null {
	return useSuspenseQuery(noteQuery(id)).data;
}

export function useNotes(): ShownNote[] {
	return useLibrary(["notes"], listNotes);
}

export function useKeyTerms(definedIn: string): KeyTerm[] {
	return useLibrary(["keyTerms", definedIn], (library) => listKeyTerms(library, definedIn));
}
