import { randomBytes } from "node:crypto";
import { join } from "node:path";
import { PDFDocument } from "pdf-lib";
import { faaDocuments, schoolDocuments } from "@/scripts/documents/catalogue";
import { writeDocuments } from "@/scripts/documents/writeDocuments";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { writeWhole } from "@/scripts/shared/writeWhole";

/** A chapter whose pages say "Printed page 6-1" and so on. `padding` adds bytes that no page shows. */
export async function numberedChapter(chapter: number, pages = 12, padding = 0): Promise<Buffer> {
	const pdf = await PDFDocument.create();
	for (let page = 1; page <= pages; page++)
		pdf.addPage([612, 792]).drawText(`Printed page ${chapter}-${page}`, { x: 72, y: 700 });
	if (padding > 0) await pdf.attach(new Uint8Array(randomBytes(padding)), "padding");
	return Buffer.from(await pdf.save());
}

/** Fills a server's documents folder. `files` maps a catalogue id to its bytes; the sample school's own are added. */
export function stockDocuments(folder: string, files: Record<string, Uint8Array>): void {
	const problems = new Problems();
	const sources = join(folder, "sources");
	const wanted = [...schoolDocuments(SAMPLE_SCHOOL_DIR, problems), ...faaDocuments(sources)];
	for (const { id, path } of wanted) if (files[id]) writeWhole(path, files[id]);
	writeDocuments(wanted, folder, problems);
}
