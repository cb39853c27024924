import { calculators } from "./calculators";
import { calculate } from "./form";

const values = (id, typed) => calculate(calculators[id], typed).answers?.map(({ value }) => value);
const windAt = (runwayHeading, windFrom, windSpeed) => ({ runwayHeading, windFrom, windSpeed });
const slow = { course: "360", trueAirspeed: "60", windSpeed: "70" };

test.each([
	[
		"density-altitude",
		{ altitude: "5,000", temperature: "30" },
		["8,000 ft", "5,000 ft", "5.0 °C"],
	],
	[
		"density-altitude",
		{ altitude: "5000", temperature: "−10" },
		["3,200 ft", "5,000 ft", "5.0 °C"],
	],
	["density-altitude", { altitude: "0", temperature: "-20" }, ["-4,200 ft", "0 ft", "15.0 °C"]],
	[
		"density-altitude",
		{ altitude: "500", altimeter: "29.42", temperature: "13" },
		["1,000 ft", "1,000 ft", "13.0 °C"],
	],
	["wind-components", windAt("360", "000", "10"), ["10.0 kt", "0.0 kt"]],
	["wind-components", windAt("090", "270", "0"), ["0.0 kt", "0.0 kt"]],
	[
		"wind-components",
		{ ...windAt("360", "030", "10"), gust: "20" },
		["8.7 kt", "5.0 kt", "17.3 kt", "10.0 kt"],
	],
	["wind-triangle", { ...slow, windFrom: "180" }, ["360°", "130 kt"]],
	["fuel", { burn: "8,5", hours: "2", reserve: "0", taxiFuel: "4" }, ["21.0 gal"]],
	[
		"true-airspeed",
		{ calibratedAirspeed: "100", pressureAltitude: "10000", temperature: "-5" },
		["116 kt"],
	],
	[
		"descent",
		{ heightToLose: "3000", descentRate: "500", groundSpeed: "120" },
		["12.0 NM", "6.0 min"],
	],
	["glide", { heightAboveGround: "3300", glideRate: "1.5" }, ["4.9 NM"]],
	["time-speed-distance", { groundSpeed: "90", distance: "45" }, ["30.0 min"]],
	["time-speed-distance", { minutes: "20", distance: "35" }, ["105 kt"]],
	["pivotal-altitude", { groundSpeed: "100", elevation: "300" }, ["885 ft AGL", "1,185 ft MSL"]],
])("%s of %j", (id, typed, expected) => expect(values(id, typed)).toEqual(expected));

test("a wind across north has the right side", () => {
	expect(
		calculate(calculators["wind-components"], windAt("010", "330", "8")).answers,
	).toMatchObject([
		{ label: "Headwind", value: "6.1 kt" },
		{ label: "Crosswind from the left", value: "5.1 kt" },
	]);
});

test("a small shortfall of fuel is not rounded away", () => {
	const { answers } = calculate(calculators.fuel, {
		burn: "10",
		hours: "4.302",
		reserve: "60",
		usableFuel: "53",
	});
	expect(answers[1]).toMatchObject({ value: "0.1 gal", warning: true });
});

test("units convert both ways", () => {
	expect(values("conversions", { quantity: "100" })).toEqual(
		expect.arrayContaining(["212.0 °F", "37.8 °C", "115.08 mph", "86.90 kt", "600.00 lb"]),
	);
});

test.each(["360", "090"])("a 70 kt wind from %s has no solution at 60 kt", (windFrom) => {
	expect(calculate(calculators["wind-triangle"], { ...slow, windFrom })).toEqual({
		errors: {},
		refusal: expect.stringMatching(/too strong/),
	});
});

test.each(["-", "12abc", "900"])(
	"a temperature of %j is flagged and gives no result",
	(temperature) => {
		expect(calculate(calculators["density-altitude"], { altitude: "0", temperature })).toEqual({
			errors: { temperature: expect.stringMatching(/^Enter/) },
		});
	},
);
