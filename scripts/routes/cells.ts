import { parseNumber } from "@/domain/numbers";
import type { Problems } from "@/scripts/shared/problems";
import {
	type CsvRow,
	type CsvTable,
	columnKey,
	readCsv,
	refuseOtherColumns,
} from "@/scripts/shared/readCsv";
import { dateSchema, flagSchema } from "@/scripts/shared/schemas";

const DEGREES_MINUTES =
	/^(\d{1,3})[-°: ]+(\d{1,2}(?:\.\d+)?)(?:[-'′’: ]+(\d{1,2}(?:\.\d+)?))?["'′″”]*$/;

export function readTable(
	file: string,
	required: string[],
	optional: string[],
	problems: Problems,
): CsvTable {
	const table = readCsv(file, required, problems);
	refuseOtherColumns(table, [...required, ...optional], problems);
	return table;
}

/** Signed decimal degrees, or degrees (with or without minutes and seconds) and a hemisphere. */
export function parseAngle(input: string, hemispheres: "NS" | "EW"): number | undefined {
	const text = input.toUpperCase();
	const letter = text.match(/^[NSEW]|[NSEW]$/)?.[0];
	const figures = (letter ? text.replace(letter, "") : text).trim().replace(/°$/, "");
	const [, degrees, minutes, seconds = "0"] = figures.match(DEGREES_MINUTES) ?? [];
	if (degrees && (!letter || Number(minutes) >= 60 || Number(seconds) >= 60)) return undefined;
	const size = degrees
		? Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600
		: parseNumber(figures.replace(",", "."));
	if (size === undefined || Math.abs(size) > (hemispheres === "NS" ? 90 : 180)) return undefined;
	if (!letter) return size;
	if (size < 0 || !hemispheres.includes(letter)) return undefined;
	return letter === hemispheres[1] ? -size : size;
}

/** Readers of one row's cells. Each gives undefined for a blank cell, and reports a bad one. */
export function cellsOf(row: CsvRow, problems: Problems) {
	const read = <Value>(
		column: string,
		parse: (text: string) => Value | undefined,
		advice: string,
	) => {
		const text = row.cell(column);
		const value = text === "" ? undefined : parse(text);
		if (text !== "" && value === undefined)
			problems.error(row.place, `${column} is "${text}"; ${advice}`);
		return value;
	};
	const words = (column: string) =>
		row
			.cell(column)
			.split(/[\s,;/|]+/)
			.filter(Boolean);
	return {
		read,
		words,
		text: (column: string) => row.cell(column) || undefined,
		flag: (column: string) =>
			read(column, (text) => flagSchema.safeParse(text).data, "use yes or no"),
		number: (column: string, low: number, high: number) =>
			read(
				column,
				(text) => {
					const value = parseNumber(text.replace(/ ?(ft|nm)$/i, ""));
					return value !== undefined && value >= low && value <= high ? value : undefined;
				},
				`use a number from ${low} to ${high}`,
			),
		position: () => {
			const lat = read(
				"latitude",
				(text) => parseAngle(text, "NS"),
				"write it as 38.72102 or 38-43-15.7N",
			);
			const lon = read(
				"longitude",
				(text) => parseAngle(text, "EW"),
				"write it as -77.5151 or 77-30-54.4W",
			);
			if (lat !== undefined && lon !== undefined) return { lat, lon };
			if ((row.cell("latitude") === "") !== (row.cell("longitude") === ""))
				problems.error(row.place, "give both the latitude and the longitude");
			return undefined;
		},
		date: (column: string) => {
			const { data, error } = dateSchema.safeParse(row.cell(column));
			if (error) problems.error(row.place, `${column}: ${error.issues[0]?.message}`);
			return data ?? "";
		},
		/** The options that a cell lists, in their own order. */
		options: <Option extends string>(column: string, options: readonly Option[]): Option[] => {
			const keys = words(column).filter((word) => !/^(or|and)$/i.test(word));
			for (const word of keys) {
				if (options.some((option) => columnKey(option) === columnKey(word))) continue;
				problems.error(row.place, `${column} has "${word}"; use any of: ${options.join(", ")}`);
			}
			return options.filter((option) => keys.map(columnKey).includes(columnKey(option)));
		},
	};
}
