import { formatNumber } from "@/domain/numbers";
import { routeRuleText } from "@/i18n/routeRules";
import { type RequirementId, requirementIds, requirements, type Test } from "./requirements";
import type { Measures } from "./types";

const MARGIN_NM = 1;

export type TestResult = Test & { value: number; passed: boolean; marginal: boolean };

export type Verdict = { id: RequirementId; met: boolean; marginal: boolean; results: TestResult[] };

const distanceLimits = Object.values(requirements)
	.flatMap(({ tests }) => tests)
	.filter(({ measure }) => measure !== "landingPoints")
	.map(({ limit }) => limit);

/** One decimal, but never onto a rule's limit: 149.96 reads 149.9, and 50.04 reads 50.1. */
export function formatNm(nm: number): string {
	const rounded = Math.round(nm * 10) / 10;
	const step = distanceLimits.includes(rounded) ? Math.sign(nm - rounded) / 10 : 0;
	return formatNumber(rounded + step, 1);
}

function runTest(test: Test, measures: Measures): TestResult {
	const { measure, needs, limit } = test;
	const value = {
		reach: measures.reachNm,
		total: measures.totalNm,
		routed: measures.routedNm,
		longestLeg: Math.max(0, ...measures.legsNm),
		landingPoints: measures.landingPoints,
	}[measure];
	const passed = { atMost: value <= limit, atLeast: value >= limit, over: value > limit }[needs];
	const marginal = measure !== "landingPoints" && Math.abs(value - limit) <= MARGIN_NM;
	return { ...test, value, passed, marginal };
}

export function judge(id: RequirementId, measures: Measures): Verdict {
	const results = requirements[id].tests.map((test) => runTest(test, measures));
	const withinReach = results.every(({ passed, marginal }) => passed || marginal);
	return {
		id,
		met: results.every(({ passed }) => passed),
		marginal: withinReach && results.some(({ marginal }) => marginal),
		results,
	};
}

export function judgeAll(measures: Measures): Verdict[] {
	return requirementIds.map((id) => judge(id, measures));
}

export function requirementsMet(measures: Measures): RequirementId[] {
	return requirementIds.filter((id) => judge(id, measures).met);
}

/** "Total 149.2 NM, needs 150". */
export function arithmetic({ measure, needs, limit, value }: TestResult): string {
	const amount = measure === "landingPoints" ? String(value) : routeRuleText.nm(formatNm(value));
	return `${routeRuleText.measures[measure]} ${amount}, ${routeRuleText.needs[needs]} ${limit}`;
}
