import type { Database } from "better-sqlite3";
import type { Section } from "@/domain/library/types";
import type { FoundDefinition } from "./definitions";

/** `position` is the reading order, and a section's index in `sections` plus one. */
export function writeSections(database: Database, sections: Section[]): void {
	database.exec(`
		CREATE TABLE sections (
			position INTEGER PRIMARY KEY,
			id TEXT NOT NULL UNIQUE COLLATE NOCASE,
			kind TEXT NOT NULL,
			source TEXT NOT NULL,
			title TEXT NOT NULL,
			parent TEXT,
			headings TEXT NOT NULL,
			container INTEGER NOT NULL,
			blocks TEXT NOT NULL
		);
		CREATE INDEX sections_by_parent ON sections (parent);
	`);
	const insert = database.prepare("INSERT INTO sections VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?)");
	for (const { id, kind, source, title, parent, headings, container, blocks } of sections) {
		const [headingsJson, blocksJson] = [JSON.stringify(headings), JSON.stringify(blocks)];
		insert.run(id, kind, source, title, parent, headingsJson, Number(container), blocksJson);
	}
}

export function writeDefinitions(database: Database, definitions: FoundDefinition[]): void {
	database.exec(`
		CREATE TABLE definitions (
			id INTEGER PRIMARY KEY,
			term TEXT NOT NULL,
			key TEXT NOT NULL,
			section TEXT NOT NULL,
			anchor TEXT NOT NULL,
			reach TEXT NOT NULL,
			firstBlock INTEGER NOT NULL,
			lastBlock INTEGER NOT NULL
		);
		CREATE INDEX definitions_by_key ON definitions (key);
	`);
	const insert = database.prepare("INSERT INTO definitions VALUES (?, ?, ?, ?, ?, ?, ?, ?)");
	for (const { id, term, key, section, anchor, reach, firstBlock, lastBlock } of definitions)
		insert.run(id, term, key, section.id, anchor, reach, firstBlock, lastBlock);
}
