import { type Element, isTag } from "domhandler";
import { findAll } from "domutils";
import { joinRich } from "@/domain/library/richText";
import type { Cell, RichText, Table } from "@/domain/library/types";
import { readInline } from "./inline";
import type { Findings } from "./markup";

const named = (element: Element, name: string) => element.name.toLowerCase() === name;

function readCell(element: Element, findings: Findings): Cell {
	const columns = Number(element.attribs.colspan ?? 1);
	const indent = element.attribs.class?.match(/indent-(?:hanging-)?(\d)/)?.[1];
	return {
		...readInline(element.children, findings),
		...(named(element, "th") && { header: true }),
		...(columns > 1 && { columns }),
		...(indent && { indent: Number(indent) }),
	};
}

/** A caption's number and title are elements with no space between them. */
export function readCaption(caption: Element | undefined, findings: Findings): RichText {
	return (caption?.children ?? [])
		.map((part) => readInline([part], findings))
		.reduce((whole, part) => joinRich(whole, " ", part), { text: "" });
}

/** Every row comes out whole: a cell that spans rows leaves a `continued` cell in each later one. */
export function readTable(table: Element, findings: Findings): Pick<Table, "caption" | "rows"> {
	const spans = new Map<number, { lastRow: number; columns?: number }>();
	const rows = findAll((element) => named(element, "tr"), table.children).map((row, index) => {
		const cells: Cell[] = [];
		let column = 0;
		const place = (cell: Cell) => {
			cells.push(cell);
			column += cell.columns ?? 1;
		};
		const fillSpans = () => {
			for (let span = spans.get(column); span && span.lastRow >= index; span = spans.get(column))
				place({ text: "", continued: true, ...(span.columns && { columns: span.columns }) });
		};
		for (const element of row.children.filter(isTag)) {
			fillSpans();
			const cell = readCell(element, findings);
			const lastRow = index + Number(element.attribs.rowspan ?? 1) - 1;
			spans.set(column, { lastRow, columns: cell.columns });
			place(cell);
		}
		fillSpans();
		return cells;
	});
	const caption = table.children.filter(isTag).find((element) => named(element, "caption"));
	return { caption: readCaption(caption, findings), rows: rows.filter((row) => row.length > 0) };
}

/** In the CFR, a row with text in its last cell alone is one more line of the cell above. */
export function joinContinuedRows(rows: Cell[][]): Cell[][] {
	const joined: Cell[][] = [];
	for (const row of rows) {
		const above = joined.at(-1);
		const [last, lastAbove] = [row.at(-1), above?.at(-1)];
		const alone = row.length > 1 && row.slice(0, -1).every(({ text }) => text === "");
		if (alone && last && lastAbove && !lastAbove.header && above?.length === row.length)
			Object.assign(lastAbove, joinRich(lastAbove, "\n", last));
		else joined.push(row);
	}
	return joined;
}
