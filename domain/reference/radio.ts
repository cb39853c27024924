import type { Airplane } from "@/domain/fleet/types";
import { lineBetween } from "@/domain/routes/geodesy";
import type { Airport } from "@/domain/routes/types";
import { spokenCallSign, spokenRunway, spokenType } from "./spoken";
import type { FieldKind, RadioScene } from "./types";

export const scenePlaceholders = ["callSign", "type", "airport", "other", "runway"] as const;

/** `other` is where flights from `airport` go: the base, or from the base its nearest neighbor. */
export type Setting = { airport: Airport; other: Airport; runways: string[]; atBase: boolean };

function runwayEnds({ runways }: Airport): string[] {
	return [...runways]
		.sort((a, b) => b.lengthFt - a.lengthFt)
		.flatMap(({ id }) => id.split("/"))
		.filter((end) => /^\d\d?[LCR]?$/.test(end))
		.map((end) => end.replace(/^0/, ""));
}

/** The base if it is that kind of field, else the nearest of the school's airports known to be one. */
export function settingFor(
	field: FieldKind,
	baseCode: string,
	airports: Airport[],
): Setting | undefined {
	const base = airports.find(({ code, faaId }) => baseCode === code || baseCode === faaId);
	if (!base) return undefined;
	const nearest = [...airports].sort((a, b) => lineBetween(base, a).nm - lineBetween(base, b).nm);
	const airport = nearest.find(
		(one) => one.tower === (field === "towered") && runwayEnds(one).length > 0,
	);
	const other = nearest.find((one) => one !== airport);
	return (
		airport && other && { airport, other, runways: runwayEnds(airport), atBase: airport === base }
	);
}

/** What goes over the radio is written as it is said; the rest as it is printed. */
export function fillScene(
	scene: RadioScene,
	airplane: Airplane,
	{ airport, other }: Setting,
	runway: string,
): RadioScene {
	const printed: Record<(typeof scenePlaceholders)[number], string> = {
		callSign: airplane.callSign,
		type: airplane.modelName,
		airport: airport.name,
		other: other.name,
		runway,
	};
	const spoken = {
		...printed,
		callSign: spokenCallSign(airplane.callSign, airplane.tail),
		type: spokenType(airplane.modelName),
		runway: spokenRunway(runway),
	};
	const fill = (template: string, values: typeof printed) =>
		template.replace(/\{(\w+)\}/g, (_, key: keyof typeof printed) => values[key]);
	return {
		...scene,
		situation: fill(scene.situation, printed),
		heard: scene.heard && fill(scene.heard, spoken),
		say: fill(scene.say, spoken),
		why: fill(scene.why, printed),
	};
}
