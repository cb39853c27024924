import { readNotes } from "@/scripts/notes/readNotes";
import { writeLibraryIndex } from "@/scripts/search/libraryIndex";
import { writeDatabase } from "@/scripts/shared/nodeDatabase";
import type { Problems } from "@/scripts/shared/problems";
import { markSections } from "./markSections";
import { readSources } from "./readSources";
import { writeDefinitions, writeSections } from "./writeSections";

export function buildLibrary(file: string, problems: Problems): void {
	const sections = readSources(problems);
	const notes = readNotes(problems);
	if (problems.errors.length > 0) return;
	const definitions = markSections(sections);
	writeDatabase(file, (database) => {
		writeSections(database, sections);
		writeDefinitions(database, definitions);
		writeLibraryIndex(database, sections, notes);
	});
}
