import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { Endorsement } from "@/domain/endorsements/types";
import { pdfLines } from "@/scripts/acs/pdfLines";
import { parseEndorsements } from "./parseEndorsements";

/** From the latest revision of AC 61-65 in the folder of circulars. */
export function readEndorsements(dir: string): Endorsement[] {
	const name = readdirSync(dir)
		.filter((file) => /^AC_61-65[A-Z]\.pdf$/.test(file))
		.sort()
		.at(-1);
	if (!name) throw new Error("AC 61-65 is absent");
	try {
		return parseEndorsements(pdfLines(join(dir, name)));
	} catch (error) {
		throw new Error(`${name}: ${(error as Error).message}`);
	}
}
