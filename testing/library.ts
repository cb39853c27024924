import { parseCfr } from "@/scripts/library/parseCfr";

/** An invented part in the eCFR's markup. Each section is `[number, title, body]`. */
export function cfrPart(part, sections, title = "14") {
	const divisions = sections.map(
		([number, name, body]) => `<DIV8 N="${number}"><HEAD>§ ${number} ${name}.</HEAD>${body}</DIV8>`,
	);
	return parseCfr(
		`<DIV5 N="${part}"><HEAD>PART ${part}—KITES</HEAD>${divisions.join("")}</DIV5>`,
		title,
	);
}

export const paragraphs = (...texts) => texts.map((text) => `<P>${text}</P>`).join("");

export const anchorsOf = ({ blocks }) =>
	blocks.filter(({ marker }) => marker).map(({ anchor }) => anchor);

/** Each mark of one kind in a section, with the text that it covers. */
export function marksOf({ blocks }, kind) {
	return blocks.flatMap(({ text, marks = [] }) =>
		marks
			.filter((mark) => mark.kind === kind)
			.sort((a, b) => a.from - b.from)
			.map((mark) => ({ ...mark, text: text.slice(mark.from, mark.to) })),
	);
}
