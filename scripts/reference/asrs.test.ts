import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { reportsForBase } from "@/domain/reference/safetyReports";
import { Problems } from "@/scripts/shared/problems";
import { sampleDocuments } from "@/testing/sampleSchool";
import { scratchFolder } from "@/testing/scratchFolder";
import { describeWithSource } from "@/testing/sources";
import { compileSafetyReports } from "./compileSafetyReports";
import { readAsrs } from "./readAsrs";
import { stateAt } from "./states";

const HEAD = ` ,Time,Place,Place,Aircraft 1,Aircraft 2,Report 1,Report 2,Report 1,
ACN,Date,Locale Reference,State Reference,Make Model Name,Make Model Name,Narrative,Narrative,Synopsis,

`;
const EARLY =
	'1,202103,AAA.Airport,VA,Trainer,Jet,"I said ""stop"",\nthen stopped.",So did I.,Two met.,\n';
const LATE = "2,202211,BBB.TRACON,VA,,,Busy.,,A busy day.,\n";

function read(files, release = false) {
	const [dir, problems] = [scratchFolder(), new Problems(release)];
	for (const [name, text] of Object.entries(files)) writeFileSync(join(dir, name), text);
	const reports = readAsrs(dir, problems);
	return { reports, warnings: problems.warnings.join("\n"), errors: problems.errors.join("\n") };
}

test("overlapping exports give each report once, newest first", () => {
	const { reports, warnings } = read({
		"a.csv": HEAD + EARLY,
		"b.CSV": HEAD + EARLY + LATE,
		"c.pdf": "",
	});
	expect(warnings).toBe("");
	expect(reports.map(({ acn }) => acn)).toEqual(["2", "1"]);
	expect(reports[1]).toEqual({
		acn: "1",
		month: "2021-03",
		place: "AAA.Airport",
		state: "VA",
		aircraft: "Trainer",
		synopsis: "Two met.",
		narratives: ['I said "stop", then stopped.', "So did I."],
	});
});

test.each([
	["3,202113,AAA.Airport,VA,,,Text,,Text,", /a.csv:5: .*Date is "202113"/],
	["3,202101,AAA.Airport,VA,,,Cut sho", /a.csv:5: .*cut short/],
	["3,202101,AAA.Airport,VA,,,One, two,,Text,", /a.csv:5: .*more cells/],
])("a damaged row is left out, and fails only a release: %s", (row, message) => {
	const files = { "a.csv": HEAD + LATE + row };
	expect(read(files)).toMatchObject({
		reports: [{ acn: "2" }],
		warnings: expect.stringMatching(message),
		errors: "",
	});
	expect(read(files, true).errors).toMatch(message);
});

test("repeated columns go by their group, not their order", () => {
	const head = HEAD.replace("Aircraft 1,Aircraft 2", "Aircraft 2,Aircraft 1");
	expect(read({ "a.csv": head + EARLY }).reports[0].aircraft).toBe("Jet");
});

test("another kind of file is named as such", () => {
	expect(read({ "a.csv": "tail,model\n" }).warnings).toMatch(/not an ASRS export/);
});

test("no export is no fault, even in a release", () => {
	const [documents, problems] = [sampleDocuments(), new Problems(true)];
	const environment = jest.replaceProperty(process, "env", { ...process.env, SOURCES_DIR: "" });
	const { reports } = compileSafetyReports(documents, problems);
	environment.restore();
	expect([reports, problems.errors, problems.warnings]).toEqual([[], [], []]);
});

test("a base with no report at the airport itself gets its state's", () => {
	const { reports } = read({ "a.csv": HEAD + EARLY + LATE });
	const state = { code: "VA", name: "Virginia" };
	expect(reportsForBase(reports, { faaId: "AAA", state })).toEqual({ found: [reports[1]] });
	expect(reportsForBase(reports, { faaId: "BBB", state })).toEqual({
		found: reports,
		fromState: "Virginia",
	});
	expect(reportsForBase(reports, { faaId: "BBB" })).toEqual({ found: [] });
});

test.each([
	["Manassas", 38.721, -77.515, "VA"],
	["Martinsburg", 39.402, -77.983, "WV"],
	["Key West", 24.556, -81.76, "FL"],
	["Anchorage", 61.174, -149.998, "AK"],
	["Bermuda", 32.364, -64.679, undefined],
])("the state of %s", (_, lat, lon, code) => {
	expect(stateAt({ lat, lon })?.code).toBe(code);
});

describeWithSource("asrs", "the mirror's ASRS export", () => {
	test("it has 76 reports, and two of the sample's bases fall back on Virginia", () => {
		const problems = new Problems(true);
		const { reports, bases } = compileSafetyReports(sampleDocuments(), problems);
		const shown = bases.map((base) => {
			const { found, fromState } = reportsForBase(reports, base);
			return `${base.code} ${found.length} ${fromState ?? "own"}`;
		});
		expect([reports.length, problems.errors]).toEqual([76, []]);
		expect(shown).toEqual([
			"KHEF 2 own",
			"KJYO 4 own",
			"KRMN 17 Virginia",
			"KHWY 17 Virginia",
			"KOKV 1 own",
		]);
	});
});
