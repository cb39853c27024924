import { normalizeDegrees } from "@/domain/flight/windTriangle";
import { hasEveryWord } from "@/domain/words";
import { routeText } from "@/i18n/routes";
import { type Goal, type Part, type RequirementId, requirements } from "./requirements";
import type { Route } from "./types";

const OTHER_DIRECTION_DEG = 45;

export const lengths = ["short", "medium", "long"] as const;
type Length = (typeof lengths)[number];

export const switches = ["night", "ifr", "towered", "airplane", "favorites"] as const;

export type RouteFilters = Partial<Record<(typeof switches)[number], boolean>> & {
	query?: string;
	goal?: Goal;
	part?: Part;
	crew?: Route["crews"][number];
	length?: Length;
};

export function allowsModel({ models }: Route, model: string): boolean {
	return models.length === 0 || models.includes(model);
}

function lengthOf({ measures: { totalNm } }: Route): Length {
	if (totalNm < 100) return "short";
	return totalNm < 250 ? "medium" : "long";
}

function servesGoal({ approvedFor }: Route, { goal, part }: RouteFilters): boolean {
	if (!goal && !part) return true;
	return approvedFor.some((id) => {
		const requirement = requirements[id];
		const inPart = !part || !requirement.part || requirement.part === part;
		return inPart && (!goal || requirement.goal === goal);
	});
}

function searchText({ name, points }: Route): string {
	const stops = points.filter(({ kind }) => kind === "stop");
	return [name, ...stops.map(({ code, name }) => `${code} ${code.replace(/^K/, "")} ${name}`)].join(
		" ",
	);
}

/** Goes by what the school approved, not by what the distances would allow. Suspended routes come last. */
export function filterRoutes(
	routes: Route[],
	filters: RouteFilters,
	user: { model: string; favoriteIds: string[] },
): Route[] {
	const found = routes.filter(
		(route) =>
			servesGoal(route, filters) &&
			(!filters.crew || route.crews.includes(filters.crew)) &&
			(!filters.length || lengthOf(route) === filters.length) &&
			(!filters.night || route.lights.includes("night")) &&
			(!filters.ifr || route.flightRules === "IFR") &&
			(!filters.towered || route.toweredStop) &&
			(!filters.airplane || allowsModel(route, user.model)) &&
			(!filters.favorites || user.favoriteIds.includes(route.id)) &&
			(!filters.query || hasEveryWord(searchText(route), filters.query)),
	);
	return [
		...found.filter(({ suspended }) => !suspended),
		...found.filter(({ suspended }) => suspended),
	];
}

/** Active routes from the same base, approved for a requirement, that head elsewhere: the most different first. */
export function sameCreditElsewhere(route: Route, id: RequirementId, routes: Route[]): Route[] {
	const turnTo = ({ measures }: Route) =>
		Math.abs(normalizeDegrees(measures.bearingDeg - route.measures.bearingDeg + 180) - 180);
	return routes
		.filter((other) => other.base === route.base && !other.suspended)
		.filter((other) => other.approvedFor.includes(id) && turnTo(other) >= OTHER_DIRECTION_DEG)
		.sort((a, b) => turnTo(b) - turnTo(a));
}

/** The most demanding goal that a route is approved for; under Part 61, where there is a choice. */
export function mainCredit({ approvedFor }: Route): RequirementId | undefined {
	const last = approvedFor.at(-1);
	return last && approvedFor.find((id) => requirements[id].goal === requirements[last].goal);
}

export function directionOf({ measures }: Route): string {
	return routeText.directions[Math.round(measures.bearingDeg / 45) % 8] ?? "";
}
