import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import type { Endorsement } from "@/domain/endorsements/types";
import type { Target } from "@/domain/library/paths";
import type { PdfLine } from "@/scripts/acs/pdfLines";
import { listLinks } from "@/scripts/library/markLinks";

/** Running heads lie above the first, and page numbers below the second, in points. */
const TOP = 725;
const FOOT = 60;

const RUNNING_HEAD = /^(\d+\/\d+\/\d\d) (AC 61-65[A-Z]+)\b/;
const NUMBERED = /^A\.(\d+) ([A-Z].*)/;
/** Capitals alone do not make a heading: the WINGS endorsement ends in a line of them. */
const GROUP = /^[^a-z[._§]*[A-Z]{4}[^a-z[._§]*$/;
const HEADING = /^(.*?): ((?:14 CFR|Title 49|SFAR|FAA-S-).*?)\.(?: (.*))?$/;
const PARAGRAPH_PATH = /^\([a-z]\)(\(\d+\)(\([ivx]+\))?)?$/;

const openings = [
	["text", /^(I certify|I have reviewed|The \[|The applicant named)/],
	["signature", /^(\/s\/|Signature of)/],
	["note", /^Note:/],
] as const;

type Part = "heading" | (typeof openings)[number][0];
type Gathered = { id: string; group: string; page: string } & Record<Part, string[]>;

function rulesOf(citation: string): Target[] {
	const sfar = citation.match(/^SFAR \d+/);
	if (sfar) return [{ id: `14 CFR 61 ${sfar[0]}` }];
	const title = citation.match(/(\d+) CFR/)?.[1];
	if (!title) return [];
	return listLinks(citation, 0, title, "", (_, at) => !at || PARAGRAPH_PATH.test(at)).map(
		({ id, at }) => (at ? { id, at } : { id }),
	);
}

function gather(lines: PdfLine[]): Gathered[] {
	const found: Gathered[] = [];
	let groupLines: string[] = [];
	let part: Part = "heading";
	for (const { y, text } of lines) {
		const last = found.at(-1);
		const [, number, heading = ""] = text.match(NUMBERED) ?? [];
		if (y > TOP) continue;
		if (y < FOOT) for (const entry of found) entry.page ||= text;
		else if (Number(number) === found.length + 1) {
			const group = groupLines.join(" ") || (last?.group ?? "");
			const parts = { heading: [heading], text: [], signature: [], note: [] };
			found.push({ id: `A.${number}`, group, page: "", ...parts });
			groupLines = [];
			part = "heading";
		} else if (GROUP.test(text)) groupLines.push(text);
		else if (last) {
			if (groupLines.length > 0) throw new Error(`${last.id} is broken by "${groupLines[0]}"`);
			part = openings.find(([, opening]) => opening.test(text))?.[0] ?? part;
			last[part].push(text);
		}
	}
	return found;
}

/** Appendix A. Throws unless every endorsement of its table of contents is read whole. */
export function parseEndorsements(lines: PdfLine[]): Endorsement[] {
	const [, date, revision] = lines.flatMap(({ text }) => text.match(RUNNING_HEAD) ?? []);
	const start = lines.findIndex(({ text }) => text.startsWith("APPENDIX A."));
	if (!date || !revision || start < 0) throw new Error("it has no appendix of endorsements");
	const revisedOn = format(parse(date, "M/d/yy", new Date(2050, 0)), "yyyy-MM-dd");
	const end = lines.findIndex(({ text }, at) => at > start && text.startsWith("APPENDIX B."));
	const appendix = lines.slice(start, end < 0 ? undefined : end);
	const numbers = appendix.map(({ text }) => Number(text.match(NUMBERED)?.[1] ?? 0));
	const found = gather(appendix.slice(numbers.lastIndexOf(1) - 1));
	const listed = Math.max(1, ...numbers);
	if (found.length !== listed) throw new Error(`A.${found.length + 1} is missing`);

	return found.map(({ id, group, page, ...parts }) => {
		const [, title, citation, guidance = ""] = parts.heading.join(" ").match(HEADING) ?? [];
		const text = parts.text.join(" ");
		if (!title || !citation) throw new Error(`the heading of ${id} cannot be read`);
		if (!/^(?:[^[\]]|\[[^[\]]*\])+$/.test(text))
			throw new Error(`the wording of ${id} cannot be read`);
		return {
			id,
			revision,
			revisedOn,
			page,
			group,
			title,
			citation,
			rules: rulesOf(citation),
			guidance,
			note: parts.note.join(" "),
			text,
			signature: parts.signature.join(" "),
		};
	});
}
