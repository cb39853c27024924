import { routePlanText } from "@/i18n/routePlan";
import { routeText } from "@/i18n/routes";
import { describeEncounter, isForbidden } from "./airspace";
import { allowsModel } from "./filters";
import type { Plan } from "./plan";
import type { Route } from "./types";

/** Reasons not to fly the plan as it stands. They lead both the page and the sheet. */
export function warningsFor(
	route: Route | undefined,
	{ legs, fuel }: Plan,
	model: string,
): string[] {
	const warnings = legs.flatMap(({ encounters }) =>
		encounters.filter(isForbidden).map(describeEncounter),
	);
	if (route && !allowsModel(route, model))
		warnings.push(routeText.modelNotAllowed(model, route.models));
	if (fuel.some(({ enough }) => !enough)) warnings.push(routePlanText.fuelShort(model));
	return warnings;
}
