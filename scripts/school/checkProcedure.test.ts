import { compileWith, procedureFile } from "@/testing/scratchSchool";
import { describeWithSource } from "@/testing/sources";

const errorsOf = (steps, options) =>
	compileWith({ "procedures/trial.yaml": procedureFile(steps, options) }).errors;
const step = (text, when = "") =>
	`  - id: go\n    text: ${text}${when && `\n    when: { ${when} }`}`;

test.each([
	["Climb at {Vyy}.", "", /trial.yaml:7: error: unknown placeholder \{Vyy\}/],
	["Climb at {Vy.", "", /trial.yaml:7: .*malformed/],
	["Carb heat on.", "", /trial.yaml:7: .*carburetor heat.*C172R, C172S/],
	["Fuel selector BOTH.", "", /BOTH.*\(C152, PA-28-161, PA-28-181, PA-28R-201\)/],
	["Magnetos checked, then fuel selector to BOTH.", "", /BOTH.*C152/],
	["Set flaps 25°.", "", /flaps 25°, but the stops are 10, 20, 30 \(C152, C172R, C172S/],
	["Select 20° of flaps.", "wing: low", /flaps 20°, but the stops are 10, 25, 40/],
	["At 100 KIAS, set flaps {flapsFull}.", "", /flaps 30° at 100, above Vfe of 85 KIAS/],
	["Fly {Vno}. Extend flaps {flapsFirst}.", "", /at 129, above VfeFirst of 110 KIAS/],
	[
		"At {Vle}, raise the gear.",
		"gear: retractable",
		/raises the gear at 129, above VloUp of 107 KIAS/,
	],
	["Gear down.", "", /it is fixed/],
	["Enter the spin to the left.", "", /spins are prohibited \(PA-28-161, PA-28-181, PA-28R-201\)/],
	["Electric fuel pump on.", "", /none is fitted \(C152, C172N/],
	["Standby battery off.", "", /panel is not glass .*C172R, C172S N022PR, PA/],
	["Lock the primer.", "", /hand primer, but none is fitted \(C172R, C172S.*PA-28R-201\)/],
	["Open the alternate air.", "induction: injected", /no lever for it \(C172R, C172S/],
	["Select the fuller tank.", "", /only ON and OFF \(C152\)/],
	["[{ text: Go. }, { when: { wing: low }, text: Stop. }]", "", /hides those after it/],
	["Stay below {VloUp}.", "", /does not apply to the airplane/],
	["Go.", "gear: floats", /trial.yaml:8: .*gear/],
	["Go.", "base: KXXX", /KXXX is not in bases.csv/],
	["{Vr} is the speed.", "", /trial.yaml:7: .*quotation marks/],
])("refuses %j", (text, when, expected) => expect(errorsOf(step(text, when))).toMatch(expected));

test.each([
	"Magnetos to BOTH.",
	"Below {VfeFirst}, set flaps {flapsFirst}.",
	"Never enter a spin on purpose.",
])("accepts %j", (text) => expect(errorsOf(step(text))).toBe(""));

test("a landing must check a retractable gear", () => {
	expect(errorsOf(step("Land."), { phase: "landing" })).toMatch(
		/checks the gear down \(PA-28R-201\)/,
	);
	const checked = `${step("Land.")}\n  - { id: gear, when: { gear: retractable }, text: Three green lights. }`;
	expect(errorsOf(checked, { phase: "landing" })).toBe("");
});

test("a step's id may repeat only across variants", () => {
	expect(errorsOf(`${step("One.")}\n${step("Two.")}`)).toMatch(
		/trial.yaml:9: error: two steps have the id "go"/,
	);
	expect(errorsOf(`${step("One.", "wing: high")}\n${step("Two.", "wing: low")}`)).toBe("");
});

test.each([
	['step: go, prompt: Speed?, answer: "{Vy}", wrong: ["{Vy}", "{Vx}"]', /equals or overlaps/],
	[
		'step: go, prompt: Speed?, answer: "{Vapp}", wrong: [65 KIAS, 99 KIAS]',
		/"65 KIAS" equals or overlaps the answer "60–70 KIAS"/,
	],
	["step: go, prompt: Which?, answer: Left, wrong: [Right, right]", /is repeated/],
	['step: go, prompt: "Is it {Vy}?", answer: "{Vy}"', /gives away/],
	["step: go, prompt: Speed?, answer: Fast, typed: true", /not one number/],
	["step: gone, prompt: Why?, answer: Because", /trial.yaml:9: error: no step has the id "gone"/],
])("refuses the question { %s }", (fields, expected) =>
	expect(errorsOf(step("Go."), { rest: `questions:\n  - { id: q, ${fields} }` })).toMatch(expected),
);

test("an answer's figure must be in its step", () => {
	const warningsOf = (answer) => {
		const rest = `questions:\n  - { id: q, step: go, prompt: Speed?, answer: "${answer}" }`;
		return compileWith({ "procedures/trial.yaml": procedureFile(step("Fly {Vy}."), { rest }) })
			.warnings;
	};
	expect(warningsOf("{Vx}")).toMatch(/trial.yaml:9: .*uses \{Vx\}, but step "go" does not/);
	expect(warningsOf("{Vy+5}")).not.toMatch(/the answer uses/);
});

describeWithSource("acs", "tolerances", () => {
	test("one that the certificate's own task lacks draws a warning", () => {
		const rest =
			"acs: [PA.IV.A, CA.IV.A]\ntolerances:\n  private:\n    - Vy +10/−5 knots.\n    - Vy ±5 knots.";
		const { warnings } = compileWith({
			"procedures/trial.yaml": procedureFile(step("Go."), { rest }),
		});
		expect(warnings).toMatch(/trial.yaml:12: warning: ±5 knots is in no private task/);
		expect(warnings).not.toMatch(/trial.yaml:11/);
	});
});

describeWithSource("handbooks/afh-3c-toc.csv", "handbook references", () => {
	test("a wrong page or section is refused", () => {
		const rest =
			"handbooks:\n  - { book: AFH, section: Normal Takeoff, page: 6-9 }\n  - { book: AFH, section: Barrel Rolls, page: 6-3 }";
		const errors = errorsOf(step("Go."), { rest });
		expect(errors).toMatch(/trial.yaml:9: .*is on page 6-3, not 6-9/);
		expect(errors).toMatch(/trial.yaml:10: .*not in the contents list/);
	});
});
