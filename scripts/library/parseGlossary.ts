import { type Element, isTag } from "domhandler";
import { parseDocument } from "htmlparser2";
import { foldPunctuation, sliceRich } from "@/domain/library/richText";
import type { Paragraph, RichText, Section } from "@/domain/library/types";
import { readInline, readLabel, withFractions } from "./inline";
import {
	describeElement,
	type Findings,
	findByClass,
	hasClass,
	type Parsed,
	required,
} from "./markup";

const ABBREVIATION = /\s*\(([^()\s]+|[A-Z-]{2,5} (?:[A-Z]{3}|In|Out))\)/g;

/** "AREA NAVIGATION (RNAV)" is AREA NAVIGATION, with RNAV. The (TIME) of "EXPECT … AT (TIME)" is no abbreviation. */
export function splitAbbreviations(term: string): { name: string; abbreviations: string[] } {
	const abbreviations: string[] = [];
	const rest = term.replace(ABBREVIATION, "").toUpperCase();
	const name = term.replace(ABBREVIATION, (whole, inner: string) => {
		const capitals = inner.match(/[A-Z]/g) ?? [];
		const foreign = capitals.filter((letter) => !rest.includes(letter)).length;
		const blank = /^(TIME|FIX|ALTITUDE|DIRECTION|AIRCRAFT|DEGREES)$/.test(inner);
		if (blank || capitals.length < 2 || capitals.length > 8 || foreign > 1) return whole;
		abbreviations.push(inner);
		return "";
	});
	return { name: name.trim(), abbreviations };
}

/** The term runs to the first dash that a space or the end follows, wherever the `dfn` closes. */
function splitEntry(entry: Element, findings: Findings): { term: string; body: RichText } {
	const rich = readInline(entry.children, findings);
	const folded = foldPunctuation(rich.text);
	const marked = findByClass(entry.children, "term-name");
	const least = marked ? readInline([marked], findings).text.replace(/\W+$/, "").length : 0;
	const dash = /[-—](?=\s|$|[A-Z][a-z ]|“)/g;
	dash.lastIndex = least;
	const found = dash.exec(folded)?.index;
	const sure =
		found !== undefined &&
		!(marked && /[a-z]{2} [a-z]+ /.test(folded.slice(least, found).replace(/\(.*?\)/g, "")));
	const end = sure ? found : least || (folded.match(/^[^a-z]+(?= [A-Z][a-z ]|$)/)?.[0].length ?? 0);
	if (end === 0) throw new Error(`no term can be told from its text in "${folded.slice(0, 60)}"`);
	return { term: folded.slice(0, end).trim(), body: sliceRich(rich, sure ? end + 1 : end) };
}

function readFollower(element: Element, findings: Findings): Paragraph[] {
	const place = { kind: "paragraph", anchor: "", depth: 0 } as const;
	// The publisher's lists split and restart, so a letter here could differ from the printed one.
	if (element.name === "ol") {
		const items = element.children.filter(isTag);
		return items.map((item) => ({ ...place, ...readInline(item.children, findings), marker: "•" }));
	}
	const rich = readInline(element.children, findings);
	if (rich.text === "") return [];
	if (hasClass(element, "glossary-cross-reference") || /^\((See|Refer to) .*\)$/.test(rich.text)) {
		const text = rich.text
			.replace(/📖|↗/gu, "")
			.replace(/^\((.*?)\.?\)$/, "$1")
			.trim();
		return [{ ...place, text, box: "reference" }];
	}
	if (hasClass(element, "glossary-note") || hasClass(element, "CLASS_4"))
		return [{ ...place, ...rich, box: "note" }];
	if (element.name !== "p") findings.unknown.add(describeElement(element));
	return [{ ...place, ...rich, depth: hasClass(element, "CLASS_22") ? 1 : 0 }];
}

/** One letter's page. The letter comes first; a term that is defined twice is one section. */
export function parseGlossary(html: string): Parsed {
	const content = required(
		findByClass(parseDocument(withFractions(html)).children, "pcg-content"),
		"article.pcg-content",
	);
	const findings: Findings = { labels: [], unknown: new Set() };
	const heading = required(findByClass(content.children, "CLASS_12"), "letter heading");
	const letter = readLabel(heading, findings);
	const shared = { kind: "glossary" as const, source: "pcg" as const, headings: [] };
	const parent = `PCG-${letter}`;
	let section: Section = {
		...shared,
		id: parent,
		title: letter,
		parent: "PCG",
		container: true,
		blocks: [],
	};
	const sections = new Map([[parent, section]]);

	for (const element of content.children.filter(isTag)) {
		if (element === heading) continue;
		if (!hasClass(element, "glossary-term-entry") && !hasClass(element, "CLASS_21")) {
			section.blocks.push(...readFollower(element, findings));
			continue;
		}
		const { term, body } = splitEntry(element, findings);
		findings.labels.push(term);
		const short = `PCG ${splitAbbreviations(term).name.replace(/ \([a-z][^()]*\)$/, "")}`;
		const id = (sections.get(short)?.title ?? term) === term ? short : `PCG ${term}`;
		section = sections.get(id) ?? {
			...shared,
			id,
			title: term,
			parent,
			container: false,
			blocks: [],
		};
		sections.set(id, section);
		section.blocks.push({ kind: "paragraph", anchor: "", depth: 0, ...body, defines: [term] });
	}
	if (sections.size === 1) throw new Error("it has no p.glossary-term-entry");
	return { ...findings, sections: [...sections.values()], content };
}
