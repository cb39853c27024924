import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { prepareUserDatabase } from "@/db/queuedDatabase";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";

const folders = [];
afterAll(() => {
	for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

export function scratchFolder() {
	folders.push(mkdtempSync(join(tmpdir(), "flight-training-")));
	return folders.at(-1);
}

export function openUserDatabase(file = ":memory:") {
	return prepareUserDatabase(openNodeDatabase(file));
}
