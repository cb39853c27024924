import { sampleDocuments, school } from "@/testing/sampleSchool";
import { compileWith, procedureFile } from "@/testing/scratchSchool";
import { describeWithSource } from "@/testing/sources";

const sheet = (check, ...maneuvers) =>
	`- id: first\n  certificate: private\n  check: ${check}\n  maneuvers:\n${maneuvers.map((id) => `    - ${id}\n`).join("")}`;

const scenario = (rest) =>
	`- id: one\n  title: One\n  certificate: private\n  situation: It is quiet.\n${rest}\n`;

test("the sample has a sheet for each check, and scenarios for each course", () => {
	const { sheets, scenarios } = sampleDocuments().stanEval;
	expect(sheets.map(({ check }) => check)).toEqual(
		Object.values(school.courses).flatMap(({ checks }) => checks),
	);
	expect(scenarios.length).toBeGreaterThanOrEqual(12);
	expect([...new Set(scenarios.map(({ certificate }) => certificate))]).toEqual(
		Object.keys(school.courses),
	);
});

test("a school needs neither file, and is told of a check without a sheet", () => {
	expect(compileWith().documents.stanEval).toEqual({ sheets: [], scenarios: [] });
	const { errors, warnings } = compileWith({
		"grade-sheets.yaml": sheet("Pre-solo check", "trial"),
	});
	expect(errors).toBe("");
	expect(warnings).toContain('"Right-seat check" has no grade sheet');
	expect(warnings).not.toContain("Pre-solo check");
});

test.each([
	[sheet("Solo check", "trial"), ':3: error: school.yaml has no private check "Solo check"'],
	[sheet("Pre-solo check", "trial", "loop"), ":6: error: loop is not a procedure of the guide"],
	[sheet("Pre-solo check", "trial", "trial"), ":6: error: trial is on this sheet twice"],
	[sheet("Pre-solo check", "later"), ":5: error: later is not taught by private stage 1"],
	[sheet("Pre-solo check", "trial").repeat(2), ":6: error: the id first is used twice"],
])("a faulty sheet is refused with its line (%#)", (text, message) => {
	const later = procedureFile("  - id: go\n    text: Go.").replace("private: 1", "private: 2");
	const { errors } = compileWith({ "grade-sheets.yaml": text, "procedures/later.yaml": later });
	expect(errors).toContain(`grade-sheets.yaml${message}`);
});

test.each([
	["  points: []", ":5: error: 0.points"],
	["  points:\n    - Glide at {Vglide}.", ":6: error: unknown placeholder {Vglide}"],
	["  points:\n    - Apply carburetor heat.", ":6: error: the text"],
	["  points: [Talk.]\n  procedures: [loop]", ":6: error: loop is not a procedure"],
])("a faulty scenario is refused with its line (%#)", (rest, message) => {
	expect(compileWith({ "scenarios.yaml": scenario(rest) }).errors).toContain(
		`scenarios.yaml${message}`,
	);
});

describeWithSource("cfr", "a scenario's rules", () => {
	test("must exist", () => {
		const text = scenario("  points: [Talk.]\n  rules: [14 CFR 91.151(z)]");
		expect(compileWith({ "scenarios.yaml": text }).errors).toContain(
			"scenarios.yaml:6: error: 14 CFR 91.151 has no paragraph",
		);
	});
});
