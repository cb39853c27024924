import { readFields } from "@/domain/calculators/form";
import { checkConditions } from "./check";
import { minimumFields, personalMinimums } from "./minimums";

const mine = {
	ceilingFt: 3000,
	visibilitySm: 5,
	maxWindKt: 20,
	maxCrosswindKt: 8,
	nightAllowed: false,
};
const fair = {
	ceiling: "3,000",
	visibility: "5",
	runwayHeading: "360",
	windFrom: "330",
	windSpeed: "16",
};
const check = (typed, circumstances = {}) =>
	checkConditions(mine, circumstances, { ...fair, ...typed });
const outside = (...given) =>
	check(...given)
		.findings.filter(({ within }) => !within)
		.map(({ label }) => label);

test.each([
	["exactly at each minimum", {}, {}, []],
	["a low ceiling", { ceiling: "2900" }, {}, ["Ceiling"]],
	["no ceiling, whatever was typed", { ceiling: "200" }, { noCeiling: true }, []],
	["haze", { visibility: "4,5" }, {}, ["Visibility"]],
	["a gust across", { gust: "17" }, {}, ["Crosswind, in gusts"]],
	["a gust ahead", { windFrom: "0", gust: "21" }, {}, ["Wind, in gusts"]],
	["a wind from the right", { windFrom: "040" }, {}, ["Crosswind"]],
	["a variable wind", { windSpeed: "9" }, { variableWind: true }, ["Crosswind"]],
	["night", {}, { night: true }, ["Night"]],
])("%s", (_name, typed, circumstances, labels) => {
	expect(outside(typed, circumstances)).toEqual(labels);
});

test("a crosswind just over the limit does not read as the limit", () => {
	const { findings } = check({ windFrom: "042", windSpeed: "12" });
	expect(findings[3]).toMatchObject({ comparison: "8.1 kt; your limit is 8 kt", within: false });
});

test("a tailwind is pointed out", () => {
	expect(check({ windFrom: "180", windSpeed: "6" }).tailwind).toContain("6 kt");
	expect(check({ windFrom: "090", windSpeed: "6" }).tailwind).toBeUndefined();
});

test.each([{ ceiling: "" }, { visibility: "1/2" }, { gust: "10" }, { windFrom: "361" }])(
	"%j gives no verdict",
	(typed) => expect(check(typed).findings).toBeUndefined(),
);

test.each([
	["ceilingFt", 10_000, 10_001],
	["ceilingFt", 0, -1],
	["visibilitySm", 10, 10.1],
	["maxWindKt", 50, 51],
	["maxCrosswindKt", 50, 51],
	["maxCrosswindKt", 7, 7.5],
])("the form and the record both take %s of %d and refuse %d", (name, good, bad) => {
	for (const value of [good, bad]) {
		const { errors } = readFields(minimumFields, { [name]: String(value) });
		expect(errors[name] === undefined).toBe(value === good);
		expect(personalMinimums.schema().safeParse({ ...mine, [name]: value }).success).toBe(
			value === good,
		);
	}
});
