import { type Element, isTag } from "domhandler";
import { findOne } from "domutils";
import { parseDocument } from "htmlparser2";
import type { Section } from "@/domain/library/types";
import { readCfrBlocks } from "./cfrBlocks";
import { readLabel, withFractions } from "./inline";
import { type Findings, type Parsed, required } from "./markup";

const SMALL_WORDS = /^(a|an|and|by|for|from|in|of|on|or|the|to|with)$/;
const ACRONYMS = /^(faa|ifr|vfr|dc|uas|sfar|u\.s\.|[b-e][,;]?)$/;

function titleCase(capitals: string): string {
	return capitals.toLowerCase().replace(/[^\s—/-]+/g, (word, at) => {
		if (ACRONYMS.test(word) || word === "a,") return word.toUpperCase();
		if (at > 0 && SMALL_WORDS.test(word)) return word;
		return word.replace(/[a-z]/, (letter) => letter.toUpperCase());
	});
}

/** "Appendix B to Part 141" is "Appendix B"; "Special Federal Aviation Regulation No. 73" is "SFAR 73". */
function appendixName(number: string): string {
	return number
		.replace(/^Special Federal Aviation Regulation (No\. )?/, "SFAR ")
		.replace(/ (to|of) Part \d+$/, "")
		.replace(/ ?- ?/g, "-");
}

function headOf(division: Element, findings: Findings): string {
	const head = division.children.filter(isTag).find(({ name }) => name === "HEAD");
	return readLabel(required(head, `HEAD in ${division.name} ${division.attribs.N}`), findings);
}

const isDivision = (element: Element) => /^DIV[6-9]$/.test(element.name);

/** One part, as the eCFR's API returns it. The part itself comes first. */
export function parseCfr(xml: string, title: "14" | "49"): Parsed {
	if (!/<\/DIV5>\s*$/.test(xml)) throw new Error("it does not end with </DIV5>");
	const { children } = parseDocument(withFractions(xml), { xmlMode: true });
	const content = required(
		findOne(({ name }) => name === "DIV5", children),
		"DIV5",
	);
	const findings: Findings = { labels: [], unknown: new Set() };
	const shared = { kind: "regulation", source: `cfr-${title}` } as const;
	const part: Section = {
		...shared,
		id: `${title} CFR ${required(content.attribs.N, "part number")}`,
		title: titleCase(headOf(content, findings).replace(/^PARTS? [\d-]+\s*—?/i, "")),
		parent: `${title} CFR`,
		headings: [],
		container: true,
		blocks: [],
	};
	const sections = [part];

	const ownNodes = (division: Element) =>
		division.children.filter((node) => !isTag(node) || (node.name !== "HEAD" && !isDivision(node)));

	const readSection = (division: Element, headings: string[]) => {
		const appendix = division.name === "DIV9";
		const number = required(division.attribs.N, `number on a ${division.name}`);
		const head = headOf(division, findings);
		const name = appendix
			? head.replace(/^[^—]*—\s*/, "")
			: head.replace(/^§*\s*[\d.]+[a-z]?(\s*[-–]\s*[\d.]+[a-z]?)?\s*/, "");
		const setting = { appendix, definitions: /definition|abbreviations|\bterms\b/i.test(name) };
		sections.push({
			...shared,
			id: appendix
				? `${part.id} ${appendixName(number)}`
				: `${title} CFR ${number.replace(/[§\s]/g, "")}`,
			title: name.replace(/(?<!\b[A-Z]|etc)\.$/, ""),
			parent: part.id,
			headings: appendix && !/Subpart/.test(number) ? [] : headings,
			container: false,
			blocks: readCfrBlocks(ownNodes(division), setting, findings),
		});
	};

	const readGroup = (group: Element, headings: string[]) => {
		const notes = readCfrBlocks(ownNodes(group), { appendix: false, definitions: false }, findings);
		const heading = headings.at(-1);
		if (heading && notes.length > 0)
			part.blocks.push({ kind: "heading", text: heading, anchor: "", depth: 0, box: "editorial" });
		part.blocks.push(...notes);
		for (const division of group.children.filter(isTag).filter(isDivision)) {
			if (division.name === "DIV8" || division.name === "DIV9") readSection(division, headings);
			else readGroup(division, [...headings, headOf(division, findings)]);
		}
	};

	readGroup(content, []);
	return { ...findings, sections, content };
}
