import { handbookOf } from "./references";

/** A PDF's length, and the printed page numbers if it declares them. */
export type Pagination = { count: number; labels: string[] | null };

/**
 * Where a page is in a document, counted from 1. "12" is the twelfth page; "6-3" is the page
 * printed so. Undefined when the document does not have it: a guess would show the wrong page.
 */
export function findPage(
	wanted: string,
	documentId: string,
	{ count, labels }: Pagination,
): number | undefined {
	const text = wanted.trim();
	const within = (page: number) => (page >= 1 && page <= count ? page : undefined);
	if (/^\d+$/.test(text)) return within(Number(text));
	const labelled = labels?.indexOf(text) ?? -1;
	if (labelled >= 0) return labelled + 1;
	const [, chapter, page] = /^(\d+)-(\d+)$/.exec(text) ?? [];
	if (labels?.some((label) => label.startsWith(`${chapter}-`))) return undefined;
	const ownChapter = handbookOf(documentId)?.chapter;
	return ownChapter && ownChapter === chapter ? within(Number(page)) : undefined;
}
