import { createReadStream } from "node:fs";
import { readFile, stat } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { type DocumentFile, documentListSchema, type ListedDocument } from "@/domain/api/documents";

const pathOf = (folder: string, { sha256 }: DocumentFile) => join(folder, `${sha256}.pdf`);

function unlessAbsent(error: NodeJS.ErrnoException): undefined {
	if (error.code !== "ENOENT") throw error;
}

/** Read for each request, so that new content needs no restart. A file that is gone or cut short is lacking. */
export async function readCatalogue(folder: string): Promise<ListedDocument[]> {
	const text = await readFile(join(folder, "catalogue.json"), "utf8").catch(unlessAbsent);
	return Promise.all(
		documentListSchema.parse(JSON.parse(text ?? "[]")).map(async (document) => {
			const found =
				document.file && (await stat(pathOf(folder, document.file)).catch(unlessAbsent));
			return found?.size === document.file?.sizeBytes ? document : { ...document, file: null };
		}),
	);
}

export function streamOf(folder: string, file: DocumentFile): ReadableStream {
	return Readable.toWeb(createReadStream(pathOf(folder, file))) as ReadableStream;
}
