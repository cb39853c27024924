import type { Airplane } from "@/domain/fleet/types";
import { allowsModel } from "@/domain/routes/filters";
import type { Flight, Route } from "@/domain/routes/types";
import type { Fields } from "./types";

export const SOLO_FLIGHT_RULE = "14 CFR 61.93(c)(3)";

export function isOpenToSolo({ suspended, crews, flightRules }: Route): boolean {
	return !suspended && crews.includes("solo") && flightRules === "VFR";
}

/** The model is left blank when the route is not approved for it. */
export function soloFields(route: Route, { points }: Flight, airplane: Airplane): Fields {
	const [from = "", ...landings] = points
		.filter(({ kind }) => kind === "stop")
		.map(({ code }) => code);
	return {
		from,
		to: landings.at(-1) ?? "",
		via: points.map(({ code }) => code).join("-"),
		landings: landings.join(", "),
		model: allowsModel(route, airplane.model) ? airplane.modelName : "",
	};
}
