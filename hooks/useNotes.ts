import { listKeyTerms, listNotes, readNote } from "@/db/notes";
import type { KeyTerm, ShownNote } from "@/domain/notes/types";
import { useLibrary } from "./useLibrary";

export function useNote(id: string): ShownNote | null {
	return useLibrary(["note", id], async (library) => (await readNote(library, id)) ?? null);
}

export function useNotes(): ShownNote[] {
	return useLibrary(["notes"], listNotes);
}

export function useKeyTerms(definedIn: string): KeyTerm[] {
	return useLibrary(["keyTerms", definedIn], (library) => listKeyTerms(library, definedIn));
}
