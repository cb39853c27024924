import { sourcePath } from "./paths";
import type { Problems } from "./problems";

/** What `read` makes of a folder of the sources, or nothing when that is absent or damaged. */
export function readSourceFolder<Item>(
	folder: string,
	read: (dir: string) => Item[],
	problems: Problems,
): Item[] {
	try {
		const dir = sourcePath(folder);
		if (!dir) throw new Error("it is absent");
		return read(dir);
	} catch (error) {
		const cause = (error as Error).message;
		problems.sourceFault({ file: `sources/${folder}` }, `${cause}; run npm run content:fetch`);
		return [];
	}
}
