import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "@/scripts/shared/paths";

/** `y` counts up from the foot of the page, and `size` is that of the type, both in points. */
export type PdfLine = { y: number; size: number; text: string };

const EXTRACTOR = join(__dirname, "printPdfLines.mjs");
const CACHE = join(ROOT, "generated/cache");

/** Extraction takes seconds, so its result is kept for each content of the file. */
export function pdfLines(file: string): PdfLine[] {
	const hash = createHash("sha1").update(readFileSync(EXTRACTOR)).update(readFileSync(file));
	const cached = join(CACHE, `${hash.digest("hex")}.json`);
	if (!existsSync(cached)) {
		const { status, stdout } = spawnSync(process.execPath, [EXTRACTOR, file], {
			maxBuffer: 2 ** 26,
		});
		if (status !== 0) throw new Error("it cannot be read as a PDF");
		mkdirSync(CACHE, { recursive: true });
		writeFileSync(`${cached}.${process.pid}`, stdout);
		renameSync(`${cached}.${process.pid}`, cached);
	}
	return JSON.parse(readFileSync(cached, "utf8"));
}
