export const acsBooks = ["private", "instrument", "commercial", "cfi"] as const;

export type AcsBook = (typeof acsBooks)[number];

/** A labelled line of a task: its references, objective, a note, a lead-in or an element. */
export type AcsLine = {
	kind:
		| "References"
		| "Objective"
		| "Note"
		| "Knowledge"
		| "Risk Management"
		| "Skills"
		| "element";
	/** An element's code, such as PA.I.A.K1. */
	code?: string;
	text: string;
};

export type AcsTask = {
	/** Such as PA.I.A. */
	code: string;
	book: AcsBook;
	/** Such as FAA-S-ACS-6C. */
	document: string;
	area: { number: string; title: string; notes: string[] };
	title: string;
	lines: AcsLine[];
};

/** A row of a list: a task, or the element of it that a search found. */
export type AcsEntry = { code: string; title: string; detail: string };
