import { formatQuantity } from "@/domain/fleet/quantity";
import type { Airplane, Quantity } from "@/domain/fleet/types";
import { chooseTemplate, type Wording } from "./branching";

export const MISSING_VALUE = "—";

/** `{Vy}`, or `{Vy+10}` for a value measured from a figure. */
const PLACEHOLDER = /\{(\w+)([+-]\d+(?:\.\d+)?)?\}/g;

export type FilledValue = {
	key: string;
	text: string;
	offset: number;
	quantity?: Quantity;
	missing: boolean;
};

type Segment = string | FilledValue;
export type RenderedText = { text: string; segments: Segment[] };

export function placeholdersIn(template: string): { key: string; offset: number }[] {
	return Array.from(template.matchAll(PLACEHOLDER), ([, key = "", offset]) => ({
		key,
		offset: Number(offset ?? 0),
	}));
}

export function hasStrayBrace(template: string): boolean {
	return /[{}]/.test(template.replace(PLACEHOLDER, ""));
}

export function fillValue(key: string, airplane: Airplane, offset = 0): FilledValue {
	const figure = airplane.figures[key];
	if (!figure) return { key, offset, text: MISSING_VALUE, missing: true };
	if (!figure.quantity || offset === 0) {
		return { key, offset, text: figure.text, quantity: figure.quantity, missing: false };
	}
	const { low, high, unit } = figure.quantity;
	const quantity = { low: low + offset, high: high + offset, unit };
	return { key, offset, text: formatQuantity(quantity), quantity, missing: false };
}

export function renderTemplate(template: string, airplane: Airplane): RenderedText {
	const segments: Segment[] = [];
	let from = 0;
	for (const match of template.matchAll(PLACEHOLDER)) {
		if (match.index > from) segments.push(template.slice(from, match.index));
		segments.push(fillValue(match[1] ?? "", airplane, Number(match[2] ?? 0)));
		from = match.index + match[0].length;
	}
	if (from < template.length) segments.push(template.slice(from));
	const text = segments.map((part) => (typeof part === "string" ? part : part.text)).join("");
	return { text, segments };
}

export function renderWording(wording: Wording, airplane: Airplane): RenderedText | undefined {
	const template = chooseTemplate(wording, airplane);
	return template === undefined ? undefined : renderTemplate(template, airplane);
}

export function renderLines(lines: Wording[], airplane: Airplane): RenderedText[] {
	return lines.flatMap((line) => renderWording(line, airplane) ?? []);
}

export function valuesIn({ segments }: RenderedText): FilledValue[] {
	return segments.filter((segment) => typeof segment !== "string");
}
