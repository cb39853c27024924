import { formatQuantity } from "@/domain/fleet/quantity";
import {
	type Figure,
	type FigureDefinition,
	type Figures,
	figureKinds,
	type Model,
	type SourceMark,
} from "@/domain/fleet/types";
import { parseNumber } from "@/domain/numbers";
import type { Place, Problems } from "@/scripts/shared/problems";
import {
	type CsvRow,
	type CsvTable,
	columnKey,
	readOption,
	uniqueRows,
} from "@/scripts/shared/readCsv";

export const FIGURE_COLUMNS = ["figure", "label", "kind", "unit", "condition"];

const MARKED = /^(.*?)\s*\(([PSM])(?::\s*(.+))?\)$/i;
const SPEED_RANGE = { low: 20, high: 400 };

/** In each pair, the first figure cannot be above the second. */
const ORDERED_FIGURES = [
	["Vs0", "Vs1"],
	["Vs0", "Vshort"],
	["Vs0", "Vapp"],
	["Vs1", "Vx"],
	["Vs1", "Vg"],
	["Vx", "Vy"],
	["Vapp", "Vfe"],
	["Vfe", "VfeFirst"],
	["Vy", "Vno"],
	["Vmaneuver", "Va"],
	["Va", "Vno"],
	["Vno", "Vne"],
] as const;

type Airframe = Pick<Model, "speedUnit" | "flapStops">;

function readQuantity(
	text: string,
	definition: FigureDefinition,
	airframe: Airframe,
): Figure | string {
	const units = { speed: airframe.speedUnit, flaps: "°", number: definition.unit, text: "" };
	const unit = units[definition.kind];
	const bare =
		unit && text.toLowerCase().endsWith(unit.toLowerCase()) ? text.slice(0, -unit.length) : text;
	if (/\b[1-9]\d{0,2}\.\d{3}\b/.test(bare))
		return "could be a decimal or thousands; write 2300 or 2.3";
	const ends = bare.split(/[-–—]|\bto\b/).map(parseNumber);
	const [low, high] = [ends[0], ends.at(-1)];
	if (low === undefined || high === undefined || ends.length > 2 || low > high) {
		return `is not a number or a range such as 60-70${unit && ` in ${unit}`}`;
	}
	if (definition.kind === "speed" && (low < SPEED_RANGE.low || high > SPEED_RANGE.high)) {
		return `is outside ${SPEED_RANGE.low} to ${SPEED_RANGE.high} ${unit}`;
	}
	if (
		definition.kind === "flaps" &&
		[low, high].some((end) => end && !airframe.flapStops.includes(end))
	) {
		return `is not a flap stop of this airplane (${airframe.flapStops.join(", ")})`;
	}
	const quantity = { low, high, unit };
	return { text: formatQuantity(quantity), quantity };
}

/** Reads "74 (P)", "60-70 (M: full flap)", "n/a" (null) or an empty cell (undefined). */
export function readFigure(
	row: CsvRow,
	column: string,
	definition: FigureDefinition,
	airframe: Airframe,
	problems: Problems,
): Figure | null | undefined {
	const cell = row.cell(column);
	if (cell === "") return undefined;
	if (columnKey(cell) === "na") return null;
	const [, text = cell, mark, note] = MARKED.exec(cell) ?? [];
	const figure = definition.kind === "text" ? { text } : readQuantity(text, definition, airframe);
	if (typeof figure === "string") {
		problems.error(row.place, `${column}: "${cell}" ${figure}`);
		return undefined;
	}
	return { ...figure, mark: mark?.toUpperCase() as SourceMark | undefined, note };
}

/** Reads figures.csv, a row for each figure and a column for each model, into `models`. */
export function readFigures(
	table: CsvTable,
	models: Model[],
	problems: Problems,
): Record<string, FigureDefinition> {
	const definitions: Record<string, FigureDefinition> = {};
	for (const row of uniqueRows(table.rows, "figure", problems)) {
		const key = row.cell("figure");
		const kind = readOption(row, "kind", figureKinds, problems);
		if (!/^[A-Za-z]\w*$/.test(key) || key in {})
			problems.error(row.place, `"${key}" cannot name a figure: use letters and digits, as in Vs0`);
		else if (kind) {
			const definition = {
				label: row.cell("label") || key,
				kind,
				unit: row.cell("unit"),
				condition: row.cell("condition"),
			};
			definitions[key] = definition;
			for (const model of models) {
				const figure = readFigure(row, model.id, definition, model, problems);
				if (figure !== undefined) model.figures[key] = figure;
			}
		}
	}
	for (const model of models) {
		const placeOf = (key: string) => table.rows.find((row) => row.cell("figure") === key)?.place;
		checkFigureOrder(model.figures, model.id, (key) => placeOf(key) ?? table.header, problems);
	}
	return definitions;
}

/** Catches a slipped digit or column: a stall speed above the approach speed, say. */
export function checkFigureOrder(
	figures: Figures,
	owner: string,
	placeOf: (key: string) => Place,
	problems: Problems,
): void {
	for (const [lower, upper] of ORDERED_FIGURES) {
		const [below, above] = [figures[lower], figures[upper]];
		if (below?.quantity && above?.quantity && below.quantity.low > above.quantity.high) {
			problems.error(
				placeOf(lower),
				`${lower} of ${below.text} is above ${upper} of ${above.text}`,
				owner,
			);
		}
	}
}
