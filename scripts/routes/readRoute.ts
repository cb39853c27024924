import type { Fleet } from "@/domain/fleet/types";
import { measureRoute } from "@/domain/routes/measure";
import { type Places, parseRoute } from "@/domain/routes/parseRoute";
import { requirementIds } from "@/domain/routes/requirements";
import { CHECK_ID, crews, flightRuleOptions, lights, type Route } from "@/domain/routes/types";
import type { Problems } from "@/scripts/shared/problems";
import { type CsvRow, readOption } from "@/scripts/shared/readCsv";
import { idSchema } from "@/scripts/shared/schemas";
import { cellsOf } from "./cells";

export const ROUTE_COLUMNS = [
	"id",
	"base",
	"route",
	"approved for",
	"crew",
	"light",
	"rules",
	"revised",
	"status",
];
export const OPTIONAL_ROUTE_COLUMNS = [
	"name",
	"models",
	"altitudes",
	"hazards",
	"fuel stop",
	"alternates",
	"reversible",
	"status note",
];

function parseAltitudes(text: string, count: number): (number | null)[] | undefined {
	const words = text
		.replace(/(?<=\b\d\d?),(?=\d{3}\b)/g, "")
		.split(/[\s,;/]+/)
		.filter(Boolean);
	const altitudes = words.map((word) => (/^none$/i.test(word) ? null : Number(word)));
	const sound = altitudes.every((feet) => feet === null || (feet >= 500 && feet < 18000));
	return sound && altitudes.length === count ? altitudes : undefined;
}

/** One row of routes.csv, or undefined when it is too faulty to check further. */
export function readRoute(
	row: CsvRow,
	places: Places,
	fleet: Fleet,
	problems: Problems,
): Route | undefined {
	const cells = cellsOf(row, problems);
	const refuse = (message: string) => void problems.error(row.place, message);
	const airportsIn = (column: string) =>
		cells.words(column).flatMap((word) => {
			const airport = places.airports.get(word.toUpperCase());
			if (!airport) refuse(`${column} has ${word}, which is not in airports.csv`);
			return airport?.code ?? [];
		});
	const oneOrBoth = <Option extends string>(column: string, options: readonly Option[]) => {
		if (row.cell(column) === "") refuse(`${column} is empty; use ${options.join(", ")} or both`);
		return /^(both|either)$/i.test(row.cell(column))
			? [...options]
			: cells.options(column, options);
	};

	const id = row.cell("id").toLowerCase();
	if (!idSchema.safeParse(id).success || id === CHECK_ID)
		refuse(`id is "${id}"; use letters and digits joined by hyphens, other than "${CHECK_ID}"`);
	const base = readOption(
		row,
		"base",
		fleet.bases.map(({ code }) => code),
		problems,
	);
	const flightRules = readOption(row, "rules", flightRuleOptions, problems);
	const status = readOption(row, "status", ["active", "suspended"], problems);
	const parsed = parseRoute(row.cell("route"), places);
	if (parsed.fault !== undefined) return refuse(`route: ${parsed.fault}`);
	if (!base || !flightRules || !status) return undefined;

	const { points } = parsed;
	const measures = measureRoute(points);
	const home = places.airports.get(base)?.code;
	if (measures.stops[0] !== home) return refuse(`the route must start at its base, ${base}`);
	const away = points.filter(({ kind, code }) => kind === "stop" && code !== home);
	const count = points.length - 1;
	const altitudeAdvice = `give ${count} in feet, one for each line between two points, or "none" in place of one`;
	return {
		id,
		base,
		name: cells.text("name") ?? (away.map(({ name }) => name).join(" and ") || id),
		points,
		measures,
		approvedFor: cells.options("approved for", requirementIds),
		crews: oneOrBoth("crew", crews),
		lights: oneOrBoth("light", lights),
		flightRules,
		models: cells.options(
			"models",
			fleet.models.map((model) => model.id),
		),
		altitudesFt:
			cells.read("altitudes", (text) => parseAltitudes(text, count), altitudeAdvice) ?? [],
		hazards: cells.text("hazards"),
		fuelStops: airportsIn("fuel stop"),
		alternates: airportsIn("alternates"),
		reversible: cells.flag("reversible") ?? false,
		toweredStop: away.some(({ code }) => places.airports.get(code)?.tower),
		revisedOn: cells.date("revised"),
		suspended: status === "suspended",
		statusNote: cells.text("status note"),
	};
}
