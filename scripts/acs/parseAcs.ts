import type { AcsBook, AcsLine, AcsTask } from "@/domain/acs/types";
import { required } from "@/scripts/library/markup";
import type { PdfLine } from "./pdfLines";

const BODY = { top: 755, foot: 35 };
const HEADING_SIZE = 10.5;
const AREA = /^Area of Operation ([IVX]+)\. ?(.*)/;
const TASK = /^Task ([A-Z])\. ?(.*)/;
const LABEL = /^(References|Objective|Note|Knowledge|Management|Skills): ?(.*)/;
const ELEMENT = /^([A-Z]{2}\.[IVX]+\.[A-Z]\.[KRS]) ?(\d+[a-z]?) (.*)/;

function joinLines(before: string, after: string): string {
	return /\S[-/]$/.test(before) ? before + after : `${before} ${after}`.trim();
}

/** The areas of operation, without page headers, and with each wrapped heading or paragraph on one line. */
function paragraphsOf(lines: PdfLine[]): { heading: boolean; text: string }[] {
	const body = lines.filter(({ y }) => y < BODY.top && y > BODY.foot);
	const find = (pattern: RegExp) =>
		body.findLastIndex(({ size, text }) => size > HEADING_SIZE && pattern.test(text));
	const [first, end] = [find(/^Area of Operation I\./), find(/^Appendix 1:/)];
	if (first < 0 || end < first) throw new Error("its areas of operation were not found");
	const paragraphs: { heading: boolean; text: string }[] = [];
	// "Risk" is the first half of the label "Risk Management:".
	for (const { size, text } of body.slice(first, end).filter((line) => line.text !== "Risk")) {
		const heading = size > HEADING_SIZE;
		const opens = (heading ? [AREA, TASK] : [LABEL, ELEMENT]).some((start) => start.test(text));
		const last = paragraphs.at(-1);
		if (opens) paragraphs.push({ heading, text });
		else if (last?.heading === heading) last.text = joinLines(last.text, text);
		else throw new Error(`"${text}" belongs to nothing`);
	}
	return paragraphs;
}

function lineOf(paragraph: string): AcsLine {
	const element = ELEMENT.exec(paragraph);
	if (element)
		return { kind: "element", code: `${element[1]}${element[2]}`, text: element[3] ?? "" };
	const [, label, text = ""] = LABEL.exec(paragraph) ?? [];
	return { kind: label === "Management" ? "Risk Management" : (label as AcsLine["kind"]), text };
}

export function parseAcs(lines: PdfLine[], book: AcsBook): AcsTask[] {
	const footer = lines.find(({ y, text }) => y < BODY.foot && text.includes("FAA-S-ACS"));
	const document = required(footer?.text.match(/FAA-S-ACS-\d+[A-Z]?/)?.[0], "document number");
	const tasks: AcsTask[] = [];
	let area: AcsTask["area"] = { number: "", title: "", notes: [] };
	for (const { heading, text } of paragraphsOf(lines)) {
		const task = tasks.at(-1);
		if (heading) {
			const [, mark = "", title = ""] = AREA.exec(text) ?? TASK.exec(text) ?? [];
			if (AREA.test(text)) area = { number: mark, title, notes: [] };
			else tasks.push({ code: `${area.number}.${mark}`, book, document, area, title, lines: [] });
		} else if (task?.area === area) task.lines.push(lineOf(text));
		else area.notes.push(lineOf(text).text);
	}
	// Only its elements give a task's prefix: the CFI standard uses both FI and AI.
	return tasks.map((task) => {
		const codes = task.lines.flatMap((line) => line.code ?? []);
		const code = `${required(codes[0], `elements in task ${task.code}`).slice(0, 2)}.${task.code}`;
		const stray = codes.find((one) => !one.startsWith(`${code}.`));
		if (stray) throw new Error(`${stray} stands in task ${code}`);
		return { ...task, code };
	});
}
