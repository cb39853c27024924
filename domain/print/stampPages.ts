import { PDFDocument, StandardFonts } from "pdf-lib";

const SIZE = 7.5;
const INSET = 43;

/** Writes `lines` into the top margin of every page. */
export async function stampPages(pdf: Uint8Array, lines: string[]): Promise<Uint8Array> {
	const document = await PDFDocument.load(pdf);
	const font = await document.embedFont(StandardFonts.Helvetica);
	const known = new Set(font.getCharacterSet());
	for (const [index, line] of lines.entries()) {
		const text = Array.from(line, (letter) =>
			known.has(letter.codePointAt(0) ?? 0) ? letter : "?",
		).join("");
		for (const page of document.getPages()) {
			const size = Math.min(SIZE, (page.getWidth() - 2 * INSET) / font.widthOfTextAtSize(text, 1));
			page.drawText(text, { font, size, x: INSET, y: page.getHeight() - 24 - index * (SIZE + 2) });
		}
	}
	return document.save();
}
