import type { DocumentFile, ListedDocument } from "@/domain/api/documents";

export type KeptDocument = {
	id: string;
	sizeBytes: number;
	title?: string;
	shelf?: string;
	sha256?: string;
};

/** A document as the server offers it, as the device keeps it, or both. */
export type ShelvedDocument = {
	id: string;
	title: string;
	shelf: string;
	offered: DocumentFile | null;
	keptBytes: number | null;
	keptSha256?: string;
	outdated: boolean;
};

/** The server's list in its order, then the downloads that it does not name. */
export function shelve(
	listed: ListedDocument[],
	kept: KeptDocument[],
	otherShelf: string,
): ShelvedDocument[] {
	const unlisted = kept
		.filter(({ id }) => !listed.some((document) => document.id === id))
		.map(({ id, title = id, shelf = otherShelf }) => ({ id, title, shelf, file: null }))
		.sort((a, b) => a.id.localeCompare(b.id, "en", { numeric: true }));
	return [...listed, ...unlisted].map(({ id, title, shelf, file }) => {
		const copy = kept.find((document) => document.id === id);
		const outdated = Boolean(copy?.sha256 && file && copy.sha256 !== file.sha256);
		return {
			id,
			title,
			shelf,
			offered: file,
			keptBytes: copy?.sizeBytes ?? null,
			keptSha256: copy?.sha256,
			outdated,
		};
	});
}
