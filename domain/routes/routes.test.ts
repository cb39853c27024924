import fc from "fast-check";
import { readRouteBook } from "@/scripts/routes/compileRoutes";
import { createContext } from "@/scripts/school/context";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import cases from "@/testing/routeCases.json";
import { airplane, school } from "@/testing/sampleSchool";
import { encountersAlong, isForbidden } from "./airspace";
import { arithmetic, formatNm, judge, requirementsMet } from "./credit";
import { routeAsFpl, routeAsText } from "./exports";
import { filterRoutes, sameCreditElsewhere } from "./filters";
import { closestApproachNm, lineBetween, pointAlong } from "./geodesy";
import { cruisingThousands } from "./legs";
import { measureRoute } from "./measure";
import { indexPlaces, parseRoute } from "./parseRoute";
import { planFlight } from "./plan";
import { requirementIds } from "./requirements";
import { drawSketch } from "./sketch";

const problems = new Problems();
const book = readRouteBook(createContext(SAMPLE_SCHOOL_DIR, school, problems), []);
const places = indexPlaces(book.airports, book.waypoints);
const pointsOf = (text) => parseRoute(text, places).points;
const measure = (text) => measureRoute(pointsOf(text));
const day = new Date("2027-01-06");
const plan = (text, { model = "C172S", fuelStops = [], from = "", speed = "" } = {}) =>
	planFlight(
		{ points: pointsOf(text), fuelStops, flightRules: "VFR", altitudesFt: [] },
		book,
		airplane(model),
		{ from, speed },
		day,
	);

describe("credit", () => {
	test.each(cases)("$why", ({ stops, legsNm, totalNm, reachNm, meets }) => {
		const measures = measure(stops.join(" "));
		expect(measures.legsNm).toEqual(legsNm.map((nm) => expect.closeTo(nm, 1.9)));
		expect(measures.totalNm).toBeCloseTo(totalNm, 1.9);
		expect(measures.reachNm).toBeCloseTo(reachNm, 1.9);
		expect(requirementsMet(measures)).toEqual(meets);
	});

	test("exactly 50 is not more than 50, and exactly 150 is 150", () => {
		const base = measure("hef cho ofp hef");
		expect(judge("cross-country-time", { ...base, reachNm: 50 })).toMatchObject({
			met: false,
			marginal: true,
		});
		expect(judge("solo-within-50", { ...base, reachNm: 50 }).met).toBe(true);
		expect(judge("private-long-solo-61", { ...base, totalNm: 150 }).met).toBe(true);
	});

	test("rounding never lands on a limit", () => {
		expect([149.96, 150, 50.04, 49.96, 149.16].map(formatNm)).toEqual([
			"149.9",
			"150.0",
			"50.1",
			"49.9",
			"149.2",
		]);
		const { results } = judge("private-long-solo-61", measure("hef cho shd hef"));
		expect(arithmetic(results[0])).toBe("Total 149.2 NM, needs 150");
	});

	test("a dogleg rescues no total, but counts toward the routed 250", () => {
		expect(requirementsMet(measure("hef cho shd (okv) hef"))).not.toContain("private-long-solo-61");
		expect(requirementsMet(measure("hef lyh hef"))).not.toContain("instrument-61");
		expect(requirementsMet(measure("hef lyh (ric) hef"))).toContain("instrument-61");
	});

	const codes = fc.uniqueArray(fc.constantFrom(...book.airports.map(({ code }) => code)), {
		minLength: 3,
		maxLength: 6,
	});

	test("a reversed round trip keeps its total and its credit", () => {
		fc.assert(
			fc.property(codes, (stops) => {
				const trip = [...stops, stops[0]];
				const [out, back] = [measure(trip.join(" ")), measure([...trip].reverse().join(" "))];
				expect(back.totalNm).toBeCloseTo(out.totalNm, 6);
				expect(requirementsMet(back)).toEqual(requirementsMet(out));
			}),
			{ seed: 5 },
		);
	});

	test("a waypoint adds no reach, total or landing point", () => {
		fc.assert(
			fc.property(codes, ([via, first, ...rest]) => {
				const { routedNm, ...credited } = measure(`${first} (${via}) ${rest.join(" ")}`);
				const direct = measure(`${first} ${rest.join(" ")}`);
				expect(direct).toMatchObject(credited);
				expect(routedNm).toBeGreaterThanOrEqual(direct.routedNm);
			}),
			{ seed: 5 },
		);
	});
});

describe("airspace", () => {
	test("the direct line to Easton crosses the FRZ, and a leg can cut the SFRA between two airports outside it", () => {
		const met = (text) =>
			encountersAlong(pointsOf(text), book.areas).filter(({ enters }) => enters);
		expect(
			met("hef esn")
				.filter(isForbidden)
				.map(({ area }) => area.name),
		).toEqual(["FRZ"]);
		expect(met("rmn fdk").map(({ area }) => area.name)).toContain("SFRA");
		expect(met("rmn cho").map(({ area }) => area.name)).toEqual(["60 NM training ring"]);
	});

	test("the closest approach agrees with walking the line", () => {
		fc.assert(
			fc.property(
				fc.shuffledSubarray(book.airports, { minLength: 3, maxLength: 3 }),
				([from, to, target]) => {
					const { nm, bearingDeg } = lineBetween(from, to);
					const walked = Array.from(
						{ length: 401 },
						(_, step) => lineBetween(pointAlong(from, bearingDeg, (nm * step) / 400), target).nm,
					);
					const gap = Math.min(...walked) - closestApproachNm(from, to, target);
					expect(gap).toBeGreaterThan(-1e-6);
					expect(gap).toBeLessThan(nm / 800 + 1e-6);
				},
			),
			{ seed: 5, numRuns: 20 },
		);
	});
});

describe("legs and fuel", () => {
	test("west variation is added, and the magnetic course sets the altitude", () => {
		const [leg] = plan("hef cho").legs;
		expect(leg.trueCourseDeg).toBeCloseTo(231.6, 0);
		expect(leg.magneticCourseDeg - leg.trueCourseDeg).toBeCloseTo(10, 0);
		expect(plan("rmn ofp").legs[0]).toMatchObject({
			trueCourseDeg: expect.closeTo(178.7, 0),
			thousands: "even",
		});
		expect([0, 179.4, 179.6, 359.4, 359.6].map(cruisingThousands)).toEqual([
			"odd",
			"odd",
			"even",
			"even",
			"odd",
		]);
	});

	test("fuel is cruise, allowance and reserve, counted between fuel stops", () => {
		expect(plan("hef cho ofp hef").fuel).toMatchObject([
			{ tripGal: 15, allowanceGal: 6, reserveGal: 10, neededGal: 31, enough: true },
		]);
		const enough = (fuelStops) =>
			plan("hef roa hef", { model: "C152", fuelStops }).fuel.map((span) => span.enough);
		expect(enough([])).toEqual([false]);
		expect(enough(["KROA"])).toEqual([true, true]);
	});

	test("a headwind slows the leg; a half-typed or overwhelming wind gives no figures", () => {
		expect(plan("hef cho", { from: "232", speed: "20" }).legs[0].flown.groundSpeedKt).toBeCloseTo(
			95,
			1,
		);
		expect(plan("hef cho", { from: "232" })).toMatchObject({ obstacle: "windInput", fuel: [] });
		expect(plan("hef cho hef", { from: "232", speed: "150" })).toMatchObject({
			obstacle: "wind",
			fuel: [],
		});
	});
});

test.each([
	["hef zzz cho", "Unknown airport code: ZZZ"],
	["hef", "at least one to land at"],
	["hef khef", "KHEF comes twice"],
	["hef cho (ofp)", "starts and ends at an airport"],
	["hef (cho ofp", "parentheses"],
	["hef cho ".repeat(40), "at most 50"],
])("the route %s is refused", (text, message) => {
	expect(parseRoute(text, places).fault).toContain(message);
});

test("exports carry positions in forms that a flight bag reads", () => {
	const points = pointsOf("hef-MARSH → okv, KHEF");
	expect(routeAsText(points)).toBe("KHEF 3852N07751W KOKV KHEF");
	const fpl = routeAsFpl("A & <b>", points, day);
	expect(fpl.match(/<waypoint>/g)).toHaveLength(3);
	expect(fpl.match(/<route-point>/g)).toHaveLength(4);
	expect(fpl).toContain("<route-name>A B</route-name>");
	expect(fpl).toContain("<type>USER WAYPOINT</type>");
});

test("the drawing agrees with its scale bar, with north up", () => {
	const { marks, bar } = drawSketch(
		{ tracks: [{ points: pointsOf("hef tri") }], areas: [], outlines: [] },
		700,
		400,
	);
	const [hef, tri] = marks;
	const nm = (Math.hypot(hef.x - tri.x, hef.y - tri.y) / bar.pixels) * bar.nm;
	expect(nm / 269.26).toBeCloseTo(1, 2);
	expect([tri.x < hef.x, tri.y > hef.y]).toEqual([true, true]);
});

describe("the sample school", () => {
	const from = (base) => book.routes.filter((route) => route.base === base);
	const found = (filters) =>
		filterRoutes(from("KHEF"), filters, { model: "C152", favoriteIds: ["hef-cho"] }).map(
			({ id }) => id,
		);

	test("builds without the sources and without a warning", () => {
		expect([...problems.errors, ...problems.warnings]).toEqual([]);
	});

	test.each(school.fleet.bases)("$name has an active route for every requirement", ({ code }) => {
		const active = from(code).filter(({ suspended }) => !suspended);
		expect(active.length).toBeGreaterThanOrEqual(8);
		expect(new Set(active.flatMap(({ approvedFor }) => approvedFor))).toEqual(
			new Set(requirementIds),
		);
	});

	test("filters go by approval, part, airplane and name", () => {
		expect(found({ goal: "longSolo", part: 61 })).toEqual(["hef-cho-ofp", "hef-cbe-hgr"]);
		expect(found({ goal: "longSolo", part: 141 })).toContain("hef-cho-shd");
		expect(found({ ifr: true, airplane: true })).toEqual([]);
		expect(found({ ifr: true, crew: "solo" })).toEqual([]);
		expect(found({ goal: "within25", towered: true })).toEqual([]);
		expect(found({ query: "shd" })).toEqual(found({ query: "shenandoah" }));
		expect(found({ favorites: true })).toEqual(["hef-cho"]);
	});

	test("the same credit is offered in another direction, and never on a suspended route", () => {
		const others = (id, credit) =>
			sameCreditElsewhere(
				book.routes.find((route) => route.id === id),
				credit,
				book.routes,
			).map((route) => route.id);
		expect(others("hef-cho-ofp", "private-long-solo-61")).toEqual(["hef-cbe-hgr"]);
		expect(others("jyo-okv", "solo-within-50")).not.toContain("jyo-dmw");
	});
});
