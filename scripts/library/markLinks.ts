import { partOf, type Target } from "@/domain/library/paths";
import { textsOf } from "@/domain/library/plainText";
import { foldPunctuation } from "@/domain/library/richText";
import type { Block, Section } from "@/domain/library/types";
import { indexGlossary, seenTerm } from "./glossaryIndex";

type Link = Target & { from: number; to: number };

type Scene = {
	text: string;
	section: Section;
	block: Block;
	has: (id: string, at?: string) => boolean;
	findEntry: (words: string) => Section | undefined;
};

const PATH = String.raw`(?: ?\((?:\d{1,2}|[ivx]{1,5}|[A-Za-z]|[a-z]{2})\))+`;
const NUMBER = String.raw`\d+\.\d+[a-z]?\b`;
const AND = "(?:,? (?:and/or|and|or|through|to) |, ?|-)";
const CITED = `${NUMBER}(?:${PATH})?`;
const SECTIONS = new RegExp(
	String.raw`(?:(\d+) CFR,? (?:(?:§§?|[Ss]ections?|[Pp]arts?) ?)?|(§§?) ?|\b[Ss]ections? )(${CITED}(?:${AND}(?:${CITED}|${PATH}))*)`,
	"g",
);
const PARAGRAPHS = new RegExp(
	String.raw`\b(?:[Ss]ub)?[Pp]aragraphs?(${PATH}(?:${AND}${PATH})*)(?:,? of (this section|this paragraph|§ ?${NUMBER}|\S))?`,
	"g",
);
const ITEM = new RegExp(`(${NUMBER})(${PATH})?|(${PATH})`, "g");
const PARTS = new RegExp(
	String.raw`(?:(\d+) CFR,? (?:[Pp]arts? )?|\b[Pp]arts? )(\d+\b(?!\.\d)(?:${AND}\d+\b(?!\.\d| CFR))*)`,
	"g",
);
const APPENDIX = /\b[Aa]ppendix ([A-Z])\b(?= (?:of|to) (?:this part|part (\d+)))/g;
const AIM_PARAGRAPHS = new RegExp(
	String.raw`\b(?:[Pp]ara(?:graph)?s?\.?|AIM,?) (\d+-\d+-\d+\w*(?:${AND}\d+-\d+-\d+\w*)*)`,
	"g",
);
const OTHER_TITLE = /^,? of (?:[Tt]itle|the|this (?:appendix|attachment|SFAR))\b/;

const titleOf = ({ source }: Section) => (source === "cfr-49" ? "49" : "14");

/** In "(a)(1) and (2)" the second item borrows as much of the first as gives a paragraph that exists. */
function completed(
	id: string,
	previous: string,
	path: string,
	has: Scene["has"],
): string | undefined {
	const levels = previous.match(/\(\w+\)/g) ?? [];
	const prefixes = levels.map((_, count) => levels.slice(0, count).join("")).reverse();
	return [...prefixes, ""].map((prefix) => prefix + path).find((at) => has(id, at));
}

export function listLinks(
	list: string,
	offset: number,
	title: string,
	firstId: string,
	has: Scene["has"],
): Link[] {
	let [id, previous] = [firstId, ""];
	return [...list.matchAll(ITEM)].flatMap(({ 0: item, 1: number, 2: own, 3: bare, index }) => {
		if (number) [id, previous] = [`${title} CFR ${number}`, ""];
		const path = (own ?? bare)?.replace(/ /g, "");
		const at = path && completed(id, previous, path, has);
		previous = at ?? "";
		const to = offset + index + item.length;
		return has(id) && (number || at) ? [{ id, at, from: to - item.trimStart().length, to }] : [];
	});
}

function sectionLinks({ text, section, has }: Scene): Link[] {
	return [...text.matchAll(SECTIONS)].flatMap(
		({ 0: whole, 1: title, 2: sign, 3: list = "", index }) => {
			const end = index + whole.length;
			// A bare "section 1.2" is more often a heading of some document than a rule.
			if (
				!title &&
				(OTHER_TITLE.test(text.slice(end)) || (!sign && Number.parseInt(list, 10) < 21))
			)
				return [];
			return listLinks(list, end - list.length, title ?? titleOf(section), "", has);
		},
	);
}

function paragraphLinks({ text, section, has }: Scene): Link[] {
	if (!/^\d+ CFR \d+\./.test(section.id)) return [];
	return [...text.matchAll(PARAGRAPHS)].flatMap(({ 0: whole, 1: list = "", 2: owner, index }) => {
		const number = owner?.match(/\d.*/)?.[0];
		if (owner && owner !== "this section" && !number) return [];
		if (!owner && /§|thereof|that section/.test(text)) return [];
		const id = number ? `${titleOf(section)} CFR ${number}` : section.id;
		return listLinks(list, index + whole.indexOf(list), titleOf(section), id, has);
	});
}

function eachInList(match: RegExpExecArray, item: RegExp, idOf: (found: string) => string): Link[] {
	const list = match.at(-1) ?? "";
	const offset = match.index + match[0].length - list.length;
	return [...list.matchAll(item)].map(({ 0: found, index }) => ({
		id: idOf(found),
		from: offset + index,
		to: offset + index + found.length,
	}));
}

function partLinks({ text, section }: Scene): Link[] {
	const parts = [...text.matchAll(PARTS)].flatMap((match) => {
		const after = text.slice(match.index + match[0].length);
		const stated = match[1] || /^ of this (sub)?chapter/.test(after);
		if (!stated && (OTHER_TITLE.test(after) || Number.parseInt(match[2] ?? "", 10) < 21)) return [];
		return eachInList(match, /\d+/g, (part) => `${match[1] ?? titleOf(section)} CFR ${part}`);
	});
	const appendices = [...text.matchAll(APPENDIX)].map(
		({ 0: whole, 1: letter, 2: part, index }) => ({
			id: `${part ? `${titleOf(section)} CFR ${part}` : partOf(section.id)} Appendix ${letter}`,
			from: index,
			to: index + whole.length,
		}),
	);
	return [...parts, ...appendices];
}

function aimLinks({ text, section }: Scene): Link[] {
	if (section.kind === "regulation") return [];
	return [...text.matchAll(AIM_PARAGRAPHS)].flatMap((match) => {
		// The controllers' orders number their paragraphs as the AIM does.
		const lead =
			text
				.slice(0, match.index + 4)
				.split(/\n|\bAIM\b/)
				.at(-1) ?? "";
		const after = text.slice(match.index + match[0].length);
		if (/\b(Order|JO|FAAO|AC) /.test(lead.slice(-120)) || /^[^.]{0,60} of FAA Order/.test(after))
			return [];
		return eachInList(match, /\d+-\d+-\d+/g, (number) => `AIM ${number}`);
	});
}

function glossaryLinks({ text, section, block, findEntry }: Scene): Link[] {
	const pattern =
		section.kind === "glossary" && seenTerm(block) ? /^See (.+)/g : /Glossary Term ?- ?([^.\n]+)/gi;
	return [...text.matchAll(pattern)].flatMap(({ 0: whole, 1: words = "", index }) => {
		const id = findEntry(words)?.id;
		return id ? [{ id, from: index + whole.length - words.length, to: index + whole.length }] : [];
	});
}

/** Turns each cross-reference whose target is in the library into a link. */
export function markLinks(sections: Section[]): void {
	const anchors = new Map(
		sections.map(({ id, blocks }) => [id, new Set(blocks.map(({ anchor }) => anchor))]),
	);
	const has = (id: string, at?: string) =>
		at ? (anchors.get(id)?.has(at) ?? false) : anchors.has(id);
	const findEntry = indexGlossary(sections);
	for (const section of sections) {
		for (const block of section.blocks.filter(({ box }) => box !== "editorial")) {
			for (const rich of textsOf(block)) {
				const scene = { text: foldPunctuation(rich.text), section, block, has, findEntry };
				const found = [sectionLinks, paragraphLinks, partLinks, aimLinks, glossaryLinks].flatMap(
					(find) => find(scene),
				);
				let end = 0;
				for (const link of found.sort((a, b) => a.from - b.from)) {
					if (link.from < end || !has(link.id) || (link.id === section.id && !link.at)) continue;
					rich.marks = [...(rich.marks ?? []), { kind: "link", ...link }];
					end = link.to;
				}
			}
		}
	}
}
