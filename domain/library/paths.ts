import type { Block } from "./types";

export type Target = { id: string; at?: string };

/** "14 CFR 91.103(b)" is paragraph (b) of 14 CFR 91.103. */
export function targetOf(citation: string): Target {
	const [, id = citation, at] = citation.match(/^(.*\d[a-z]?)((?:\(\w+\))+)$/) ?? [];
	return at ? { id, at } : { id };
}

/** "14 CFR 61.109(a)(5)(ii)"; a definition is cited by its term, "14 CFR 1.1 Night". */
export function citationOf({ id, at }: Target): string {
	if (!at) return id;
	return /\d[a-z]?$/.test(id) && at.startsWith("(") ? id + at : `${id} ${at}`;
}

/** The paragraph itself, or one under it. */
export function isWithin(anchor: string, paragraph: string): boolean {
	return (
		anchor.startsWith(paragraph) &&
		(paragraph.endsWith(")") || /^( \(|$)/.test(anchor.slice(paragraph.length)))
	);
}

/** The first block of a paragraph or, where the section has no such paragraph, of the nearest one above it. */
export function indexOfAnchor(blocks: Block[], at: string | undefined): number | undefined {
	for (let path = at; path; path = path.match(/^(.*?) ?\(\w+\)$/)?.[1]) {
		const exact = blocks.findIndex(({ anchor }) => anchor === path);
		if (exact >= 0) return exact;
		// A typed citation has no reliable case: "(a)(3)(iii)(b)".
		const lower = path.toLowerCase();
		const loose = blocks.findIndex(({ anchor }) => anchor.toLowerCase() === lower);
		if (loose >= 0) return loose;
	}
	return undefined;
}

/** "14 CFR 91" for "14 CFR 91.155" and for "14 CFR 91 Appendix A". */
export function partOf(id: string): string | undefined {
	return id.match(/^\d+ CFR \d+/)?.[0];
}
