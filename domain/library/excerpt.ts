import { isWithin } from "./paths";
import { sectionText } from "./plainText";
import type { Block, Section } from "./types";

/** A paragraph, then each one above it, ending with "" for the whole section. */
export function pathsUpFrom(blocks: Block[], at: string): string[] {
	const anchors = new Set(blocks.map(({ anchor }) => anchor));
	const above = [...anchors].filter((anchor) => anchor !== "" && isWithin(at, anchor));
	return [...above.sort((a, b) => b.length - a.length), ""];
}

/** A paragraph with all that is under it. */
export function excerptOf({ blocks }: Section, at: string): string {
	const chosen = blocks.filter(
		({ anchor, box }) => box !== "editorial" && (at === "" || isWithin(anchor, at)),
	);
	return sectionText({ blocks: chosen });
}
