import { join } from "node:path";
import type { ContentTarget } from "@/scripts/shared/contentTarget";
import { REFERENCE_DIR, ROOT, sourcePath } from "@/scripts/shared/paths";

export const libraryTarget: ContentTarget = {
	file: "library.db",
	inputs: () => [
		...["cfr", "aim", "pcg", "acs", "contractions", "circulars"].map((folder) =>
			sourcePath(folder),
		),
		join(ROOT, "domain/library"),
		join(ROOT, "scripts/library"),
		join(ROOT, "domain/search"),
		join(ROOT, "scripts/search"),
		join(ROOT, "scripts/notes"),
		join(ROOT, "scripts/acs"),
		join(ROOT, "scripts/contractions"),
		join(ROOT, "scripts/endorsements"),
		join(REFERENCE_DIR, "notes"),
	],
	build: async (file, problems) => (await import("./buildLibrary")).buildLibrary(file, problems),
};
