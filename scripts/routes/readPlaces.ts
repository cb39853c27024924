import { formatNumber } from "@/domain/numbers";
import { lineBetween } from "@/domain/routes/geodesy";
import { indexPlaces } from "@/domain/routes/parseRoute";
import {
	type Airport,
	type Area,
	areaKinds,
	type Runway,
	type Waypoint,
} from "@/domain/routes/types";
import type { Problems } from "@/scripts/shared/problems";
import { readOption, uniqueRows } from "@/scripts/shared/readCsv";
import { cellsOf, readTable } from "./cells";

const POSITION = ["latitude", "longitude"];
const AIRPORT_DETAILS = [
	"name",
	...POSITION,
	"elevation",
	"runways",
	"tower",
	"fuel",
	"restrictions",
];
const POSITION_TOLERANCE_NM = 0.25;
const RUNWAY =
	/^(\d\d?[LCR]?[/-]\d\d?[LCR]?):? (\d{1,2},\d{3}|\d{3,5})(?: ?ft)?(?: ([a-z][a-z -]*))?$/i;

function parseRunways(text: string): Runway[] | undefined {
	const matches = text
		.split(";")
		.filter(Boolean)
		.map((entry) => entry.trim().match(RUNWAY));
	if (matches.includes(null)) return undefined;
	return matches.map((match) => {
		const [, id = "", length = "", surface] = match ?? [];
		return { id: id.toUpperCase(), lengthFt: Number(length.replace(",", "")), surface };
	});
}

/** The school's airports, with blank columns filled from the FAA's. */
export function readAirports(file: string, faaAirports: Airport[], problems: Problems): Airport[] {
	const faa = indexPlaces(faaAirports).airports;
	const { rows } = readTable(file, ["code", "tower"], AIRPORT_DETAILS, problems);
	const seen = new Set<string>();
	return uniqueRows(rows, "code", problems).flatMap((row) => {
		const cells = cellsOf(row, problems);
		const code = row.cell("code").toUpperCase();
		const refuse = (message: string) => {
			problems.error(row.place, message);
			return [];
		};
		if (!/^[A-Z0-9]{3,4}$/.test(code))
			return refuse(`code is "${code}"; use three or four letters and digits`);
		const listed = faa.get(code);
		const faaId = listed?.faaId ?? code.replace(/^K(?=...)/, "");
		if (seen.has(faaId)) return refuse(`${code} is already listed under its other code`);
		seen.add(faaId);
		const position = cells.position() ?? listed;
		if (!position)
			return refuse(`${code} needs a latitude and a longitude: no FAA data for it is at hand`);
		const apartNm = listed ? lineBetween(position, listed).nm : 0;
		if (listed && apartNm > POSITION_TOLERANCE_NM) {
			const apart = formatNumber(apartNm, 1);
			problems.warn(
				row.place,
				`${code} is ${apart} NM from the FAA's position, ${listed.lat}, ${listed.lon}`,
			);
		}
		const runways = cells.read(
			"runways",
			parseRunways,
			'write them as "16L/34R 6200 asphalt; 16R/34L 3715"',
		);
		return {
			code,
			faaId,
			name: cells.text("name") ?? listed?.name ?? code,
			lat: position.lat,
			lon: position.lon,
			elevationFt: cells.number("elevation", -300, 15000) ?? listed?.elevationFt,
			runways: runways ?? listed?.runways ?? [],
			tower: cells.flag("tower"),
			fuel: cells.flag("fuel"),
			restrictions: cells.text("restrictions") ?? listed?.restrictions,
		};
	});
}

export function readWaypoints(file: string, problems: Problems): Waypoint[] {
	const { rows } = readTable(file, ["code", ...POSITION], ["name"], problems);
	return uniqueRows(rows, "code", problems).flatMap((row) => {
		const code = row.cell("code").toUpperCase();
		const position = cellsOf(row, problems).position();
		// No airport's code is as long, so a waypoint never hides one.
		if (position && /^[A-Z0-9]{5,12}$/.test(code))
			return { code, name: row.cell("name") || code, ...position };
		problems.error(
			row.place,
			"a waypoint needs a position, and a code of 5 to 12 letters and digits",
		);
		return [];
	});
}

export function readAreas(file: string, problems: Problems): Area[] {
	const required = ["name", "kind", ...POSITION, "radius", "revised"];
	const { rows } = readTable(
		file,
		required,
		["warn within", "leg note", "briefing", "rule"],
		problems,
	);
	return uniqueRows(rows, "name", problems).flatMap((row) => {
		const cells = cellsOf(row, problems);
		const kind = readOption(row, "kind", areaKinds, problems);
		const [position, radiusNm] = [cells.position(), cells.number("radius", 0.1, 500)];
		if (!position || !radiusNm) problems.error(row.place, "an area needs a position and a radius");
		if (!kind || !position || !radiusNm) return [];
		const section = (text: string) => text.match(/^(?:14 CFR |§ ?)?(\d+\.\d+)$/i)?.[1];
		const rule = cells.read("rule", section, 'name a section, as in "14 CFR 93.339"');
		return {
			name: row.cell("name"),
			kind,
			...position,
			radiusNm,
			warnWithinNm: cells.number("warn within", radiusNm, 500),
			legNote: cells.text("leg note"),
			note: cells.text("briefing"),
			rule: rule && `14 CFR ${rule}`,
			revisedOn: cells.date("revised"),
		};
	});
}
