import { readFileSync } from "node:fs";
import type { SourceEdition } from "@/domain/school";
import { contractionsText } from "@/i18n/contractions";
import { CONTRACTIONS_PAGE } from "@/scripts/fetch/manifest";
import { sourcePath } from "@/scripts/shared/paths";

/** A stand-in for the FAA's page admits it in a comment, which no reader would otherwise see. */
function contractionsNote(): string | undefined {
	const page = sourcePath("contractions", CONTRACTIONS_PAGE);
	const transcribed = page && readFileSync(page, "utf8").includes("model-transcribed");
	return transcribed ? contractionsText.transcribed : undefined;
}

export function readEditions(): SourceEdition[] {
	const file = sourcePath("editions.json");
	const editions: SourceEdition[] = file ? JSON.parse(readFileSync(file, "utf8")) : [];
	return editions.map((one) =>
		one.id === "contractions" ? { ...one, note: one.note ?? contractionsNote() } : one,
	);
}
