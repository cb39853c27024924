export const requirementIds = [
	"solo-within-25",
	"solo-within-50",
	"cross-country-time",
	"private-night-dual",
	"private-long-solo-61",
	"private-long-solo-141",
	"instrument-61",
	"instrument-141",
	"commercial-dual",
	"commercial-long-61",
	"commercial-long-141",
] as const;
export type RequirementId = (typeof requirementIds)[number];

/** What a student asks for. Parts 61 and 141 set some of these different tests. */
export const goals = [
	"within25",
	"within50",
	"crossCountry",
	"night",
	"longSolo",
	"instrument",
	"commercialDual",
	"commercialLong",
] as const;
export type Goal = (typeof goals)[number];

export const parts = [61, 141] as const;
export type Part = (typeof parts)[number];

export type Test = {
	measure: "reach" | "total" | "routed" | "longestLeg" | "landingPoints";
	needs: "atMost" | "atLeast" | "over";
	limit: number;
};

/** A section of the regulations, and the paragraph within it. */
export type RuleLink = { id: string; at?: string };

type Requirement = {
	goal: Goal;
	/** Absent when both parts set the same test. */
	part?: Part;
	tests: Test[];
	links: RuleLink[];
	/** What a route must allow to be approved for it. */
	flown: ("dual" | "solo" | "night" | "IFR")[];
};

const test = (measure: Test["measure"], needs: Test["needs"], limit: number): Test => ({
	measure,
	needs,
	limit,
});
const section = (number: string, at: string): RuleLink => ({ id: `14 CFR ${number}`, at });
const appendix = (letter: string, at: string): RuleLink => section(`141 Appendix ${letter}`, at);

/** 61.1(b): without this, a flight is not cross-country time toward a certificate. */
const crossCountry = test("reach", "over", 50);
const threePoints = test("landingPoints", "atLeast", 3);
const legOver50 = test("longestLeg", "over", 50);

/** Airplane single-engine. */
export const requirements: Record<RequirementId, Requirement> = {
	"solo-within-25": {
		goal: "within25",
		tests: [test("reach", "atMost", 25)],
		links: [section("61.93", "(b)(1)")],
		flown: ["solo"],
	},
	"solo-within-50": {
		goal: "within50",
		tests: [test("reach", "atMost", 50)],
		links: [section("61.93", "(b)(2)")],
		flown: ["solo"],
	},
	"cross-country-time": {
		goal: "crossCountry",
		tests: [crossCountry],
		links: [section("61.1", "(b) Cross-country time (ii)")],
		flown: [],
	},
	"private-night-dual": {
		goal: "night",
		tests: [test("total", "over", 100), crossCountry],
		links: [section("61.109", "(a)(2)(i)"), appendix("B", "(4)(b)(1)(ii)(A)")],
		flown: ["dual", "night"],
	},
	"private-long-solo-61": {
		goal: "longSolo",
		part: 61,
		tests: [test("total", "atLeast", 150), legOver50, threePoints, crossCountry],
		links: [section("61.109", "(a)(5)(ii)")],
		flown: ["solo"],
	},
	"private-long-solo-141": {
		goal: "longSolo",
		part: 141,
		tests: [test("total", "atLeast", 100), legOver50, threePoints, crossCountry],
		links: [appendix("B", "(5)(a)(1)")],
		flown: ["solo"],
	},
	"instrument-61": {
		goal: "instrument",
		part: 61,
		tests: [test("routed", "atLeast", 250), crossCountry],
		links: [section("61.65", "(d)(2)(ii)")],
		flown: ["dual", "IFR"],
	},
	"instrument-141": {
		goal: "instrument",
		part: 141,
		tests: [test("routed", "atLeast", 250), test("longestLeg", "atLeast", 100), crossCountry],
		links: [appendix("C", "(4)(c)(1)")],
		flown: ["dual", "IFR"],
	},
	"commercial-dual": {
		goal: "commercialDual",
		tests: [test("reach", "over", 100)],
		links: [section("61.129", "(a)(3)(iii)"), appendix("D", "(4)(b)(1)(iii)")],
		flown: ["dual"],
	},
	"commercial-long-61": {
		goal: "commercialLong",
		part: 61,
		tests: [test("total", "atLeast", 300), test("reach", "atLeast", 250), threePoints],
		links: [section("61.129", "(a)(4)(i)")],
		flown: [],
	},
	"commercial-long-141": {
		goal: "commercialLong",
		part: 141,
		tests: [test("longestLeg", "atLeast", 250), threePoints, crossCountry],
		links: [appendix("D", "(5)(a)(2)")],
		flown: [],
	},
};
