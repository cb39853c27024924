import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Papa from "papaparse";
import type { Airport, Runway } from "@/domain/routes/types";
import { routeText } from "@/i18n/routes";
import { sourcePath } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";

const SITE = ["SITE_NO", "SITE_TYPE_CODE"] as const;
const BASE = [
	...SITE,
	"ARPT_ID",
	"ICAO_ID",
	"ARPT_NAME",
	"LAT_DECIMAL",
	"LONG_DECIMAL",
	"ELEV",
] as const;
const RUNWAY = [...SITE, "RWY_ID", "RWY_LEN", "SURFACE_TYPE_CODE"] as const;

const OTHER_SITES: Record<string, string> = {
	B: "balloonport",
	C: "seaplane base",
	G: "gliderport",
	H: "heliport",
	U: "field for ultralights",
};
const SURFACES: Record<string, string> = {
	ASPH: "asphalt",
	CONC: "concrete",
	GRVL: "gravel",
	TRTD: "treated",
};

function readRows<Column extends string>(
	dir: string | undefined,
	name: string,
	columns: readonly Column[],
) {
	const file = dir && join(dir, name);
	if (!file || !existsSync(file)) throw new Error(`${name} is absent`);
	const { data, meta } = Papa.parse<Record<Column, string>>(readFileSync(file, "utf8"), {
		header: true,
		skipEmptyLines: true,
		transform: (cell) => (cell === "NA" ? "" : cell),
	});
	const lacking = columns.filter((column) => !meta.fields?.includes(column));
	if (lacking.length > 0) throw new Error(`${name} lacks ${lacking.join(", ")}`);
	if (data.length === 0) throw new Error(`${name} has no rows`);
	return data;
}

export function readAirports(dir: string | undefined): Airport[] {
	const runways = new Map<string, Runway[]>();
	for (const row of readRows(dir, "APT_RWY.csv", RUNWAY)) {
		const lengthFt = Number(row.RWY_LEN);
		if (!/^(\d|[NSEW])/.test(row.RWY_ID) || !(lengthFt > 0)) continue;
		const site = row.SITE_NO + row.SITE_TYPE_CODE;
		const surface = row.SURFACE_TYPE_CODE?.replace(
			/\w+/g,
			(code) => SURFACES[code] ?? code.toLowerCase(),
		);
		runways.set(site, [...(runways.get(site) ?? []), { id: row.RWY_ID, lengthFt, surface }]);
	}
	return readRows(dir, "APT_BASE.csv", BASE).flatMap((row) => {
		const [lat, lon] = [Number.parseFloat(row.LAT_DECIMAL), Number.parseFloat(row.LONG_DECIMAL)];
		if (!row.ARPT_ID || Number.isNaN(lat + lon)) return [];
		const otherSite = OTHER_SITES[row.SITE_TYPE_CODE];
		return {
			code: row.ICAO_ID || row.ARPT_ID,
			faaId: row.ARPT_ID,
			name: row.ARPT_NAME,
			lat,
			lon,
			elevationFt: row.ELEV ? Math.round(Number(row.ELEV)) : undefined,
			runways: runways.get(row.SITE_NO + row.SITE_TYPE_CODE) ?? [],
			restrictions: otherSite && routeText.notAnAirport(otherSite),
		};
	});
}

/** The FAA's airports, or none when the source is absent or damaged. */
export function readFaaAirports(problems: Problems): Airport[] {
	try {
		return readAirports(sourcePath("airports"));
	} catch (error) {
		const cause = (error as Error).message;
		problems.sourceFault({ file: "sources/airports" }, `${cause}; run npm run content:fetch`);
		return [];
	}
}
