import fc from "fast-check";
import { drawHold } from "./drawing";
import { chooseEntry } from "./entry";
import {
	describeBoundary,
	describeEntry,
	describeHold,
	entryTitle,
	patternFigures,
	tripledDriftHeading,
} from "./form";
import { solvePattern } from "./pattern";

const north = { inboundDeg: 360, turns: "right" };
const inWind = (fromDeg, speedKt, more = {}) => ({
	...north,
	trueAirspeedKt: 90,
	inboundSeconds: 60,
	wind: { fromDeg, speedKt },
	...more,
});

describe("entries", () => {
	test.each([
		[321, "right", 138, "teardrop"],
		[321, "right", 200, "parallel"],
		[321, "right", 321, "direct"],
		[321, "left", 200, "teardrop"],
		[321, "left", 100, "parallel"],
		[360, "right", 109, "direct"],
		[360, "right", 111, "teardrop"],
		[0, "right", 289, "parallel"],
		[0, "right", 291, "direct"],
		[360, "left", 249, "teardrop"],
		[360, "left", 71, "parallel"],
		[360, "left", 69, "direct"],
	])("inbound %i, %s turns, heading %i: %s", (inboundDeg, turns, heading, entry) => {
		expect(chooseEntry({ inboundDeg, turns }, heading).entry).toBe(entry);
	});

	test.each([
		[110, "Teardrop or direct entry"],
		[180, "Parallel or teardrop entry"],
		[290, "Direct or parallel entry"],
	])("heading %i is on a line, and names both entries", (heading, title) => {
		expect(entryTitle(chooseEntry(north, heading))).toBe(title);
	});

	test("the other entry is offered within 5° of a line, and not at 6°", () => {
		expect(describeBoundary(chooseEntry({ inboundDeg: 321, turns: "right" }, 138))).toBe(
			"You are 3° from the line between the teardrop and parallel sectors (heading 141°). Within 5°, either entry will do.",
		);
		const others = [104, 105, 115, 116].map((h) => chooseEntry(north, h).boundary?.other);
		expect(others).toEqual([undefined, "teardrop", "direct", undefined]);
	});

	test("a teardrop goes into the holding side, and a parallel turns back toward it", () => {
		const left = { ...north, turns: "left" };
		expect(describeEntry(north, "teardrop")).toMatch(/track 150° .* turn right/);
		expect(describeEntry(left, "teardrop")).toMatch(/track 210° .* turn left/);
		expect(describeEntry(north, "parallel")).toMatch(/track 180° .* turn left/);
		expect(describeEntry(left, "parallel")).toMatch(/track 180° .* turn right/);
		expect(describeEntry(north, "parallel", inWind(270, 15))).toContain("heading 190°");
	});

	test("the hold lies opposite its inbound course", () => {
		expect(describeHold(north)).toBe("Hold south of the fix, right turns");
		expect(describeHold({ inboundDeg: 170, turns: "left" })).toMatch(/^Hold north of/);
		expect(describeHold({ inboundDeg: 270, turns: "left" })).toMatch(/^Hold east of/);
	});
});

/** Flies the figures in small steps, sharing no geometry with the planner. */
function simulate({ inboundDeg, turns, trueAirspeedKt, wind }, plan) {
	const STEP = 1;
	const rate = turns === "right" ? 3 : -3;
	const rad = (degrees) => ((degrees - inboundDeg) * Math.PI) / 180;
	const at = { ahead: 0, aside: 0, heading: plan.inboundHeading };
	const speeds = (heading) =>
		[Math.cos, Math.sin].map(
			(part) =>
				(trueAirspeedKt * part(rad(heading)) - wind.speedKt * part(rad(wind.fromDeg))) / 3600,
		);
	const fly = (seconds, turning = 0) => {
		for (let left = seconds; left > 0; left -= STEP) {
			const step = Math.min(STEP, left);
			const [ahead, aside] = speeds(at.heading + (turning * step) / 2);
			at.ahead += ahead * step;
			at.aside += aside * step;
			at.heading += turning * step;
		}
	};
	const turnTo = (heading) => fly(((((heading - at.heading) / rate) % 120) + 120) % 120, rate);

	turnTo(plan.outboundHeading);
	if (plan.fromAbeam) while (at.ahead > 0) fly(at.ahead > 0.1 ? STEP : 0.05);
	fly(plan.seconds);
	turnTo(plan.inboundHeading);
	const [groundSpeed, slip] = speeds(at.heading);
	return { offCourseNm: at.aside, slip, inboundSeconds: -at.ahead / groundSpeed };
}

describe("the pattern in wind", () => {
	const flights = (maxWindShare) =>
		fc
			.record({
				inboundDeg: fc.integer({ min: 0, max: 360 }),
				turns: fc.constantFrom("right", "left"),
				trueAirspeedKt: fc.integer({ min: 40, max: 200 }),
				inboundSeconds: fc.constantFrom(60, 90),
				fromDeg: fc.integer({ min: 0, max: 360 }),
				percent: fc.integer({ min: 0, max: 100 * maxWindShare }),
			})
			.map(({ fromDeg, percent, ...rest }) => ({
				...rest,
				wind: { fromDeg, speedKt: (percent * rest.trueAirspeedKt) / 100 },
			}));

	test("flown at standard rate, any plan ends on the inbound course with the wanted time", () => {
		fc.assert(
			fc.property(flights(1.2), (flight) => {
				const pattern = solvePattern(flight);
				fc.pre(pattern !== undefined);
				const timings = [{ seconds: pattern.outboundSeconds }];
				if (pattern.secondsFromAbeam)
					timings.push({ seconds: pattern.secondsFromAbeam, fromAbeam: true });
				for (const timing of timings) {
					const flown = simulate(flight, {
						inboundHeading: pattern.inbound.headingDeg,
						outboundHeading: pattern.outboundHeadingDeg,
						...timing,
					});
					expect(Math.abs(flown.offCourseNm)).toBeLessThan(0.005);
					expect(Math.abs(flown.slip)).toBeLessThan(1e-9);
					expect(flown.inboundSeconds).toBeCloseTo(flight.inboundSeconds, 0);
				}
			}),
			{ seed: 538, numRuns: 300 },
		);
	});

	test("in a wind up to a quarter of the airspeed, the rounded figures on screen fly too", () => {
		fc.assert(
			fc.property(flights(0.25), (flight) => {
				const pattern = solvePattern(flight);
				const [inbound, outbound, time] = patternFigures(flight, pattern);
				const [minutes, seconds] = time.value.split(":").map(Number);
				const flown = simulate(flight, {
					inboundHeading: Number.parseInt(inbound.value, 10),
					outboundHeading: Number.parseInt(outbound.value, 10),
					seconds: 60 * minutes + seconds,
					fromAbeam: time.hint.startsWith("From abeam"),
				});
				expect(Math.abs(flown.offCourseNm)).toBeLessThan(0.1);
				expect(Math.abs(flown.inboundSeconds - flight.inboundSeconds)).toBeLessThan(2);
				expect(JSON.stringify(drawHold(flight, 10, "parallel", pattern.track))).not.toMatch(
					/NaN|null/,
				);
			}),
			{ seed: 538, numRuns: 200 },
		);
	});

	test.each([
		["calm", inWind(0, 0), ["360°", "180°", "1:00", "1:00"]],
		["calm, high", inWind(0, 0, { inboundSeconds: 90 }), ["360°", "180°", "1:30", "1:30"]],
		["a headwind inbound", inWind(360, 15), ["360°", "180°", "0:26", "1:00"]],
		["a tailwind inbound", inWind(180, 15), ["360°", "180°", "1:36", "1:00"]],
		["a crosswind", inWind(270, 15), ["350°", "208°", "1:07", "1:00"]],
	])("%s", (_name, flight, figures) => {
		const shown = patternFigures(flight, solvePattern(flight));
		expect(shown.map(({ value }) => value)).toEqual(figures);
	});

	test.each([
		[270, "From wings level"],
		[360, "From wings level"],
		[180, "From abeam the fix. From wings level, 1:48."],
	])("in a wind from %i, timing starts at the later point: %s", (fromDeg, hint) => {
		const flight = inWind(fromDeg, 15);
		expect(patternFigures(flight, solvePattern(flight))[2].hint).toBe(hint);
	});

	test("the rule of thumb corrects into the wind", () => {
		expect(tripledDriftHeading(north, solvePattern(inWind(270, 15)))).toBe("209°");
	});

	test.each([
		[360, 30],
		[360, 45],
		[90, 90],
		[180, 95],
	])("wind %i at %i kt allows no one-minute racetrack at 90 kt", (fromDeg, speedKt) => {
		expect(solvePattern(inWind(fromDeg, speedKt))).toBeUndefined();
	});
});
