import { join } from "node:path";
import {
	type Equipment,
	type EquipmentKey,
	equipmentKeys,
	equipmentOptions,
} from "@/domain/fleet/equipment";
import type { Figures, Fleet, Model, Tail } from "@/domain/fleet/types";
import type { Problems } from "@/scripts/shared/problems";
import {
	type CsvRow,
	readCsv,
	readOption,
	refuseOtherColumns,
	uniqueRows,
} from "@/scripts/shared/readCsv";
import { checkFigureOrder, FIGURE_COLUMNS, readFigure, readFigures } from "./readFigures";

const MODEL_COLUMNS = ["model", "name", "speed unit", "flap stops", ...equipmentKeys];
const TAIL_COLUMNS = ["tail", "model", "base"];
const OPTIONAL_TAIL_COLUMNS = [
	"call sign",
	"tracking id",
	"type designator",
	"equipment codes",
	"surveillance codes",
	"color",
];

/** A code such as KHEF or SG, in capitals; undefined when the cell is empty. */
function readCode(row: CsvRow, column: string, problems: Problems): string | undefined {
	const code = row.cell(column).toUpperCase();
	if (!/^[A-Z\d]*$/.test(code))
		problems.error(row.place, `${column} is "${row.cell(column)}"; use only A to Z and digits`);
	return code || undefined;
}

function readEquipment(row: CsvRow, keys: EquipmentKey[], problems: Problems): Partial<Equipment> {
	return Object.fromEntries(
		keys.map((key) => [key, readOption<string>(row, key, equipmentOptions[key], problems)]),
	);
}

function checkEquipment({ induction, carbHeat }: Equipment, row: CsvRow, problems: Problems): void {
	if (induction && carbHeat && (induction === "injected") !== (carbHeat === "none")) {
		problems.error(row.place, `carbHeat "${carbHeat}" does not go with induction "${induction}"`);
	}
}

function readModel(row: CsvRow, problems: Problems): Model {
	const flapStops = (row.cell("flap stops").match(/\d+/g) ?? []).map(Number).filter(Boolean);
	if (
		flapStops.length === 0 ||
		flapStops.some((stop, index) => stop > 60 || stop <= (flapStops[index - 1] ?? 0))
	) {
		problems.error(
			row.place,
			`flap stops is "${row.cell("flap stops")}"; list them in rising order, as in "10 20 30"`,
		);
	}
	const equipment = readEquipment(row, equipmentKeys, problems) as Equipment;
	checkEquipment(equipment, row, problems);
	return {
		id: row.cell("model").toUpperCase(),
		name: row.cell("name") || row.cell("model"),
		speedUnit: readOption(row, "speed unit", ["KIAS", "mph"], problems) ?? "",
		flapStops,
		equipment,
		figures: {},
	};
}

function readTail(
	row: CsvRow,
	{ bases, models, definitions }: Omit<Fleet, "tails">,
	problems: Problems,
): Tail[] {
	const modelId = readOption(
		row,
		"model",
		models.map(({ id }) => id),
		problems,
	);
	const baseCode = readOption(
		row,
		"base",
		bases.map(({ code }) => code),
		problems,
	);
	const model = models.find(({ id }) => id === modelId);
	if (!model || !baseCode) return [];
	const tail = row.cell("tail").toUpperCase();
	const optional = (column: string) => row.cell(column) || undefined;

	const ownFigures: Figures = {};
	for (const [key, definition] of Object.entries(definitions)) {
		const figure = readFigure(row, key, definition, model, problems);
		if (figure !== undefined) ownFigures[key] = figure;
	}
	if (Object.keys(ownFigures).length > 0)
		checkFigureOrder({ ...model.figures, ...ownFigures }, tail, () => row.place, problems);
	const ownEquipment = readEquipment(row, equipmentKeys.filter(optional), problems);
	if (Object.keys(ownEquipment).length > 0)
		checkEquipment({ ...model.equipment, ...ownEquipment }, row, problems);

	const filing = {
		typeDesignator: readCode(row, "type designator", problems),
		equipmentCodes: readCode(row, "equipment codes", problems),
		surveillanceCodes: readCode(row, "surveillance codes", problems),
		color: optional("color"),
	};
	const callSign = optional("call sign") ?? tail;
	return [
		{
			tail,
			model: model.id,
			baseCode,
			callSign,
			trackingId: optional("tracking id"),
			filing,
			ownEquipment,
			ownFigures,
		},
	];
}

export function readFleet(dir: string, problems: Problems): Fleet {
	const read = (name: string, required: string[], subject: string) => {
		const before = problems.errors.length;
		const table = readCsv(join(dir, name), required, problems);
		if (table.rows.length === 0 && problems.errors.length === before)
			problems.error(table.header, `the file has no ${subject} under its header`);
		return table;
	};

	const baseTable = read("bases.csv", ["code", "name"], "base");
	const bases = uniqueRows(baseTable.rows, "code", problems).map((row) => ({
		code: readCode(row, "code", problems) ?? "",
		name: row.cell("name") || row.cell("code"),
	}));

	const modelTable = read("models.csv", MODEL_COLUMNS, "model");
	refuseOtherColumns(modelTable, MODEL_COLUMNS, problems);
	const models = uniqueRows(modelTable.rows, "model", problems).map((row) =>
		readModel(row, problems),
	);
	if (problems.errors.length > 0) return { bases, models, tails: [], definitions: {} };

	const figureColumns = [...FIGURE_COLUMNS, ...models.map(({ id }) => id)];
	const figureTable = read("figures.csv", figureColumns, "figure");
	refuseOtherColumns(figureTable, figureColumns, problems);
	const definitions = readFigures(figureTable, models, problems);
	if (problems.errors.length > 0) return { bases, models, tails: [], definitions };

	const tailTable = read("fleet.csv", TAIL_COLUMNS, "airplane");
	refuseOtherColumns(
		tailTable,
		[...TAIL_COLUMNS, ...OPTIONAL_TAIL_COLUMNS, ...equipmentKeys, ...Object.keys(definitions)],
		problems,
	);
	const tails = uniqueRows(tailTable.rows, "tail", problems).flatMap((row) =>
		readTail(row, { bases, models, definitions }, problems),
	);
	return { bases, models, tails, definitions };
}
