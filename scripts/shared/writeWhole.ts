import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";

/** A file that an interruption cut short must never pass for a finished one. */
export function writeWhole(file: string, data: Uint8Array | string): void {
	mkdirSync(dirname(file), { recursive: true });
	writeFileSync(`${file}.part`, data);
	renameSync(`${file}.part`, file);
}
