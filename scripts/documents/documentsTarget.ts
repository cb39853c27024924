import { dirname, join } from "node:path";
import type { ContentTarget } from "@/scripts/shared/contentTarget";
import { ROOT, schoolDir, sourcePath, sourcesDir } from "@/scripts/shared/paths";

export const documentsTarget: ContentTarget = {
	file: "documents/catalogue.json",
	inputs: () => [
		schoolDir(),
		...["handbooks", "circulars", "acs"].map((folder) => sourcePath(folder)),
		...["scripts/documents", "scripts/fetch", "domain/documents", "i18n"].map((path) =>
			join(ROOT, path),
		),
	],
	build: async (file, problems) => {
		const { faaDocuments, schoolDocuments } = await import("./catalogue");
		const { writeDocuments } = await import("./writeDocuments");
		const wanted = [...schoolDocuments(schoolDir(), problems), ...faaDocuments(sourcesDir())];
		writeDocuments(wanted, dirname(file), problems);
	},
};
