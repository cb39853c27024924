import { writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type { OpeningDocuments, SchoolDocuments } from "@/db/schoolDocuments";
import type { ContentTarget } from "@/scripts/shared/contentTarget";
import { writeDatabase } from "@/scripts/shared/nodeDatabase";
import { REFERENCE_DIR, ROOT, sourcesDir } from "@/scripts/shared/paths";

export function schoolTarget(dir: string): ContentTarget {
	return {
		file: "school.db",
		inputs: () => [dir, REFERENCE_DIR, sourcesDir(), join(ROOT, "domain"), join(ROOT, "scripts")],
		build: async (file, problems) => {
			const { compileSchool } = await import("./compileSchool");
			const { compileReference } = await import("@/scripts/reference/compileReference");
			const { compileSafetyReports } = await import("@/scripts/reference/compileSafetyReports");
			const own = compileSchool(dir, problems);
			const reference = compileReference(problems);
			if (!own || !reference) return;
			const safetyReports = compileSafetyReports(own, problems);
			if (problems.errors.length > 0) return;
			const documents: SchoolDocuments = { ...own, ...reference, safetyReports };
			const { copyPictures } = await import("./readPictures");
			copyPictures(Object.keys(documents.pictures), join(dirname(file), "pictures"));
			const { school, guide, pictures } = documents;
			const opening = JSON.stringify({ school, guide, pictures } satisfies OpeningDocuments);
			writeFileSync(join(dirname(file), "opening.json"), JSON.stringify(opening));
			writeDatabase(file, (database) => {
				database.exec("CREATE TABLE documents (name TEXT PRIMARY KEY, json TEXT NOT NULL)");
				const insert = database.prepare("INSERT INTO documents VALUES (?, ?)");
				for (const [name, value] of Object.entries(documents))
					insert.run(name, JSON.stringify(value));
			});
		},
	};
}
