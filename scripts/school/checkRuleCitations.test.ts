import { Problems } from "@/scripts/shared/problems";
import { describeWithSource } from "@/testing/sources";
import { checkRuleCitations } from "./checkRuleCitations";

function check(...rules) {
	const problems = new Problems();
	const placeOf = (_key, index) => ({ file: "takeoff.yaml", line: index + 1 });
	checkRuleCitations([{ procedure: { rules }, placeOf }], problems);
	return problems;
}

describeWithSource("cfr", "with the sources", () => {
	test("a section or paragraph that does not exist is an error at its line", () => {
		expect(
			check("14 CFR 91.103(b)", "14 CFR 91.103(z)", "14 CFR 91.104", "AIM 4-3-99", "14 CFR 61")
				.errors,
		).toEqual([
			"takeoff.yaml:2: error: 14 CFR 91.103 has no paragraph (z)",
			"takeoff.yaml:3: error: 14 CFR 91.104 does not exist in this edition",
			"takeoff.yaml:4: error: AIM 4-3-99 does not exist in this edition",
		]);
	});
});

test("without the sources a citation is only a warning", () => {
	const environment = jest.replaceProperty(process, "env", { ...process.env, SOURCES_DIR: "" });
	const { errors, warnings } = check("14 CFR 91.104");
	environment.restore();
	expect([errors, warnings]).toEqual([
		[],
		[expect.stringMatching(/^takeoff.yaml:1: warning: 14 CFR 91.104/)],
	]);
});
