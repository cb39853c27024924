import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folders = [];
afterAll(() => {
	for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** An empty folder, removed after the file's last test. */
export function scratchFolder() {
	folders.push(mkdtempSync(join(tmpdir(), "flight-training-")));
	return folders.at(-1);
}
