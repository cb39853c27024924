import { compileWith, procedureFile } from "@/testing/scratchSchool";

const GUIDE = procedureFile(`  - { id: glide, memory: true, text: "Hold {Vg}." }
  - { id: call, text: Call Mayday. }`);

/** The first item is on line 11. */
function compile(items, { models = "C172S", phase = "other", procedure = "" } = {}) {
	const file = `models: [${models}]
checklists:
  - id: trial
    title: Trial
    kind: normal
    phase: ${phase}
    sections:
      - title: Cabin
        ${procedure && `procedure: ${procedure}`}
        items:
${items.map((item) => `          - { ${item} }`).join("\n")}`;
	return compileWith({ "checklists/trial.yaml": file, "procedures/trial.yaml": GUIDE });
}

const item = (challenge, response, rest = "id: a") =>
	`challenge: "${challenge}", response: "${response}", ${rest}`;

test.each([
	["C172S", "Carburetor heat", "On", "engine is injected"],
	["PA-28-161", "Fuel selector", "BOTH", "which this selector lacks"],
	["C152", "Fuel pump", "On", "none is fitted"],
	["C172S", "Gear", "Down", "but it is fixed"],
	["C172S", "Propeller", "Full forward", "fixed-pitch"],
	["C172S", "Flaps", "25°", "sets flaps 25°"],
	["C172S", "Wing flaps", "In stages to 40°", "sets flaps 40°"],
	["C172S", "Flaps", "Full, at 100 KIAS", "above Vfe"],
	["PA-28R-201", "Gear", "Up at 120 KIAS", "above VloUp"],
	["C172S", "Rotate", "{Vrr}", "unknown placeholder {Vrr}"],
	["C172S", "Airspeed", "{VloUp}", "does not apply"],
])("%s: %s, %s is refused with file and line", (models, challenge, response, fault) => {
	const { errors } = compile([item(challenge, response)], { models });
	expect(errors).toContain("checklists/trial.yaml:11: error:");
	expect(errors).toContain(fault);
});

test("magnetos may be on BOTH in any airplane", () => {
	expect(compile([item("Magnetos", "BOTH")], { models: "PA-28-161, C152" }).errors).toBe("");
});

test("flaps are taken to move at the last speed named, against each tail's own limit", () => {
	const items = [item("Airspeed", "100 KIAS"), item("Flaps", "10°", "id: b")];
	expect(compile(items, { models: "C172N" }).errors).toMatch(/:12: .*above VfeFirst.*\(C172N\)$/);
});

test("a note is checked too", () => {
	const { errors } = compile([item("Power", "Idle", "id: a, note: Carb heat first.")]);
	expect(errors).toContain("engine is injected");
});

test("a landing in a retractable needs a gear check", () => {
	const { errors } = compile([item("Mixture", "Rich")], { models: "PA-28R-201", phase: "landing" });
	expect(errors).toMatch(/:3: error: a landing needs an item that checks the gear down/);
});

test("an unknown model, a repeated id, a missing response and an empty list are refused", () => {
	const one = item("Mixture", "Rich");
	expect(compile([one], { models: "C182" }).errors).toMatch(/:1: error: C182 is not in models/);
	expect(compile([one, one]).errors).toMatch(/:12: error: two items have the id "a"/);
	expect(compile(["id: a, challenge: Mixture"]).errors).toMatch(/:11: error: .*response/);
	expect(compile([`${one}, when: { wing: low }`]).errors).toContain("no item applies");
});

describe("against the procedure that a section names", () => {
	const glide = item("Airspeed", "{Vg}", "id: a, step: glide, memory: true");
	const call = item("Mayday", "Call", "id: b, step: call");
	const warnings = (items, procedure = "trial") =>
		compile(items, { procedure })
			.warnings.split("\n")
			.filter((line) => line.includes("checklists/"))
			.join("\n");

	test("a list that agrees draws no warning", () => expect(warnings([glide, call])).toBe(""));

	test.each([
		[[call, glide], 'has step "glide" before "call"'],
		[[glide.replace("{Vg}", "{Vy}")], 'says 74, but step "glide" does not'],
		[[glide.replace("true", "false")], "is not a memory item"],
		[[call], 'no item stands for memory step "glide"'],
		[[glide, call.replace("step: call", "step: shout")], 'has no step "shout"'],
	])("difference %#", (items, warning) => expect(warnings(items)).toContain(warning));

	test("a procedure that is gone", () => expect(warnings([call], "gone")).toContain('"gone"'));
});
