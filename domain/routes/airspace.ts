import { formatNumber } from "@/domain/numbers";
import { routeText } from "@/i18n/routes";
import { closestApproachNm } from "./geodesy";
import { pairsOf } from "./measure";
import type { Area, RoutePoint } from "./types";

export type Encounter = {
	area: Area;
	from: RoutePoint;
	to: RoutePoint;
	/** From the area's edge; zero or less when the line enters it. */
	clearanceNm: number;
	enters: boolean;
};

/** The areas that the line between two points enters, or passes within the warning distance of. */
export function encountersBetween(from: RoutePoint, to: RoutePoint, areas: Area[]): Encounter[] {
	return areas.flatMap((area) => {
		const nm = closestApproachNm(from, to, area);
		if (nm > (area.warnWithinNm ?? area.radiusNm)) return [];
		return [{ area, from, to, clearanceNm: nm - area.radiusNm, enters: nm <= area.radiusNm }];
	});
}

export function encountersAlong(points: RoutePoint[], areas: Area[]): Encounter[] {
	return pairsOf(points).flatMap(([from, to]) => encountersBetween(from, to, areas));
}

export function isForbidden({ area, enters }: Encounter): boolean {
	return enters && area.kind === "keep-out";
}

/** What a leg's row says about an area. */
export function legNote(encounter: Encounter): string {
	const { area, enters, clearanceNm } = encounter;
	if (isForbidden(encounter)) return routeText.crossesKeepOut(area.name);
	if (enters) return [area.name, area.legNote].filter(Boolean).join(": ");
	return routeText.passesNear(area.name, formatNumber(Math.floor(clearanceNm * 10) / 10, 1));
}

export function describeEncounter(encounter: Encounter): string {
	return `${routeText.fromTo(encounter.from.code, encounter.to.code)}: ${legNote(encounter)}`;
}
