import type { AnyNode, Element } from "domhandler";
import type { Block, BoxKind, Figure, Heading, Table } from "@/domain/library/types";
import { headingOpening, type Piece, type Setting, splitParagraph } from "./cfrParagraph";
import { groupInline, readInline } from "./inline";
import { describeElement, type Findings } from "./markup";
import { anchorOf, type Opening, outline } from "./outline";
import { joinContinuedRows, readTable } from "./readTable";

type Unplaced<Kind> = Omit<Kind, "anchor" | "depth">;
type Content =
	(Piece & { kind: "paragraph" }) | Unplaced<Heading> | Unplaced<Figure> | Unplaced<Table>;

/** `flush` text follows a list and belongs to the paragraph that opened the list. */
type Draft = Content & { box?: BoxKind; opening?: Opening; flush?: boolean };

type Within = { box?: BoxKind; quoted?: boolean };

const PARAGRAPHS = /^(P|P2|PSPACE|FP|FP-\d|FP\d-\d|FP-DASH|TCAP|BCAP)$/;
const HEADINGS = /^(HED|HD\d)$/;
const boxes: Record<string, BoxKind> = {
	NOTE: "note",
	EXAMPLE: "example",
	FTNT: "footnote",
	XREF: "editorial",
	CITA: "editorial",
	EDNOTE: "editorial",
	EFFDNOT: "editorial",
	APPRO: "editorial",
	SECAUTH: "editorial",
	AUTH: "editorial",
	SOURCE: "editorial",
};

function readDrafts(nodes: AnyNode[], setting: Setting, findings: Findings): Draft[] {
	const readText = (inline: AnyNode[], { box, quoted }: Within): Draft[] => {
		const rich = readInline(inline, findings);
		if (rich.text === "") return [];
		const pieces = box || quoted ? [rich] : splitParagraph(rich, setting);
		return pieces.map((piece) => ({ kind: "paragraph", ...piece, box }));
	};

	const readElement = (element: Element, within: Within): Draft[] => {
		const { name, children } = element;
		const { box } = within;
		if (name === "img") return [{ kind: "figure", text: "", box }];
		if (name === "TABLE") {
			const { caption, rows } = readTable(element, findings);
			return [{ kind: "table", caption, rows: joinContinuedRows(rows), box }];
		}
		if (HEADINGS.test(name)) {
			const rich = readInline(children, findings);
			const opens = setting.appendix && !box && rich.text !== "";
			return [
				{ kind: "heading", ...rich, box, opening: opens ? headingOpening(rich.text) : undefined },
			];
		}
		if (name === "FP" && !within.quoted)
			return readAll(children, within).map((draft) => ({ ...draft, flush: true }));
		if (name === "EXTRACT") return readAll(children, { box, quoted: !setting.appendix });
		if (!PARAGRAPHS.test(name) && !boxes[name] && name !== "DIV" && name !== "MATH")
			findings.unknown.add(describeElement(element));
		return readAll(children, { ...within, box: box ?? boxes[name] });
	};

	const readAll = (all: AnyNode[], within: Within): Draft[] =>
		groupInline(all).flatMap((group) =>
			Array.isArray(group) ? readText(group, within) : readElement(group, within),
		);

	return readAll(nodes, {});
}

/** The blocks of a section or an appendix, each at its place in the paragraph tree. */
export function readCfrBlocks(nodes: AnyNode[], setting: Setting, findings: Findings): Block[] {
	const drafts = readDrafts(nodes, setting, findings);
	const paths = outline(drafts.flatMap(({ opening }) => opening ?? []));
	let opened = -1;
	return drafts.map(({ opening, flush, ...content }, index) => {
		if (opening) opened++;
		let path = content.box === "editorial" ? [] : (paths[opened] ?? []);
		const endsList =
			flush && !opening && drafts[index - 1]?.opening && (path.at(-1)?.ordinal ?? 0) > 1;
		if (endsList) path = path.slice(0, -1);
		const levels = path.filter(({ series }) => series !== "heading").length;
		return { ...content, anchor: anchorOf(path), depth: Math.max(0, levels - 1) };
	});
}
