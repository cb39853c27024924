import type { Airplane } from "@/domain/fleet/types";
import { allowsModel } from "@/domain/routes/filters";
import type { Flight, Route } from "@/domain/routes/types";
import { instructorToolText as text } from "@/i18n/instructorTools";
import type { Fields } from "./types";

export const soloRules = {
	within25: "14 CFR 61.93(b)(1)",
	within50: "14 CFR 61.93(b)(2)",
	crossCountry: "14 CFR 61.93(c)(3)",
} as const;

export type SoloKind = keyof typeof soloRules;

function stopsOf({ points }: Flight): string[] {
	return points.filter(({ kind }) => kind === "stop").map(({ code }) => code);
}

/** The standing endorsements of 61.93(b) name one other airport. Any other flight is endorsed for its day. */
export function soloKindOf(route: Route): SoloKind {
	if (new Set(stopsOf(route)).size !== 2) return "crossCountry";
	if (route.approvedFor.includes("solo-within-25")) return "within25";
	return route.approvedFor.includes("solo-within-50") ? "within50" : "crossCountry";
}

export function isOpenToSolo({ suspended, crews, flightRules }: Route): boolean {
	return !suspended && crews.includes("solo") && flightRules === "VFR";
}

/** The model is left blank when the route is not approved for it. */
export function soloFields(route: Route, flight: Flight, airplane: Airplane): Fields {
	const [from = "", ...landings] = stopsOf(flight);
	const [other = ""] = landings;
	const kind = soloKindOf(route);
	if (kind === "within25") return { "airport name": other };
	if (kind === "within50") return { "airport names": text.bothAirports(from, other) };
	return {
		from,
		to: landings.at(-1) ?? "",
		via: flight.points.map(({ code }) => code).join("-"),
		landings: landings.join(", "),
		model: allowsModel(route, airplane.model) ? airplane.modelName : "",
	};
}
