import { readdirSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import type { KeyTerm, StudyNote } from "@/domain/notes/types";
import { REFERENCE_DIR } from "@/scripts/shared/paths";
import type { Place, Problems } from "@/scripts/shared/problems";
import { readYaml } from "@/scripts/shared/readYaml";
import { listOf, textSchema } from "@/scripts/shared/schemas";

export const NOTES_DIR = join(REFERENCE_DIR, "notes");

export type Placed<Entry> = Entry & { place: Place };
export type NoteFiles = { notes: Placed<StudyNote>[]; keyTerms: Placed<KeyTerm>[] };

const sectionId = z
	.string()
	.regex(
		/^(\d+ CFR \d+(\.\d+[a-z]?| Appendix [A-Z])|AIM (\d+-\d+-\d+|Appendix \d+))$/,
		'write a section as "14 CFR 61.57", "14 CFR 141 Appendix B" or "AIM 4-3-13"',
	);

/** One line of text, cut after each `separator`. */
function phrases(separator: RegExp) {
	return textSchema.transform((text) => text.split(separator).filter(Boolean)).default([]);
}

const searchWords = { terms: phrases(/, /), questions: phrases(/(?<=\?) /) };

const noteSchema = z
	.strictObject({
		id: sectionId,
		title: textSchema,
		summary: textSchema,
		...searchWords,
		paragraphs: listOf(z.strictObject({ at: textSchema, ...searchWords })),
	})
	.transform(
		({ paragraphs, ...note }): StudyNote => ({
			...note,
			terms: [note, ...paragraphs].flatMap(({ terms }) => terms),
			questions: [note, ...paragraphs].flatMap(({ questions }) => questions),
			anchors: new Map(
				paragraphs.flatMap(({ at, terms, questions }) =>
					[...terms, ...questions].map((words) => [words, at] as const),
				),
			),
		}),
	);

const fileSchema = z.strictObject({
	notes: listOf(noteSchema),
	keyTerms: listOf(
		z.strictObject({ term: textSchema, definedIn: sectionId, definition: textSchema }),
	),
});

/** Every study note and key term of a folder, in the order of its files. */
export function readNotes(problems: Problems, dir: string = NOTES_DIR): NoteFiles {
	const notes = new Map<string, Placed<StudyNote>>();
	const keyTerms = new Map<string, Placed<KeyTerm>>();
	const add = <Entry>(entries: Map<string, Placed<Entry>>, key: string, entry: Placed<Entry>) => {
		if (entries.has(key)) problems.error(entry.place, `"${key}" appears twice`);
		else entries.set(key, entry);
	};
	const names = readdirSync(dir).filter((name) => name.endsWith(".yaml"));
	for (const name of names.sort()) {
		const file = readYaml(join(dir, name), fileSchema, problems);
		file?.value.notes.forEach((note, index) => {
			add(notes, note.id, { ...note, place: file.placeOf("notes", index) });
		});
		file?.value.keyTerms.forEach((entry, index) => {
			add(keyTerms, entry.term.toLowerCase(), { ...entry, place: file.placeOf("keyTerms", index) });
		});
	}
	return { notes: [...notes.values()], keyTerms: [...keyTerms.values()] };
}
