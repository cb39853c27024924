import type { KeyTerm, ShownNote } from "@/domain/notes/types";
import type { SqlReader } from "./connection";

export async function readNote(library: SqlReader, id: string): Promise<ShownNote | undefined> {
	const [note] = await library.getAllAsync<ShownNote>("SELECT * FROM notes WHERE id = ?", [id]);
	return note;
}

export function listNotes(library: SqlReader): Promise<ShownNote[]> {
	return library.getAllAsync("SELECT * FROM notes ORDER BY rowid", []);
}

export function listKeyTerms(library: SqlReader, definedIn: string): Promise<KeyTerm[]> {
	return library.getAllAsync("SELECT * FROM keyTerms WHERE definedIn = ? ORDER BY term", [
		definedIn,
	]);
}
