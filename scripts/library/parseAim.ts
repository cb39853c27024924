import { type AnyNode, type Element, isTag } from "domhandler";
import { textContent } from "domutils";
import { parseDocument } from "htmlparser2";
import { foldPunctuation } from "@/domain/library/richText";
import type { Block, BoxKind, Section } from "@/domain/library/types";
import { groupInline, readInline, readLabel, withFractions } from "./inline";
import {
	describeElement,
	type Findings,
	findByClass,
	hasClass,
	type Parsed,
	required,
} from "./markup";
import { readCaption, readTable } from "./readTable";

type Place = { anchor: string; depth: number; box?: BoxKind };

const LEVELS = ["one", "two", "three", "four", "five", "six"];
const BOXES = ["note", "example", "reference", "phraseology"] as const;

/** The AIM prints its levels as a., 1., (a), (1), [a], [1]; the markup holds no markers. */
function designator(level: number, index: number): { label: string; marker: string } {
	const letters = String.fromCharCode(97 + (index % 26)).repeat(Math.floor(index / 26) + 1);
	const label = level % 2 === 0 ? letters : String(index + 1);
	return { label, marker: level < 2 ? `${label}.` : level < 4 ? `(${label})` : `[${label}]` };
}

function readList(list: Element, place: Place, findings: Findings): Block[] {
	const level = LEVELS.findIndex((name) => hasClass(list, `level-${name}`));
	if (level < 0 && list.name === "ol") findings.unknown.add(describeElement(list));
	const first = Number(list.attribs.start ?? 1) - 1;
	return list.children.filter(isTag).flatMap((item, index): Block[] => {
		const { label, marker } =
			level < 0 ? { label: "", marker: "•" } : designator(level, first + index);
		const inner =
			place.box || level < 0
				? place
				: { anchor: `${place.anchor}(${label})`, depth: place.anchor === "" ? 0 : place.depth + 1 };
		const [opening, ...rest] = readBlocks(item.children, inner, findings);
		if (opening?.kind === "paragraph" && !opening.marker && opening.box === inner.box)
			return [{ ...opening, marker }, ...rest];
		return [
			{ kind: "paragraph", text: "", marker, ...inner },
			...(opening ? [opening] : []),
			...rest,
		];
	});
}

function readElement(element: Element, place: Place, findings: Findings): Block[] {
	const { name, children } = element;
	if (name === "ol" || name === "ul") return readList(element, place, findings);
	if (name === "img") return [{ kind: "figure", text: "", ...place }];
	if (name === "figure") {
		const parts = children.filter(isTag);
		const caption = readCaption(
			parts.find((part) => part.name === "figcaption"),
			findings,
		);
		const others = parts.filter((part) => part.name !== "figcaption" && part.name !== "img");
		const extra = readBlocks(others, place, findings).filter(({ kind }) => kind !== "figure");
		return [{ kind: "figure", ...caption, ...place }, ...extra];
	}
	if (name === "table") return [{ kind: "table", ...readTable(element, findings), ...place }];
	if (hasClass(element, "block-title"))
		return [{ kind: "heading", ...readInline(children, findings), ...place }];
	const box = BOXES.find((kind) => hasClass(element, `${kind}-box`));
	if (box) {
		const caution = /^\s*(CAUTION|WARNING)/.test(textContent(element));
		return readBlocks(children, { ...place, box: caution ? "caution" : box }, findings);
	}
	if (name !== "p" && name !== "div") findings.unknown.add(describeElement(element));
	return readBlocks(children, place, findings);
}

function readBlocks(nodes: AnyNode[], place: Place, findings: Findings): Block[] {
	return groupInline(nodes).flatMap((group): Block[] => {
		if (!Array.isArray(group)) return readElement(group, place, findings);
		const rich = readInline(group, findings);
		// A caution without a box of its own must not pass for part of an example.
		const box = rich.text.startsWith("CAUTION-") ? "caution" : place.box;
		return rich.text === "" ? [] : [{ kind: "paragraph", ...rich, ...place, box }];
	});
}

/** One page: "chap4_section_1.html" gives its chapter, its section and their paragraphs; "appendix_3.html" one appendix. */
export function parseAim(html: string, fileName: string): Parsed {
	const { children } = parseDocument(withFractions(html));
	const content = required(findByClass(children, "conbody"), "div.conbody");
	const findings: Findings = { labels: [], unknown: new Set() };
	const shared = { kind: "aim" as const, source: "aim" as const, headings: [] };
	const read = (nodes: AnyNode[]) => readBlocks(nodes, { anchor: "", depth: 0 }, findings);
	const titleOf = (name: string) =>
		readLabel(required(findByClass(children, name), name), findings).replace(/^\w+ \d+\. /, "");
	const [first, second] = fileName.match(/\d+/g) ?? [];

	if (second === undefined) {
		const appendix = { id: `AIM Appendix ${first}`, title: titleOf("topictitle1"), parent: "AIM" };
		const sections = [{ ...shared, ...appendix, container: false, blocks: read(content.children) }];
		return { ...findings, sections, content };
	}

	const group = { ...shared, container: true, blocks: [] };
	const chapter: Section = {
		...group,
		id: `AIM ${first}`,
		title: titleOf("chapter-title"),
		parent: "AIM",
	};
	const id = `AIM ${first}-${second}`;
	const runs: { heading?: Element; nodes: AnyNode[] }[] = [{ nodes: [] }];
	for (const node of content.children) {
		if (isTag(node) && hasClass(node, "paragraph-title")) runs.push({ heading: node, nodes: [] });
		else runs.at(-1)?.nodes.push(node);
	}
	if (runs.length === 1) throw new Error("it has no h4.paragraph-title");
	const sections = runs.map(({ heading, nodes }): Section => {
		const blocks = read(nodes);
		if (!heading)
			return { ...group, id, title: titleOf("section-title"), parent: chapter.id, blocks };
		const label = readLabel(heading, findings);
		const [prefix, number] = required(
			foldPunctuation(label).match(/^(\d+-\d+-\d+)\.?\s*/),
			`number in the heading "${label}"`,
		);
		const title = label.slice(prefix.length);
		return { ...shared, id: `AIM ${number}`, title, parent: id, container: false, blocks };
	});
	return { ...findings, sections: [chapter, ...sections], content };
}
