import { sourcePath } from "@/scripts/shared/paths";

/** `describe`, for tests that read a folder of the sources. Without it they are skipped, or fail under REQUIRE_SOURCES. */
export function describeWithSource(folder, name, body) {
	const path = sourcePath(folder);
	if (path) describe(name, () => body(path));
	else if (process.env.REQUIRE_SOURCES) {
		test(name, () => {
			throw new Error(`The sources have no ${folder}/, and REQUIRE_SOURCES is set.`);
		});
	} else {
		process.stderr.write(`Skipped "${name}": the sources have no ${folder}/.\n`);
		describe(name, () => test.todo(`skipped: needs ${folder}/ in the sources`));
	}
}
