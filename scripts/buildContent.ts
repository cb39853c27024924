import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { documentsTarget } from "./documents/documentsTarget";
import { libraryTarget } from "./library/libraryTarget";
import { watchTarget } from "./native/watchTarget";
import { schoolTarget } from "./school/schoolTarget";
import type { ContentTarget } from "./shared/contentTarget";
import { fingerprint } from "./shared/fingerprint";
import { generatedDir, schoolDir } from "./shared/paths";
import { Problems } from "./shared/problems";

const targets: ContentTarget[] = [
	schoolTarget(schoolDir()),
	watchTarget(schoolDir()),
	libraryTarget,
	documentsTarget,
];

type Options = { force?: boolean; release?: boolean };

/** Builds what is stale. Problems go to standard error, and an error leaves the last good file. */
export async function buildContent({ force, release }: Options = {}): Promise<void> {
	mkdirSync(generatedDir(), { recursive: true });
	for (const target of targets) {
		const file = join(generatedDir(), target.file);
		const stampFile = `${file}.stamp`;
		const stamp = fingerprint(target.inputs());
		const fresh = [file, stampFile].every(existsSync) && readFileSync(stampFile, "utf8") === stamp;
		if (fresh && !force && !release) continue;

		rmSync(stampFile, { force: true });
		const problems = new Problems(release);
		await target.build(file, problems);
		for (const line of [...problems.warnings, ...problems.errors]) console.error(line);
		const count = problems.errors.length;
		if (count > 0)
			throw new Error(
				`${target.file} was not built: ${count} ${count === 1 ? "error" : "errors"}.`,
			);
		writeFileSync(stampFile, stamp);
		console.error(`Built ${target.file}.`);
	}
}
