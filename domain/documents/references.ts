import type { Handbook, HandbookReference } from "@/domain/procedures/types";

/** The FAA publishes this one as a single file, and the others by chapter. */
const WHOLE_BOOK: Handbook = "IFH";

export function handbookId(book: Handbook, chapter?: number): string {
	return book === WHOLE_BOOK ? book.toLowerCase() : `${book.toLowerCase()}-${chapter}`;
}

/** The document that holds a reference's page. */
export function documentOf({ book, page }: HandbookReference): string {
	return handbookId(book, Number.parseInt(page, 10));
}

/** The name under which the device keeps a download. */
export function keptName(id: string): string {
	return `documents/${id}.pdf`;
}
