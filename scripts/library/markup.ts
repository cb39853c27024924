import { type AnyNode, type Element, isTag } from "domhandler";
import { findOne } from "domutils";
import type { Section } from "@/domain/library/types";

/** What a parser makes of one file. */
export type Parsed = {
	sections: Section[];
	/** The publisher's headings, which became ids and titles. */
	labels: string[];
	/** Elements that the parser has no rule for. Their text is kept. */
	unknown: Set<string>;
	/** The markup that holds the file's text, to compare the sections with. */
	content: Element;
};

export type Findings = Pick<Parsed, "labels" | "unknown">;

export function hasClass(node: AnyNode, name: string): boolean {
	return isTag(node) && (node.attribs.class ?? "").split(" ").includes(name);
}

export function findByClass(nodes: AnyNode[], name: string): Element | undefined {
	return findOne((element) => hasClass(element, name), nodes) ?? undefined;
}

export function describeElement({ name, attribs }: Element): string {
	return attribs.class ? `<${name} class="${attribs.class}">` : `<${name}>`;
}

export function required<Value>(value: Value | undefined | null, what: string): Value {
	if (value === undefined || value === null) throw new Error(`it has no ${what}`);
	return value;
}
