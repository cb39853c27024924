import fc from "fast-check";
import { snippetOf } from "./snippet";

const joined = (parts) => parts.map(({ text }) => text).join("");

test("marks the words, and shows where it cut", () => {
	const text = `${"Other words come first. ".repeat(12)}The pilot’s ceiling is low. ${"More follow. ".repeat(20)}`;
	const parts = snippetOf(text, new Set(["pilot", "ceiling"]));
	expect(parts.filter(({ marked }) => marked).map((part) => part.text)).toEqual([
		"pilot’s",
		"ceiling",
	]);
	expect(joined(parts)).toMatch(/^… .*\s…$/);
});

test("never cuts a figure from its fraction or its unit", () => {
	const piece = fc.constantFrom("1 1/2 miles", "12,500 feet", "ceiling", "the", "aircraft");
	fc.assert(
		fc.property(fc.array(piece, { minLength: 30, maxLength: 80 }), (pieces) => {
			const shown = joined(snippetOf(pieces.join(" "), new Set(["ceiling"])));
			expect(shown.replace(/1 1\/2 miles|12,500 feet/g, "")).not.toMatch(/\d/);
		}),
		{ seed: 3152, numRuns: 300 },
	);
});
