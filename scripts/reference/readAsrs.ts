import { readdirSync } from "node:fs";
import { join } from "node:path";
import type { SafetyReport } from "@/domain/reference/types";
import type { Place, Problems } from "@/scripts/shared/problems";
import { columnKey, findHeader, splitRows } from "@/scripts/shared/readCsv";
import { readText } from "@/scripts/shared/readText";

const COLUMNS = [
	"ACN",
	"Date",
	"Locale Reference",
	"State Reference",
	"Make Model Name",
	"Narrative",
	"Synopsis",
] as const;

/** Names repeat; the row above them holds the group that tells them apart, such as "Aircraft 1". */
type Column = { key: string; group: string; position: number };

/** The report in a row, or what is wrong with the row. */
function readRow(cells: string[], columns: Column[]): SafetyReport | string {
	const all = (column: (typeof COLUMNS)[number]) =>
		columns
			.filter(({ key }) => key === columnKey(column))
			.map(({ position }) => cells[position] ?? "");
	const [acn = "", date = "", place = "", state = "", aircraft = "", , synopsis] = COLUMNS.map(
		(column) => all(column)[0],
	);
	if (
		cells.some((cell, at) => cell && !columns.some(({ key, position }) => key && position === at))
	)
		return "the row has more cells than the header";
	if (!/^\d+$/.test(acn)) return `ACN is "${acn}", not a report number`;
	if (!/^(19|20)\d\d(0[1-9]|1[0-2])$/.test(date)) return `Date is "${date}", not YYYYMM`;
	if (!synopsis) return "Synopsis is empty, or the row is cut short";
	return {
		acn,
		month: `${date.slice(0, 4)}-${date.slice(4)}`,
		place,
		state: state.toUpperCase(),
		aircraft,
		synopsis,
		narratives: all("Narrative").filter(Boolean),
	};
}

function readExport(file: string, problems: Problems): SafetyReport[] {
	const fault = (place: Place, message: string): never[] => {
		problems.sourceFault(place, message);
		return [];
	};
	const lines = readText(file, { error: fault })?.split("\n");
	if (!lines) return [];
	const { index, delimiter, lacking } = findHeader(lines, [...COLUMNS]);
	if (lacking.length > 0)
		return fault({ file }, `this is not an ASRS export: it has no ${lacking.join(", ")}`);

	const [head, ...rows] = splitRows(lines.slice(index).join("\n"), delimiter, index + 1);
	const [groups] = splitRows(lines[index - 1] ?? "", delimiter, index);
	const columns = (head?.cells ?? [])
		.map((name, position) => ({
			key: columnKey(name),
			group: groups?.cells[position] ?? "",
			position,
		}))
		.sort((a, b) => a.group.localeCompare(b.group));
	return rows.flatMap(({ cells, line, badQuote }) => {
		const report = badQuote ? "a quotation mark is out of place" : readRow(cells, columns);
		return typeof report === "string"
			? fault({ file, line }, `${report}; the report is left out`)
			: [report];
	});
}

/** Every report in a folder of ASRS exports, once each and newest first. */
export function readAsrs(dir: string, problems: Problems): SafetyReport[] {
	const reports = readdirSync(dir)
		.filter((name) => /^[^.].*\.csv$/i.test(name))
		.flatMap((name) => readExport(join(dir, name), problems));
	return [...new Map(reports.map((report) => [report.acn, report])).values()].sort(
		(a, b) => b.month.localeCompare(a.month) || Number(b.acn) - Number(a.acn),
	);
}
