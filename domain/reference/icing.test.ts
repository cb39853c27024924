import fc from "fast-check";
import { icingText } from "@/i18n/icing";
import { icingFindings, readAir, relativeHumidity } from "./icing";

test.each([
	[20, 20, 100],
	[20, 10, 53],
	[30, 15, 40],
	[15, 13, 88],
	[0, -5, 69],
])("%d °C with a dew point of %d °C is %d percent humid", (celsius, dewPoint, percent) => {
	expect(relativeHumidity(celsius, dewPoint)).toBe(percent);
});

test.each([
	["carburetor", 21, 18, ["carburetorLikely"]],
	["carburetor", 22, 21, ["carburetorPossible"]],
	["carburetor", 20, 10, ["carburetorPossible"]],
	["carburetor", 38, 26, ["carburetorPossible"]],
	["carburetor", 30, 15, ["carburetorOffChart"]],
	["carburetor", -10, -11, ["carburetorLikely", "impactPossible"]],
	["injected", 15, 15, ["impactAloft"]],
	["injected", 2, -20, ["impactPossible"]],
])("%s at %d/%d", (induction, celsius, dewPoint, findings) => {
	expect(icingFindings(induction, celsius, dewPoint)).toEqual(findings);
});

test("every result warns, and moister air never warns less", () => {
	const rank = (celsius, dewPoint) =>
		["carburetorOffChart", "carburetorPossible", "carburetorLikely"].indexOf(
			icingFindings("carburetor", celsius, dewPoint)[0],
		);
	fc.assert(
		fc.property(fc.integer({ min: -30, max: 50 }), fc.nat(29), (celsius, spread) => {
			expect(rank(celsius, celsius - spread)).toBeGreaterThanOrEqual(
				Math.max(0, rank(celsius, celsius - spread - 1)),
			);
		}),
		{ seed: 1 },
	);
	for (const { title } of Object.values(icingText.findings))
		expect(title).toMatch(/High potential|is possible|not ruled out/);
});

test("air that is impossible, out of range or not a number gives no result", () => {
	expect(readAir({ temperature: "−2", dewPoint: "-3,5" }).values).toEqual({
		temperature: -2,
		dewPoint: -3.5,
	});
	expect(readAir({ temperature: "10" })).toEqual({ errors: {} });
	for (const dewPoint of ["11", "warm", "-99"])
		expect(readAir({ temperature: "10", dewPoint })).toEqual({
			errors: { dewPoint: expect.any(String) },
		});
});
