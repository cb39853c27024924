import type { Database } from "better-sqlite3";
import { LIBRARY_INDEX } from "@/db/searchLibrary";
import { blockText } from "@/domain/library/plainText";
import type { Block, Paragraph, Section } from "@/domain/library/types";
import type { KeyTerm, StudyNote } from "@/domain/notes/types";
import { NOTE_SCOPE } from "@/domain/search/scopes";
import type { Passage, SearchDocument } from "@/domain/search/types";
import { splitAbbreviations } from "@/scripts/library/parseGlossary";
import type { Abbreviation } from "./analyse";
import { priorOf } from "./priors";
import { writeIndex } from "./writeIndex";

type Notes = { notes: StudyNote[]; keyTerms: KeyTerm[]; withheld?: Set<string> };

const ABBREVIATION_LIST = "AIM Appendix 3";
const MAX_LEAD_LENGTH = 120;

/** The heading that a paragraph opens with, in italics in the CFR and bold in the AIM. */
function leadOf({ text, marks = [], defines }: Paragraph): string | undefined {
	const opening = marks.find(
		({ kind, from }) => from === 0 && (kind === "bold" || kind === "italic"),
	);
	return (
		defines?.join(", ") ??
		(opening && opening.to <= MAX_LEAD_LENGTH ? text.slice(0, opening.to) : undefined)
	);
}

function passageOf(block: Block, { kind }: Section): Passage[] {
	const { anchor, box } = block;
	if (box === "editorial" || blockText(block) === "") return [];
	if (block.kind === "table") {
		const cells = block.rows.flat().map(({ text }) => text);
		return [{ anchor, text: block.caption.text, unquoted: cells.join(" | ") }];
	}
	if (block.kind === "heading") return [{ anchor, text: block.text, lead: block.text }];
	const led = block.kind === "paragraph" && !box && kind !== "glossary";
	return [{ anchor, text: block.text, lead: led ? leadOf(block) : undefined }];
}

function abbreviationsOf(sections: Section[]): Abbreviation[] {
	const listed = (sections.find(({ id }) => id === ABBREVIATION_LIST)?.blocks ?? [])
		.flatMap((block) => (block.kind === "table" ? block.rows : []))
		.flatMap(([short, meaning]) =>
			short && meaning && !short.header ? { short: short.text, meaning: meaning.text } : [],
		);
	const glossed = sections
		.filter(({ kind }) => kind === "glossary")
		.flatMap(({ title }) => {
			const { name, abbreviations } = splitAbbreviations(title.replace(" [ICAO]", ""));
			return abbreviations.map((short) => ({ short, meaning: name }));
		});
	return [...listed, ...glossed];
}

function ourWords(id: string, note: StudyNote | undefined, keyTerms: KeyTerm[]) {
	const defined = keyTerms.filter(({ definedIn }) => definedIn === id);
	return {
		aliases: [
			...(note ? [note.title, ...note.terms, ...note.questions] : []),
			...defined.map(({ term }) => term),
		],
		gloss: [note?.summary, ...defined.map(({ definition }) => definition)].join(" "),
	};
}

function libraryDocuments(
	sections: Section[],
	{ notes, keyTerms, withheld }: Notes,
): SearchDocument[] {
	const noteOn = new Map(notes.map((note) => [note.id, note]));
	const byId = new Map(sections.map((section) => [section.id, section]));
	const read = sections.map((section): SearchDocument => {
		const { id, kind, title, headings, blocks, container } = section;
		const parent = kind === "glossary" ? undefined : byId.get(section.parent ?? "");
		const part = /^\d+ CFR (\d+)/.exec(id)?.[1];
		const note = noteOn.get(id);
		// The titles of parts 61 and 91 fit nearly every query, and so tell nothing.
		return {
			id,
			title,
			scope: kind,
			prior: priorOf(section, note !== undefined),
			context: [
				...(part ? [`part ${part}`] : []),
				...(parent && part !== "61" && part !== "91" ? [parent.title] : []),
				...headings,
			],
			passages: container ? [] : blocks.flatMap((block) => passageOf(block, section)),
			...ourWords(id, note, keyTerms),
			// An amendment may have lettered the paragraphs anew.
			aliasAnchors: withheld?.has(id) ? undefined : note?.anchors,
		};
	});
	// A summary is never quoted: the build may withhold it, and a snippet could pass for the rule.
	const alone = notes
		.filter(({ id }) => !byId.has(id))
		.map(
			(note): SearchDocument => ({
				id: note.id,
				title: note.title,
				scope: NOTE_SCOPE,
				prior: priorOf(note, true),
				context: [],
				passages: [],
				...ourWords(note.id, note, keyTerms),
			}),
		);
	return [...read, ...alone];
}

/** Indexes the sections with their study notes. A note whose section is absent is indexed alone. */
export function writeLibraryIndex(database: Database, sections: Section[], notes: Notes): void {
	writeIndex(database, LIBRARY_INDEX, libraryDocuments(sections, notes), abbreviationsOf(sections));
}
