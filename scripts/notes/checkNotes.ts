import type { Section } from "@/domain/library/types";
import type { StudyNote } from "@/domain/notes/types";
import type { Place, Problems } from "@/scripts/shared/problems";
import { type Approvals, isApproved } from "./approvals";
import { missingFigures } from "./figures";
import type { NoteFiles, Placed } from "./readNotes";
import { wordingOf } from "./wording";

/** A summary or a key term's definition, with the id of the section that it rests on. */
export type Statement = { id: string; text: string; place: Place };

export function statementsOf({ notes, keyTerms }: NoteFiles): Statement[] {
	return [
		...notes.map(({ id, summary, place }) => ({ id, text: summary, place })),
		...keyTerms.map(({ definedIn, definition, place }) => ({
			id: definedIn,
			text: definition,
			place,
		})),
	];
}

export function checkStatement(
	{ text, place }: Statement,
	section: Section,
	problems: Problems,
): void {
	const wording = wordingOf(section);
	if (wording === "") problems.error(place, `${section.id} has no text: move or delete its note`);
	for (const figure of missingFigures(text, wording))
		problems.error(place, `the figure "${figure}" does not occur in ${section.id}`);
}

function checkAnchors(
	{ anchors, place }: Placed<StudyNote>,
	section: Section,
	problems: Problems,
): void {
	for (const at of anchors?.values() ?? []) {
		if (!section.blocks.some(({ anchor }) => anchor === at))
			problems.error(place, `${section.id} has no paragraph ${at}`);
	}
}

const sourceOf = (id: string) => (id.startsWith("AIM") ? "AIM" : `${Number.parseInt(id, 10)} CFR`);

/** Returns the ids of the sections whose summary and key terms must be withheld. */
export function checkNotes(
	files: NoteFiles,
	sections: Section[],
	approvals: Approvals,
	problems: Problems,
): Set<string> {
	const byId = new Map(sections.map((section) => [section.id, section]));
	const withheld = new Set<string>();
	for (const statement of statementsOf(files)) {
		const { id, place } = statement;
		const section = byId.get(id);
		const sourceIsAbsent = !byId.has(sourceOf(id));
		if (sourceIsAbsent || withheld.has(id)) continue;
		if (section && isApproved(section, approvals)) {
			checkStatement(statement, section, problems);
			continue;
		}
		withheld.add(id);
		const cause = section ? "is not approved in its present wording" : "is not in the sources";
		problems.warn(place, `${id} ${cause}, so its note is withheld: run npm run notes -- review`);
	}
	for (const note of files.notes) {
		const section = byId.get(note.id);
		if (section && !withheld.has(note.id)) checkAnchors(note, section, problems);
	}
	return withheld;
}
