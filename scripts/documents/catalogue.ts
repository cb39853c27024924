import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import type { ListedDocument } from "@/domain/api/documents";
import { SCHOOL_PREFIX } from "@/domain/documents/references";
import { acsText } from "@/i18n/acs";
import { commonText } from "@/i18n/common";
import { documentText } from "@/i18n/documents";
import { procedureText } from "@/i18n/procedures";
import { ACS_FILES, CIRCULARS } from "@/scripts/fetch/manifest";
import type { Place, Problems } from "@/scripts/shared/problems";
import { readCsv } from "@/scripts/shared/readCsv";
import { idSchema } from "@/scripts/shared/schemas";
import { handbookFiles } from "./handbooks";

/** A document, where its file should be, and for the school's own the line that lists it. */
export type Wanted = Omit<ListedDocument, "file"> & { path?: string; place?: Place };

export function faaDocuments(sources: string | undefined): Wanted[] {
	const at = (folder: string, name: string) => sources && join(sources, folder, name);
	return [
		...handbookFiles.map(({ book, id, title, name }) => ({
			id,
			title,
			shelf: procedureText.handbooks[book],
			path: at("handbooks", name),
		})),
		...CIRCULARS.map(({ number, subject, name }) => ({
			id: `ac-${number.toLowerCase()}`,
			title: `AC ${number}: ${subject}`,
			shelf: documentText.circulars,
			path: at("circulars", name),
		})),
		...Object.entries(ACS_FILES).map(([certificate, name]) => ({
			id: `acs-${certificate}`,
			title: `${commonText.certificates[certificate as keyof typeof ACS_FILES]} ACS`,
			shelf: acsText.title,
			path: at("acs", name),
		})),
	].map((document) => ({ ...document, needsSignIn: false }));
}

export function schoolDocuments(dir: string, problems: Problems): Wanted[] {
	const list = join(dir, "documents.csv");
	if (!existsSync(list)) return [];
	const folder = join(dir, "documents");
	const names = existsSync(folder) ? readdirSync(folder) : [];
	const seen = new Set<string>();
	return readCsv(list, ["id", "title", "file"], problems).rows.flatMap(({ cell, place }) => {
		const [id, title, name] = [cell("id"), cell("title"), cell("file")];
		const fault =
			(!idSchema.safeParse(id).success && "id: use lower-case words joined by hyphens") ||
			(seen.has(id) && `id: "${id}" is used twice`) ||
			(!title && "title: this is empty") ||
			(!names.includes(name) && `file: "${name}" is not in the documents folder`);
		seen.add(id);
		if (fault) {
			problems.error(place, fault);
			return [];
		}
		const shelf = documentText.school;
		return {
			id: SCHOOL_PREFIX + id,
			title,
			shelf,
			needsSignIn: true,
			path: join(folder, name),
			place,
		};
	});
}
