import { join } from "node:path";
import { type AcsTask, acsBooks } from "@/domain/acs/types";
import { ACS_FILES } from "@/scripts/fetch/manifest";
import { parseAcs } from "./parseAcs";
import { pdfLines } from "./pdfLines";

/** The tasks of all four standards. Throws unless each can be read. */
export function readAcs(dir: string): AcsTask[] {
	return acsBooks.flatMap((book) => {
		try {
			return parseAcs(pdfLines(join(dir, ACS_FILES[book])), book);
		} catch (error) {
			throw new Error(`${ACS_FILES[book]}: ${(error as Error).message}`);
		}
	});
}
