import type { Block, Cell, Table } from "./types";

const LONG_TABLE = 40;
const ROWS_A_PIECE = 20;

const widthOf = (row: Cell[]) => row.reduce((sum, { columns = 1 }) => sum + columns, 0);

/** A long table becomes several, each under its column names, so that a list can draw only what is in view. */
export function splitLongTables(blocks: Block[]): Block[] {
	return blocks.flatMap((block): Block[] => {
		if (block.kind !== "table" || block.rows.length <= LONG_TABLE) return [block];
		const headRows = block.rows.findIndex((row) => !row.some(({ header }) => header));
		const head = block.rows.slice(0, Math.max(0, headRows));
		const body = block.rows.slice(head.length);
		return Array.from({ length: Math.ceil(body.length / ROWS_A_PIECE) }, (_, piece) => ({
			...block,
			caption: piece === 0 ? block.caption : { text: "" },
			rows: [...head, ...body.slice(piece * ROWS_A_PIECE, (piece + 1) * ROWS_A_PIECE)],
		}));
	});
}

/** Some copies lack row spans, so a short row's cells may stand under the wrong heading. */
export function hasShortRows({ rows }: Table): boolean {
	return new Set(rows.map(widthOf)).size > 1;
}

/** The width that each column needs, in characters: its longest word, and more for long text. */
export function columnWidths({ rows }: Table): number[] {
	const widths = Array.from({ length: Math.max(0, ...rows.map(widthOf)) }, () => 3);
	for (const row of rows) {
		let column = 0;
		for (const { text, columns = 1 } of row) {
			const longestWord = Math.max(...text.split(/[ \n/-]/).map(({ length }) => length));
			const wanted = Math.min(34, Math.max(longestWord, Math.sqrt(text.length) * 1.5));
			if (columns === 1) widths[column] = Math.max(widths[column] ?? 0, wanted);
			column += columns;
		}
	}
	return widths;
}
