import { type Handbook, type HandbookReference, handbooks } from "@/domain/procedures/types";

/** The FAA publishes this one as a single file, and the others by chapter. */
const WHOLE_BOOK: Handbook = "IFH";

export function handbookId(book: Handbook, chapter?: number): string {
	return book === WHOLE_BOOK ? book.toLowerCase() : `${book.toLowerCase()}-${chapter}`;
}

export function handbookOf(id: string): { book: Handbook; chapter?: string } | undefined {
	const [, name, chapter] = /^([a-z]+)(?:-(\d+))?$/.exec(id) ?? [];
	const book = handbooks.find((candidate) => candidate.toLowerCase() === name);
	return book && { book, chapter };
}

/** The document that holds a reference's page. */
export function documentOf({ book, page }: HandbookReference): string {
	return handbookId(book, Number.parseInt(page, 10));
}

/** Starts the id of each of the school's own documents, which need sign-in. */
export const SCHOOL_PREFIX = "school-";

export const KEPT_FOLDER = "documents";

/** The name under which the device keeps a download. */
export function keptName(id: string): string {
	return `${KEPT_FOLDER}/${id}.pdf`;
}

export function keptId(name: string): string {
	return name.slice(`${KEPT_FOLDER}/`.length, -".pdf".length);
}

/** In a document's address, stands for the PDF that the user has just chosen from the device. */
export const PICKED_ID = "picked";
