import type { Database } from "better-sqlite3";
import type { NoteFiles } from "./readNotes";

/** Withheld wording is left out of the tables, so that no screen can show it. */
export function writeNotes(database: Database, files: NoteFiles, withheld: Set<string>): void {
	database.exec(`
		CREATE TABLE notes (id TEXT PRIMARY KEY COLLATE NOCASE, title TEXT NOT NULL, summary TEXT);
		CREATE TABLE keyTerms (
			term TEXT PRIMARY KEY COLLATE NOCASE,
			definition TEXT NOT NULL,
			definedIn TEXT NOT NULL COLLATE NOCASE
		);
	`);
	const insertNote = database.prepare("INSERT INTO notes VALUES (?, ?, ?)");
	for (const { id, title, summary } of files.notes)
		insertNote.run(id, title, withheld.has(id) ? null : summary);
	const insertTerm = database.prepare("INSERT INTO keyTerms VALUES (?, ?, ?)");
	for (const { term, definition, definedIn } of files.keyTerms)
		if (!withheld.has(definedIn)) insertTerm.run(term, definition, definedIn);
}
