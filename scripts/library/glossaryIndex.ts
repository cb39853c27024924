import type { Block, Section } from "@/domain/library/types";
import { splitAbbreviations } from "./parseGlossary";

const squeezed = (term: string) => term.toUpperCase().replace(/[^A-Z0-9]/g, "");

/** What a glossary line such as "See ICAO term NIGHT" names. */
export function seenTerm(block: Block): string | undefined {
	return block.kind === "paragraph" && block.box === "reference"
		? block.text.match(/^See (.+)/)?.[1]
		: undefined;
}

/** Finds entries by the words of a cross-reference, which may omit or add an abbreviation. */
export function indexGlossary(sections: Section[]): (words: string) => Section | undefined {
	const entries = sections.filter(({ kind, container }) => kind === "glossary" && !container);
	const byName = new Map([
		...entries.map((entry) => [squeezed(entry.title.replace(/\(.*?\)/g, "")), entry] as const),
		...entries.map((entry) => [squeezed(entry.id.slice("PCG ".length)), entry] as const),
		...entries.map((entry) => [squeezed(entry.title), entry] as const),
	]);
	return (words) => {
		const term = words.replace(/^ICAO term (.*)/i, "$1 [ICAO]");
		return byName.get(squeezed(term)) ?? byName.get(squeezed(splitAbbreviations(term).name));
	};
}

export function isPointer({ blocks }: Section): boolean {
	return blocks.every(
		(block) => block.box === "reference" || (block.kind === "paragraph" && block.text === ""),
	);
}

/** The entry that holds the definition, past any that only say "See …". */
export function followSee(
	entry: Section,
	find: (words: string) => Section | undefined,
	passed: Section[] = [],
): Section | undefined {
	if (!isPointer(entry)) return entry;
	const targets = entry.blocks.flatMap((block) => find(seenTerm(block) ?? "") ?? []);
	// An abbreviation of several things is shown with all its See lines, not as one of them.
	if (targets.length > 1) return entry;
	const [next] = targets;
	return next && !passed.includes(next) ? followSee(next, find, [...passed, entry]) : undefined;
}
