import { type AnyNode, type Element, isTag, isText } from "domhandler";
import { textContent } from "domutils";
import { richText, sliceRich } from "@/domain/library/richText";
import type { Mark, RichText, TextStyle } from "@/domain/library/types";
import { describeElement, type Findings, hasClass } from "./markup";

type Style = TextStyle | "sup";

const tagStyles: Record<string, Style> = {
	i: "italic",
	em: "italic",
	b: "bold",
	strong: "bold",
	sub: "sub",
	sup: "sup",
	su: "sup",
};

/** The Government Publishing Office's typeface codes, in `<E T="52">`. */
const typefaces: Record<string, Style | "plain"> = {
	"01": "plain",
	"02": "bold",
	"03": "italic",
	"04": "plain",
	"05": "plain",
	"51": "sup",
	"52": "sub",
	"53": "sup",
	"54": "sub",
	"0361": "sup",
	"0362": "sub",
	"7334": "sub",
	"7501": "italic",
	"9145": "sub",
};

const PLAIN_TAGS = new Set(["a", "span", "font", "dfn", "u", "ftref", "e", "fr", "ac", "br"]);
const LINE_TAGS = new Set(["p", "div", "li", "ol", "ul", "aside"]);
const RAISED = { plain: "0123456789+-−()", raised: "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾" };
const LOWERED = "₀₁₂₃₄₅₆₇₈₉";

/** Both publishers also spell a fraction as a superscript over a subscript. */
export function withFractions(markup: string): string {
	return markup.replace(
		/<sup(?: [^>]*)?>\s*(\d+)\s*(?:<\/sup>\s*[⁄/]|[⁄/]<\/sup>)\s*(?:<sub(?: [^>]*)?>\s*(\d+)(\s*)<\/sub>|(\d+))/g,
		"<FR>$1/$2$4</FR>$3",
	);
}

/** What is raised must differ in its characters, or 10³ would read as 103 in a copy, a snippet or aloud. */
function raised(inner: string): string {
	if (/^[\d+\-−() ,]+$/.test(inner))
		return inner.replace(/[^ ,]/g, (sign) => RAISED.raised.charAt(RAISED.plain.indexOf(sign)));
	if (/^(st|nd|rd|th|TM|[^\p{L}\d]*)$/u.test(inner)) return inner;
	return /^(\(|[-−]?[\w.]+$)/.test(inner) ? `^${inner}` : `^(${inner})`;
}

export function isInline(node: AnyNode): boolean {
	if (!isTag(node)) return true;
	const name = node.name.toLowerCase();
	return PLAIN_TAGS.has(name) || name in tagStyles;
}

/** The text of inline markup. Paragraphs inside it, as in a table's cell, become lines. */
export function readInline(nodes: AnyNode[], { unknown }: Findings): RichText {
	let text = "";
	const marks: Mark[] = [];
	let exponent: Element | undefined;
	const add = (piece: string) => {
		const spaced = piece.replace(/\u00ad/g, "").replace(/[^\S\u00a0]+/g, " ");
		text += /\s/.test(text.at(-1) ?? " ") ? spaced.replace(/^ /, "") : spaced;
	};
	const endLine = () => {
		if (text !== "" && !text.endsWith("\n")) text = `${text.replace(/ $/, "")}\n`;
	};

	const addStyled = (element: Element, style: Style) => {
		const inner = textContent(element).trim();
		if (style === "sup") {
			// An exponent that changes typeface comes as several elements, and "0361" is an exponent's own.
			const goesOn = element.prev === exponent && element.attribs.T !== "0361";
			const written = goesOn ? inner : raised(inner);
			if (goesOn || written.startsWith("^")) exponent = element;
			add(textContent(element).replace(inner, () => written));
			return;
		}
		if (style === "sub" && /^\d+$/.test(inner) && /\d$/.test(text)) {
			add(textContent(element).replace(/\d/g, (digit) => LOWERED.charAt(Number(digit))));
			return;
		}
		const from = text.length;
		element.children.forEach(visit);
		if (text.length > from) marks.push({ kind: style, from, to: text.length });
		const next = element.next && isText(element.next) ? element.next.data : "";
		if (style === "bold" && /[.:]$/.test(inner) && /^[A-Z]/.test(next)) add(" ");
	};

	const visit = (node: AnyNode): void => {
		if (isText(node)) add(node.data);
		if (!isTag(node) || hasClass(node, "sr-only")) return;
		const name = node.name.toLowerCase();
		const style = name === "e" ? typefaces[node.attribs.T ?? ""] : tagStyles[name];
		if (name === "e" && !style) unknown.add(`<E T="${node.attribs.T}">`);
		if (style && style !== "plain") addStyled(node, style);
		else if (name === "br") endLine();
		else if (name === "img") add(` [${node.attribs.alt || "image"}] `);
		else if (name === "ac") text = `${text.trimEnd()}\u0304`;
		else if (name === "fr") {
			// 2½ must neither run together as 21/2 nor break across lines.
			text = text.replace(/(\d) ?$/, "$1\u00a0").replace(/— $/, "—");
			add(textContent(node));
		} else if (LINE_TAGS.has(name)) {
			endLine();
			if (name === "li") add("• ");
			node.children.forEach(visit);
			endLine();
		} else {
			if (!PLAIN_TAGS.has(name)) unknown.add(describeElement(node));
			node.children.forEach(visit);
		}
	};

	nodes.forEach(visit);
	return sliceRich(richText(text, marks), 0);
}

/** A heading that becomes an id or a title. */
export function readLabel(element: Element, findings: Findings): string {
	const label = readInline(element.children, findings).text.replace(/\s+/g, " ");
	findings.labels.push(label);
	return label;
}

/** Children in order, with each run of text and inline elements gathered into an array. */
export function groupInline(nodes: AnyNode[]): (Element | AnyNode[])[] {
	const groups: (Element | AnyNode[])[] = [];
	for (const node of nodes) {
		const last = groups.at(-1);
		if (isTag(node) && !isInline(node)) groups.push(node);
		else if (Array.isArray(last)) last.push(node);
		else groups.push([node]);
	}
	return groups;
}
