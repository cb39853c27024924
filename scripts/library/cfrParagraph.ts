import { sliceRich } from "@/domain/library/richText";
import type { RichText } from "@/domain/library/types";
import type { Opening } from "./outline";

export type Piece = RichText & { marker?: string; defines?: string[]; opening?: Opening };

export type Setting = { appendix: boolean; definitions: boolean };

const LABEL = String.raw`\d{1,3}|[ivxl]{1,7}|[IVX]{1,5}|([a-zA-Z])\2{0,2}`;
const BRACKETED = new RegExp(String.raw`^\( ?(${LABEL}) ?\)(?:[-–]\(\w+\))?`);
const DOTTED = new RegExp(String.raw`^(${LABEL})\.(?= )`);
const NUMBERED_HEADING = /^(?:(?:Section|Sec\.) ?[A-Z]?\d+(?:\.\d+)*|§? ?[A-Z]\d+(?:\.\d+)+)/i;
const DEFINING = /^,?(?: ?[^.;:]{0,90}?,)? ?(?:means?|has the (?:same )?meaning|refers to)\b/;

const DEFINED_WITHIN =
	/this (?:section|paragraph(?: \(\w\))?|subpart|part), (?:the (?:term|phrase|word) |an? )?“?([\w -]{3,45}?)”? means\b/;

const QUOTED_TERM = /“([\w -]{3,45}),?”,? as used in this [^.]{0,30}? means\b/;

function isItalic({ marks = [] }: RichText, at: number): boolean {
	return marks.some(({ kind, from, to }) => kind === "italic" && from <= at && at < to);
}

/** Where the italic words that open the text end, with any subscript, fraction or abbreviation among them. */
function leadInEnd({ text, marks = [] }: RichText): number {
	let end = 0;
	for (const { kind, from, to } of [...marks].sort((a, b) => a.from - b.from)) {
		const gap = text.slice(end, Math.max(end, from));
		const joined =
			end === 0 ? kind === "italic" && from === 0 : /^( ?\(|\/| |\s?\d\/\d-?|,? or )?$/.test(gap);
		if (!joined || (gap.includes("(") && BRACKETED.test(text.slice(from - 1)))) break;
		end = Math.max(end, to);
	}
	return /\([^)]*$/.test(text.slice(0, end)) && text[end] === ")" ? end + 1 : end;
}

function definedTerm(rich: RichText, inDefinitions: boolean): string | undefined {
	const end = leadInEnd(rich);
	if (end === 0) return undefined;
	const rest = rich.text.slice(end);
	if (/\.\s*$/.test(rich.text.slice(0, end)) && !inDefinitions) return undefined;
	const unmarked = rest.match(/^(?: ?[a-z]+| ?\([A-Z][\w-]+\))(?= means\b)/)?.[0] ?? "";
	if (!inDefinitions && !DEFINING.test(rest.slice(unmarked.length))) return undefined;
	const term = (rich.text.slice(0, end) + unmarked).replace(/( means)?[\s,.:—]*$/, "");
	return /^(note|example|definitions?|as|for)\b/i.test(term) || term === "" ? undefined : term;
}

/** "For the purposes of this section, aerobatic flight means…" */
function termWithin(rich: RichText): { defines?: string[] } {
	const italic = rich.marks?.find(
		({ kind, to }) => kind === "italic" && /^,? means\b/.test(rich.text.slice(to)),
	);
	const term = italic
		? rich.text.slice(italic.from, italic.to)
		: (rich.text.match(DEFINED_WITHIN) ?? rich.text.match(QUOTED_TERM))?.[1];
	return term ? { defines: [term.replace(/[\s,]+$/, "")] } : {};
}

export function headingOpening(text: string): Opening {
	const label = text.match(NUMBERED_HEADING)?.[0] ?? text.split(" ").slice(0, 6).join(" ");
	return { kind: "heading", label };
}

/** One `P` may open several levels: "(a) General experience. (1) Except…" gives a piece for each. */
export function splitParagraph(rich: RichText, setting: Setting, nested = false): Piece[] {
	const dotted = setting.appendix && !nested ? rich.text.match(DOTTED) : null;
	const [marker, label] = dotted ?? rich.text.match(BRACKETED) ?? [];
	if (!marker || !label) {
		const numbered = setting.appendix && NUMBERED_HEADING.test(rich.text);
		const term = numbered ? undefined : definedTerm(rich, setting.definitions);
		const opening = term ? { kind: "term" as const, label: term } : undefined;
		if (numbered) return withInner({ ...rich, opening: headingOpening(rich.text) }, setting);
		return term
			? withInner({ ...rich, defines: [term], opening }, setting)
			: [{ ...rich, ...termWithin(rich) }];
	}
	const body = sliceRich(rich, marker.length);
	const italic = isItalic(rich, marker.indexOf(label));
	const term = definedTerm(body, false);
	const opening: Opening = { kind: "designator", label, italic, dotted: dotted !== null, nested };
	return withInner(
		{ ...body, marker, opening, ...(term ? { defines: [term] } : termWithin(body)) },
		setting,
	);
}

/** Where a first subparagraph begins within its parent's element, unless its siblings run on in the same sentence. */
function innerStart(piece: Piece): number | undefined {
	const { text } = piece;
	const lead = BRACKETED.test(text) ? 0 : leadInEnd(piece);
	const joint = lead > 0 ? text.slice(lead).match(/^(?: ?means)?[\s.:—-]*/)?.[0] : "";
	const afterLead = lead + (joint?.length ?? 0);
	if (/^\( ?[a1iAI] ?\)/.test(text.slice(afterLead))) return afterLead;
	const plain = text.match(/^.*?[.—:] ?(?=\([1i]\) [A-Z])/)?.[0].length;
	return piece.opening && plain && !/ \((2|ii)\) /.test(text.slice(plain)) ? plain : undefined;
}

function withInner(piece: Piece, setting: Setting): Piece[] {
	const start = innerStart(piece);
	if (start === undefined) return [piece];
	const { text: _text, marks: _marks, ...head } = piece;
	const inner = splitParagraph(sliceRich(piece, start), setting, true);
	return [{ ...head, ...sliceRich(piece, 0, start) }, ...inner];
}
