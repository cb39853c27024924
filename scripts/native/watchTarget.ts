import { copyFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { ContentTarget } from "@/scripts/shared/contentTarget";
import { ROOT } from "@/scripts/shared/paths";

const FILE = "watch-speeds.json";

export function watchTarget(dir: string): ContentTarget {
	return {
		file: FILE,
		inputs: () => [dir, ...["domain", "i18n", "scripts"].map((name) => join(ROOT, name))],
		build: async (file, problems) => {
			const { readSchool } = await import("@/scripts/school/readSchool");
			const { watchTable } = await import("@/domain/glance/glance");
			const school = readSchool(dir, problems);
			if (!school) return;
			writeFileSync(file, JSON.stringify(watchTable(school)));
			// Xcode bundles what lies in a target's folder. A build into another folder is not the app's.
			if (process.env.GENERATED_DIR) return;
			for (const target of ["watch", "watch-face"])
				copyFileSync(file, join(ROOT, "targets", target, FILE));
		},
	};
}
