import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { basename, join } from "node:path";
import type { DocumentFile, ListedDocument } from "@/domain/api/documents";
import type { Problems } from "@/scripts/shared/problems";
import { writeWhole } from "@/scripts/shared/writeWhole";
import type { Wanted } from "./catalogue";
import { isWholePdf } from "./wholePdf";

function copyIn({ path, place }: Wanted, folder: string, problems: Problems): DocumentFile | null {
	if (!path || !existsSync(path)) return null;
	const bytes = readFileSync(path);
	if (!isWholePdf(bytes)) {
		if (place) problems.error(place, `file: "${basename(path)}" is not a whole PDF`);
		else problems.sourceFault({ file: path }, "it is not a whole PDF; run npm run content:fetch");
		return null;
	}
	const sha256 = createHash("sha256").update(bytes).digest("hex");
	// Named by checksum, so that a running server never pairs a new file with the old catalogue.
	writeWhole(join(folder, `${sha256}.pdf`), bytes);
	return { sizeBytes: bytes.length, sha256 };
}

/** Makes the folder that the server hands out. An error leaves its last good catalogue. */
export function writeDocuments(wanted: Wanted[], folder: string, problems: Problems): void {
	mkdirSync(folder, { recursive: true });
	const catalogue = wanted.map((document): ListedDocument => {
		const { id, title, shelf, needsSignIn } = document;
		return { id, title, shelf, needsSignIn, file: copyIn(document, folder, problems) };
	});
	if (problems.errors.length > 0) return;
	writeWhole(join(folder, "catalogue.json"), JSON.stringify(catalogue, null, "\t"));
	const current = catalogue.map(({ file }) => `${file?.sha256}.pdf`);
	for (const name of readdirSync(folder))
		if (name.endsWith(".pdf") && !current.includes(name)) rmSync(join(folder, name));
}
