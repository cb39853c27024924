import { randomBytes } from "node:crypto";
import { PDFDocument } from "pdf-lib";

/** A chapter whose pages say "Printed page 6-1" and so on. `padding` adds bytes that no page shows. */
export async function numberedChapter(chapter: number, pages = 12, padding = 0): Promise<Buffer> {
	const pdf = await PDFDocument.create();
	for (let page = 1; page <= pages; page++)
		pdf.addPage([612, 792]).drawText(`Printed page ${chapter}-${page}`, { x: 72, y: 700 });
	if (padding > 0) await pdf.attach(new Uint8Array(randomBytes(padding)), "padding");
	return Buffer.from(await pdf.save());
}
