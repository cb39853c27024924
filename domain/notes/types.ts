/** Our own words about one section. It is never the rule. */
export type StudyNote = {
	/** The section's id: "14 CFR 61.57", "49 CFR 830.5" or "AIM 4-3-13". */
	id: string;
	title: string;
	summary: string;
	/** Slang, abbreviations, mnemonics and synonyms that pilots use and the text may lack. */
	terms: string[];
	/** Questions that the section answers, as pilots ask them. */
	questions: string[];
	/** The paragraph, such as "(b)(1)", that answers a term or a question, where the note names one. */
	anchors?: Map<string, string>;
};

export type KeyTerm = {
	term: string;
	definition: string;
	/** The id of the section that defines it. */
	definedIn: string;
};

/** A note as the app shows it. The summary is null while its section's changed wording awaits review. */
export type ShownNote = Pick<StudyNote, "id" | "title"> & { summary: string | null };
