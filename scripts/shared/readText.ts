import { isUtf8 } from "node:buffer";
import { readFileSync, statSync } from "node:fs";
import type { Problems } from "./problems";

const MAX_MEGABYTES = 20;

/** A content file's text, or undefined with the reason reported. */
export function readText(file: string, problems: Pick<Problems, "error">): string | undefined {
	const refuse = (message: string) => void problems.error({ file }, message);
	const stats = statSync(file, { throwIfNoEntry: false });
	if (!stats?.isFile()) return refuse("the file is missing");
	if (stats.size > MAX_MEGABYTES * 2 ** 20) return refuse(`the file is over ${MAX_MEGABYTES} MB`);
	const bytes = readFileSync(file);
	if (!isUtf8(bytes) || bytes.includes(0)) {
		return refuse(
			'the file is not UTF-8 text: save it again as UTF-8 ("CSV UTF-8" in a spreadsheet)',
		);
	}
	return new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n");
}
