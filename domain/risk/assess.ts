import { sum } from "@/domain/arithmetic";

export const flightRules = ["vfr", "ifr"] as const;
export const riskGroups = ["pilot", "conditions", "airport", "vfr", "ifr", "approach"] as const;
export const riskLevels = ["low", "caution", "high"] as const;

export type FlightRules = (typeof flightRules)[number];
export type RiskGroup = (typeof riskGroups)[number];
export type RiskLevel = (typeof riskLevels)[number];

export type RiskItem = { id: string; group: RiskGroup; points: number; question: string };

/** Yes or no, by item id. */
export type Replies = Record<string, boolean>;

/** `answers` holds the points that each item added: 0 for a no. */
export type RiskScore = { answers: Record<string, number>; total: number; level: RiskLevel };

export function groupsFor(rules: FlightRules): RiskGroup[] {
	const own: RiskGroup[] = rules === "vfr" ? ["vfr"] : ["ifr", "approach"];
	return ["pilot", "conditions", "airport", ...own];
}

/** A flight ends in one kind of approach, so choosing it answers the others. */
export function chooseApproach(items: RiskItem[], chosenId: string): Replies {
	return Object.fromEntries(
		items.filter(({ group }) => group === "approach").map(({ id }) => [id, id === chosenId]),
	);
}

export function riskLevel(total: number): RiskLevel {
	return total > 20 ? "high" : total > 10 ? "caution" : "low";
}

/** There is no score until every item that applies has been answered. The approach is one question. */
export function assess(
	items: RiskItem[],
	rules: FlightRules,
	replies: Replies,
): { unanswered: RiskItem[]; score?: RiskScore } {
	const applying = items.filter(({ group }) => groupsFor(rules).includes(group));
	const open = applying.filter(({ id }) => replies[id] === undefined);
	const approach = open.find(({ group }) => group === "approach");
	const unanswered = open.filter((item) => item.group !== "approach" || item === approach);
	if (unanswered.length > 0) return { unanswered };
	const answers = Object.fromEntries(
		applying.map(({ id, points }) => [id, replies[id] ? points : 0]),
	);
	const total = sum(Object.values(answers));
	return { unanswered, score: { answers, total, level: riskLevel(total) } };
}
