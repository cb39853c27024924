import { formatDay } from "@/domain/dateText";
import { formatNumber } from "@/domain/numbers";
import { routeRuleText } from "@/i18n/routeRules";
import { routeText as text } from "@/i18n/routes";
import type { Verdict } from "./credit";
import type { RuleLink } from "./requirements";
import type { Airport, Route, RoutePolicy } from "./types";

export type Fact = { label: string; text: string };

type Standing = Fact & { answer: string; tone: "good" | "caution" | "danger" | "muted" };

function approval(route: Route | undefined): Omit<Standing, "label"> {
	if (!route) return { answer: text.notApproved, tone: "caution", text: text.notApprovedHint };
	if (route.suspended)
		return { answer: text.suspended, tone: "danger", text: route.statusNote ?? text.doNotFly };
	const names = route.approvedFor.map((id) => routeRuleText.names[id]).join("; ");
	return { answer: text.approved, tone: "good", text: names || text.noRequirement };
}

/** Three answers that must never be taken for one another. */
export function standingOf(route: Route | undefined, verdicts: Verdict[]): Standing[] {
	const met = verdicts.filter((verdict) => verdict.met);
	return [
		{ label: text.standing.school, ...approval(route) },
		{
			label: text.standing.distance,
			answer: text.rulesMet(met.length, verdicts.length),
			tone: "muted",
			text: met.some(({ marginal }) => marginal) ? text.someMarginal : text.distanceOnly,
		},
		{
			label: text.standing.endorsed,
			answer: text.askInstructor,
			tone: "caution",
			text: text.endorsement,
		},
	];
}

export function verdictWord({ met, marginal }: Verdict): string {
	const word = met ? routeRuleText.met : routeRuleText.missed;
	return marginal ? `${word}, ${routeRuleText.marginal}` : word;
}

/** "61.109(a)(5)(ii)", or "141 Appendix B 5(a)(1)". */
export function citation({ id, at = "" }: RuleLink): string {
	return id.replace("14 CFR ", "") + at.replace(/^\((\d+)\)/, " $1");
}

/** "Dual or solo · Day · VFR". */
export function flownAs({ crews, lights, flightRules }: Route): string {
	return [
		text.crews[crews.join() as "dual"],
		text.lights[lights.join() as "day"],
		flightRules,
	].join(" · ");
}

export function routeFacts(route: Route, airports: Airport[]): Fact[] {
	const named = (codes: string[]) =>
		codes
			.map((code) => `${code} ${airports.find((airport) => airport.code === code)?.name}`)
			.join("; ");
	return [
		{ label: text.facts.hazards, text: route.hazards ?? text.noneListed },
		{ label: text.facts.models, text: route.models.join(", ") || text.everyModel },
		{ label: text.facts.fuelStops, text: named(route.fuelStops) || text.noneListed },
		{ label: text.facts.alternates, text: named(route.alternates) || text.noneListed },
		{ label: text.facts.revised, text: formatDay(route.revisedOn) },
	];
}

export function policyFacts({ weatherLimits, contacts }: RoutePolicy): Fact[] {
	return [
		...weatherLimits.map(({ flight, limits }) => ({ label: flight, text: limits })),
		...contacts.map(({ who, how }) => ({ label: text.call(who), text: how })),
	];
}

export function airportFacts({ elevationFt, tower, fuel, runways }: Airport) {
	return {
		elevation: text.elevation(elevationFt === undefined ? undefined : formatNumber(elevationFt)),
		tower: text.tower[`${tower}`],
		fuel: text.fuel[`${fuel}`],
		runways: runways.map(({ id, lengthFt, surface }) =>
			text.runway(id, formatNumber(lengthFt), surface),
		),
	};
}
