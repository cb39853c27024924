import { existsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Papa from "papaparse";
import type { Section } from "@/domain/library/types";
import type { Problems } from "@/scripts/shared/problems";
import { readCsv } from "@/scripts/shared/readCsv";
import { NOTES_DIR } from "./readNotes";
import { hashOf, paragraphHashes, wordingOf } from "./wording";

const APPROVALS_FILE = join(NOTES_DIR, "approved.csv");
const COLUMNS = ["section", "wording", "paragraphs"];

/** `wording` decides, since it survives a new split into paragraphs; `paragraphs` locates a change. */
type Approval = { wording: string; paragraphs: string[] };
export type Approvals = Map<string, Approval>;

export function approvalOf(section: Section): Approval {
	return { wording: hashOf(wordingOf(section)), paragraphs: paragraphHashes(section) };
}

export function isApproved(section: Section, approvals: Approvals): boolean {
	return approvals.get(section.id)?.wording === hashOf(wordingOf(section));
}

export function readApprovals(problems: Problems, file: string = APPROVALS_FILE): Approvals {
	const rows = existsSync(file) ? readCsv(file, COLUMNS, problems).rows : [];
	return new Map(
		rows.map(({ cell }) => [
			cell("section"),
			{ wording: cell("wording"), paragraphs: cell("paragraphs").split(" ") },
		]),
	);
}

export function writeApprovals(approvals: Approvals, file: string = APPROVALS_FILE): void {
	const data = [...approvals]
		.sort(([a], [b]) => a.localeCompare(b, "en", { numeric: true }))
		.map(([id, { wording, paragraphs }]) => [id, wording, paragraphs.join(" ")]);
	writeFileSync(file, `${Papa.unparse({ fields: COLUMNS, data }, { newline: "\n" })}\n`);
}
