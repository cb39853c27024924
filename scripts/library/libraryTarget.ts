import { join } from "node:path";
import type { ContentTarget } from "@/scripts/shared/contentTarget";
import { ROOT, sourcePath } from "@/scripts/shared/paths";

export const libraryTarget: ContentTarget = {
	file: "library.db",
	inputs: () => [
		...["cfr", "aim", "pcg"].map((folder) => sourcePath(folder)),
		join(ROOT, "domain/library"),
		join(ROOT, "scripts/library"),
	],
	build: async (file, problems) => (await import("./buildLibrary")).buildLibrary(file, problems),
};
