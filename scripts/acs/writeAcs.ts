import type { Database } from "better-sqlite3";
import { ACS_INDEX } from "@/db/acs";
import type { AcsTask } from "@/domain/acs/types";
import type { SearchDocument } from "@/domain/search/types";
import { writeIndex } from "@/scripts/search/writeIndex";

/** Tasks for seaplanes or twins alone rank below their landplane namesakes. */
const OTHER_CLASSES = /\((?:(?:ASES|AMEL|AMES)(?:, | and )?)+\)$/;

function documentOf({ code, title, book, area, lines }: AcsTask): SearchDocument {
	return {
		id: code,
		title,
		scope: book,
		prior: OTHER_CLASSES.test(title) ? 0.6 : 1,
		context: [area.title],
		aliases: [],
		gloss: "",
		passages: lines
			.filter(({ kind }) => ["Objective", "Note", "element"].includes(kind))
			.map((line) => ({ anchor: line.code ?? "", text: line.text })),
	};
}

export function writeAcs(database: Database, tasks: AcsTask[]): void {
	database.exec(
		"CREATE TABLE acs_tasks (code TEXT PRIMARY KEY, book TEXT, area TEXT, title TEXT, json TEXT)",
	);
	const insert = database.prepare("INSERT INTO acs_tasks VALUES (?, ?, ?, ?, ?)");
	for (const task of tasks)
		insert.run(task.code, task.book, task.area.title, task.title, JSON.stringify(task));
	writeIndex(database, ACS_INDEX, tasks.map(documentOf));
}
