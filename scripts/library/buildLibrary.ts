import { readAcs } from "@/scripts/acs/readAcs";
import { writeAcs } from "@/scripts/acs/writeAcs";
import { readContractions } from "@/scripts/contractions/readContractions";
import { writeContractions } from "@/scripts/contractions/writeContractions";
import { readEndorsements } from "@/scripts/endorsements/readEndorsements";
import { writeEndorsements } from "@/scripts/endorsements/writeEndorsements";
import { readApprovals } from "@/scripts/notes/approvals";
import { checkNotes } from "@/scripts/notes/checkNotes";
import { readNotes } from "@/scripts/notes/readNotes";
import { writeNotes } from "@/scripts/notes/writeNotes";
import { writeLibraryIndex } from "@/scripts/search/libraryIndex";
import { writeDatabase } from "@/scripts/shared/nodeDatabase";
import type { Problems } from "@/scripts/shared/problems";
import { readSourceFolder } from "@/scripts/shared/readSourceFolder";
import { markSections } from "./markSections";
import { readSources } from "./readSources";
import { writeDefinitions, writeSections } from "./writeSections";

export function buildLibrary(file: string, problems: Problems): void {
	const sections = readSources(problems);
	const notes = readNotes(problems);
	const withheld = checkNotes(notes, sections, readApprovals(problems), problems);
	const acs = readSourceFolder("acs", readAcs, problems);
	const contractions = readSourceFolder("contractions", readContractions, problems);
	const endorsements = readSourceFolder("circulars", readEndorsements, problems);
	if (problems.errors.length > 0) return;
	const definitions = markSections(sections);
	writeDatabase(file, (database) => {
		writeSections(database, sections);
		writeDefinitions(database, definitions);
		writeNotes(database, notes, withheld);
		writeAcs(database, acs);
		writeContractions(database, contractions);
		writeEndorsements(database, endorsements);
		writeLibraryIndex(database, sections, { ...notes, withheld });
	});
}
