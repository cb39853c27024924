import fc from "fast-check";
import { airplane, sampleDocuments, school } from "@/testing/sampleSchool";
import {
	applyFilters,
	blockingFilters,
	closedCourses,
	emergencies,
	facetCount,
	facetOptions,
	noFilters,
	toggleFacet,
	withoutStaleChoices,
} from "./filters";
import { placementsFor, proceduresFor } from "./render";
import { procedureScorer } from "./search";

function listingsFor(model, query = "") {
	const scoreOf = procedureScorer(query, airplane(model));
	return proceduresFor(sampleDocuments().guide, airplane(model), school).map((procedure) => ({
		procedure,
		placements: placementsFor(procedure, airplane(model), school),
		highlighted: false,
		state: "new",
		score: scoreOf(procedure),
	}));
}

const titles = (filters, model = "C172S") =>
	applyFilters(listingsFor(model, filters.query), { ...noFilters, ...filters }).map(
		({ procedure }) => procedure.title,
	);

test("a stage belongs to its certificate", () => {
	expect(titles({ certificates: ["commercial"], stages: [2] })).toContain("Slow flight");
	expect(titles({ certificates: ["private"], stages: [2] })).not.toContain("Slow flight");
});

test("a progress check includes the stages before it", () => {
	expect(titles({ checks: ["private-2"] })).toEqual(
		titles({ certificates: ["private"], stages: [1, 2] }),
	);
	expect(titles({ checks: ["private-1"] })).not.toContain("Short-field takeoff");
});

test("a change of certificate drops the stages and checks that it lacks", () => {
	const before = { ...noFilters, stages: [1, 3], checks: ["private-1", "cfi-1"] };
	expect(toggleFacet(before, "certificates", "cfi", school)).toMatchObject({
		stages: [1],
		checks: ["cfi-1"],
	});
});

test("a Piper has no Instrument course, but keeps what Private shares with it", () => {
	expect(titles({ certificates: ["instrument"] }, "PA-28-161")).toEqual([]);
	expect(titles({}, "PA-28-161")).toContain("Unusual attitude recovery");
	expect(closedCourses({ ...noFilters, checks: ["instrument-1"] }, "PA-28-161", school)).toEqual([
		{ certificate: "instrument", models: ["C172R", "C172S"] },
	]);
});

test("an empty list names the filters that caused it, and no other", () => {
	const filters = {
		...noFilters,
		certificates: ["private"],
		phases: ["takeoff"],
		highlightedOnly: true,
	};
	expect(blockingFilters(listingsFor("C172S"), filters).map(({ name }) => name)).toEqual([
		"highlightedOnly",
	]);
});

test("emergencies with memory items come first", () => {
	const memory = emergencies(listingsFor("C152")).map(({ procedure }) =>
		procedure.steps.some((step) => step.memory),
	);
	expect(memory.lastIndexOf(true)).toBe(memory.indexOf(false) - 1);
});

test.each([
	["xwind", "Crosswind landing"],
	["x-wind take off", "Crosswind takeoff"],
	["touch-and-go", "Normal landing"],
	["engine out", "Engine failure in flight and restart"],
	["go around", "Go-around"],
	["stalls", "Power-off stall"],
	["ILS", "ILS approach"],
	["gauges green", "Normal takeoff"],
])("%j finds %s near the top", (query, title) =>
	expect(titles({ query }).slice(0, 5)).toContain(title),
);

test("search reads the steps as the chosen airplane has them", () => {
	expect(titles({ query: "confirm carburetor heat off" }, "C152")).toContain("Normal takeoff");
	expect(titles({ query: "confirm carburetor heat off" }, "C172S")).toEqual([]);
});

test("a chip's count is the list that it gives, and a group's chips add by union", () => {
	const listings = listingsFor("C172R");
	const all = facetOptions([], school);
	const chosen = fc.record(
		Object.fromEntries(
			Object.entries(all).map(([name, values]) => [name, fc.subarray(values, { maxLength: 2 })]),
		),
	);
	const property = fc.property(
		chosen,
		fc.constantFrom("stages", "checks", "phases"),
		(facets, name) => {
			const filters = withoutStaleChoices({ ...noFilters, ...facets }, school);
			const union = new Set();
			for (const value of filters[name]) {
				const alone = applyFilters(listings, { ...filters, [name]: [value] });
				expect(facetCount(listings, filters, name, value, school)).toBe(alone.length);
				for (const listing of alone) union.add(listing);
			}
			if (filters[name].length > 0) expect(new Set(applyFilters(listings, filters))).toEqual(union);
		},
	);
	fc.assert(property, { seed: 7, numRuns: 150 });
});
