import type { Database } from "better-sqlite3";
import { CONTRACTIONS_INDEX } from "@/db/contractions";
import type { Contraction } from "@/domain/contractions/types";
import { writeIndex } from "@/scripts/search/writeIndex";

export function writeContractions(database: Database, contractions: Contraction[]): void {
	database.exec(`
		CREATE TABLE contractions (id INTEGER PRIMARY KEY, short TEXT COLLATE NOCASE, meaning TEXT COLLATE NOCASE, usage TEXT);
		CREATE INDEX contractions_by_short ON contractions (short);
		CREATE INDEX contractions_by_meaning ON contractions (meaning);`);
	const insert = database.prepare("INSERT INTO contractions VALUES (?, ?, ?, ?)");
	for (const [id, { short, meaning, usage }] of contractions.entries())
		insert.run(id, short, meaning, usage);
	const plain = { scope: "", prior: 1, context: [], aliases: [], gloss: "", passages: [] };
	writeIndex(
		database,
		CONTRACTIONS_INDEX,
		contractions.map(({ meaning }, id) => ({ ...plain, id: String(id), title: meaning })),
	);
}
