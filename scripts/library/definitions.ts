import { isWithin, partOf } from "@/domain/library/paths";
import { foldPunctuation } from "@/domain/library/richText";
import type { Block, Reach, Section } from "@/domain/library/types";
import { splitAbbreviations } from "./parseGlossary";

export type FoundDefinition = {
	id: number;
	term: string;
	/** The term without its abbreviation, as `keyOf` spells it. Definitions of one word share it. */
	key: string;
	abbreviations: string[];
	section: Section;
	anchor: string;
	firstBlock: number;
	lastBlock: number;
	reach: Reach;
};

const STATED_REACH =
	/(?:purposes? of|used (?:in|throughout)|appl(?:y|ies) (?:to|in)|^For|^In|purposes of §§[^:]*? of) this (paragraph|section|subpart|part|subchapter|appendix|SFAR)\b/i;

/** The parts of the two subchapters that have definitions of their own. */
const subchapters: Record<string, [first: number, last: number]> = {
	"14 CFR 110": [110, 139],
	"49 CFR 1540": [1540, 1562],
};

export const NARROWEST_FIRST: Reach[] = [
	"paragraph",
	"section",
	"subpart",
	"part",
	"subchapter",
	"chapter",
	"aim",
];

function keyOf(term: string): string {
	return foldPunctuation(term)
		.toLowerCase()
		.replace(/[\s-]+/g, " ")
		.trim();
}

const statedIn = (block: Block) =>
	block.kind === "paragraph" && !block.box
		? block.text.match(STATED_REACH)?.[1]?.toLowerCase()
		: undefined;

/** As the definition itself or the nearest paragraph above it says; else as its section's title and place imply. */
function reachOf(section: Section, index: number): Reach {
	if (section.kind === "glossary") return "aim";
	if (partOf(section.id) === "14 CFR 1") return "chapter";
	if (!/^\d+ CFR \d+\./.test(section.id)) return "section";
	const own = section.blocks[index];
	const above = section.blocks
		.slice(0, index + 1)
		.filter((block) => block.anchor === "" || isWithin(own?.anchor ?? "", block.anchor));
	const stated = above.map(statedIn).findLast(Boolean);
	if (stated === "subchapter" && !subchapters[partOf(section.id) ?? ""]) return "part";
	if (stated) return NARROWEST_FIRST.find((reach) => reach === stated) ?? "section";
	if (!/definition|\bterms\b/i.test(section.title)) return "section";
	return /^Subpart [^A]/.test(section.headings[0] ?? "") ? "subpart" : "part";
}

function lastBlockOf({ kind, blocks }: Section, first: number, anchor: string): number {
	const belongs = (block: Block) => {
		if (block.box === "editorial") return false;
		if (block.kind === "paragraph" && block.defines && block.anchor === anchor)
			return kind === "glossary";
		return anchor === "" ? kind === "glossary" : isWithin(block.anchor, anchor);
	};
	const end = blocks.findIndex((block, index) => index > first && !belongs(block));
	return (end < 0 ? blocks.length : end) - 1;
}

export function findDefinitions(sections: Section[]): FoundDefinition[] {
	const found: FoundDefinition[] = [];
	for (const section of sections) {
		for (const [index, block] of section.blocks.entries()) {
			for (const term of (block.kind === "paragraph" && block.defines) || []) {
				const { name, abbreviations } = splitAbbreviations(term);
				found.push({
					id: found.length + 1,
					term,
					key: keyOf(name.replace(/ \[ICAO.*\]$| \([a-z][^()]*\)$/, "")),
					abbreviations,
					section,
					anchor: block.anchor,
					firstBlock: index,
					lastBlock: lastBlockOf(section, index, block.anchor),
					reach: reachOf(section, index),
				});
			}
		}
	}
	return found;
}

/** Part 1 does not govern 49 CFR, and the glossary serves only the AIM and itself. */
export function governs(
	{ reach, section: home, anchor }: FoundDefinition,
	section: Section,
	at: string,
): boolean {
	if (reach === "aim") return section.kind !== "regulation";
	if (home.source !== section.source) return false;
	const samePart = partOf(home.id) === partOf(section.id);
	const [first = 0, last = 0] = subchapters[partOf(home.id) ?? ""] ?? [];
	const part = Number(partOf(section.id)?.split(" ")[2]);
	return {
		paragraph: home === section && at.startsWith(anchor.match(/^\(\w+\)/)?.[0] ?? ""),
		section: home === section,
		subpart: samePart && home.headings[0] === section.headings[0],
		part: samePart,
		subchapter: first <= part && part <= last,
		chapter: true,
	}[reach];
}
