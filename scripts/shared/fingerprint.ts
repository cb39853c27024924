import { createHash } from "node:crypto";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

/** Changes whenever a file under these paths is added, removed or saved. */
export function fingerprint(paths: (string | undefined)[]): string {
	const hash = createHash("sha1");
	const visit = (path: string): void => {
		const stats = statSync(path, { throwIfNoEntry: false });
		if (!stats?.isDirectory()) hash.update(`${path} ${stats?.size} ${stats?.mtimeMs}\n`);
		else for (const name of readdirSync(path).sort()) visit(join(path, name));
	};
	for (const path of paths) if (path) visit(path);
	return hash.digest("hex");
}
