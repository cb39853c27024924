import Papa from "papaparse";
import type { Place, Problems } from "./problems";
import { readText } from "./readText";

export type CsvRow = {
	place: Place;
	/** The trimmed cell under a column, however the header spells it; "" when there is none. */
	cell: (column: string) => string;
};

export type CsvTable = { header: Place; columns: string[]; rows: CsvRow[] };

const HEADER_SEARCH_LINES = 30;

/** "Call Sign", "call_sign" and "callSign" name the same column. */
export function columnKey(name: string): string {
	return name.toLowerCase().replace(/[^a-z0-9]/g, "");
}

export function findHeader(lines: string[], required: string[]) {
	const candidates = lines.slice(0, HEADER_SEARCH_LINES).map((line, index) => {
		const { data, meta } = Papa.parse<string[]>(line);
		const keys = (data[0] ?? []).map(columnKey);
		const lacking = required.filter((name) => !keys.includes(columnKey(name)));
		return { index, delimiter: meta.delimiter, lacking };
	});
	return candidates.reduce((best, next) =>
		next.lacking.length < best.lacking.length ? next : best,
	);
}

export function splitRows(text: string, delimiter: string, firstLine: number) {
	const rows: { cells: string[]; line: number; badQuote: boolean }[] = [];
	let [line, cursor] = [firstLine, 0];
	Papa.parse<string[]>(text, {
		delimiter,
		newline: "\n",
		step: ({ data, errors, meta }) => {
			const cells = data.map((cell) => cell.replace(/\s+/g, " ").trim());
			if (cells.some(Boolean)) rows.push({ cells, line, badQuote: errors.length > 0 });
			line += text.slice(cursor, meta.cursor).split("\n").length - 1;
			cursor = meta.cursor;
		},
	});
	return rows;
}

/** Reads a table as spreadsheets save it: any separator, title rows, empty rows, any header case. */
export function readCsv(file: string, required: string[], problems: Problems): CsvTable {
	const empty = { header: { file }, columns: [], rows: [] };
	const lines = readText(file, problems)?.split("\n");
	if (!lines) return empty;
	const { index, delimiter, lacking } = findHeader(lines, required);
	const header = { file, line: index + 1 };
	if (lacking.length > 0) {
		problems.error(header, `the header row needs these columns: ${lacking.join(", ")}`);
		return empty;
	}
	const [head, ...body] = splitRows(lines.slice(index).join("\n"), delimiter, index + 1);
	const keys = head?.cells.map(columnKey) ?? [];
	const repeated = keys.findIndex((key, position) => key && keys.indexOf(key) < position);
	if (repeated >= 0) problems.error(header, `the column "${head?.cells[repeated]}" appears twice`);

	const rows = body.flatMap(({ cells, line, badQuote }): CsvRow[] => {
		const place = { file, line };
		const stray = cells.find((cell, position) => cell && !keys[position]);
		if (badQuote) problems.error(place, "a quotation mark is not closed, or stands inside a cell");
		else if (stray) {
			problems.error(
				place,
				`"${stray}" is under no column: put a cell that holds "${delimiter}" in quotation marks`,
			);
		} else return [{ place, cell: (column) => cells[keys.indexOf(columnKey(column))] ?? "" }];
		return [];
	});
	return { header, columns: head?.cells.filter(Boolean) ?? [], rows };
}

/** The rows whose `column` is filled and not a repeat; the others are reported. */
export function uniqueRows(rows: CsvRow[], column: string, problems: Problems): CsvRow[] {
	const seen = new Set<string>();
	return rows.filter(({ cell, place }) => {
		const key = cell(column).toUpperCase();
		const fresh = key !== "" && !seen.has(key);
		if (!fresh)
			problems.error(
				place,
				key ? `${column} "${cell(column)}" appears twice` : `${column} is empty`,
			);
		seen.add(key);
		return fresh;
	});
}

/** The option that a cell names, in any case or spacing. */
export function readOption<Option extends string>(
	row: CsvRow,
	column: string,
	options: readonly Option[],
	problems: Problems,
): Option | undefined {
	const text = row.cell(column);
	const option = options.find((candidate) => columnKey(candidate) === columnKey(text));
	if (!option)
		problems.error(row.place, `${column} is "${text}"; use one of: ${options.join(", ")}`);
	return option;
}

/** A misspelt column would otherwise drop its values without a word. */
export function refuseOtherColumns(table: CsvTable, known: string[], problems: Problems): void {
	const keys = new Set([...known, "notes", "remarks", "comments"].map(columnKey));
	for (const column of table.columns.filter((name) => !keys.has(columnKey(name)))) {
		problems.error(
			table.header,
			`the column "${column}" is not known; put remarks in a column named "notes"`,
		);
	}
}
