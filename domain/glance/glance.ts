import { listAirplanes } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { keySpeeds } from "@/domain/procedures/speeds";
import type { School } from "@/domain/school";
import { commonText } from "@/i18n/common";
import { glanceText } from "@/i18n/glance";
import { procedureText } from "@/i18n/procedures";

/** `value` is finished text, with its range and unit, so that the watch formats no number. */
type GlanceSpeed = { name: string; label: string; value: string; note?: string; condition: string };

type Glance = { tail: string; model: string; speeds: GlanceSpeed[] };

/** What the Swift in targets/watch and targets/watch-face decodes. */
type WatchTable = { sampleTag?: string; sampleNotice?: string; airplanes: Glance[] };

export function glanceOf(airplane: Airplane, { fleet }: School): Glance {
	return {
		tail: airplane.tail,
		model: airplane.model,
		speeds: keySpeeds(airplane).map(({ key, text }) => ({
			name: procedureText.speedNames[key] ?? key,
			label: fleet.definitions[key]?.label ?? key,
			value: text,
			note: airplane.figures[key]?.note,
			condition: fleet.definitions[key]?.condition ?? "",
		})),
	};
}

export function watchTable(school: School): WatchTable {
	return {
		...(school.sample && {
			sampleTag: glanceText.sampleTag,
			sampleNotice: commonText.sampleNotice,
		}),
		airplanes: listAirplanes(school.fleet).map((airplane) => glanceOf(airplane, school)),
	};
}
