import fc from "fast-check";
import { excerptOf, pathsUpFrom } from "./excerpt";
import { citationOf, indexOfAnchor, isWithin, targetOf } from "./paths";
import { phrasesOf } from "./runs";
import { splitLongTables } from "./tables";

const blocks = ["(a)", "(a)(1)", "(a)(1)(i)", "(a)(1)(i)(A)", "(a)(10)", "(b)"].map((anchor) => ({
	kind: "paragraph",
	anchor,
	marker: anchor.match(/\(\w+\)$/)[0],
	text: "Text.",
}));

test("a citation splits into section and paragraph, and joins again", () => {
	expect(targetOf("14 CFR 61.109(a)(5)(ii)")).toEqual({ id: "14 CFR 61.109", at: "(a)(5)(ii)" });
	expect(citationOf(targetOf("14 CFR 121.344a(b)"))).toBe("14 CFR 121.344a(b)");
	expect(citationOf({ id: "14 CFR 1.1", at: "Night" })).toBe("14 CFR 1.1 Night");
});

test("a paragraph that does not exist opens at the nearest one above it", () => {
	const asked = ["(a)(1)(i)(a)", "(a)(7)(ii)", "(z)", "(", undefined];
	expect(asked.map((at) => indexOfAnchor(blocks, at))).toEqual([
		3,
		0,
		undefined,
		undefined,
		undefined,
	]);
});

test("an excerpt holds a paragraph and what is under it", () => {
	expect(excerptOf({ blocks }, "(a)(1)")).toBe("(1) Text.\n(i) Text.\n(A) Text.");
	expect(pathsUpFrom(blocks, "(a)(1)(i)")).toEqual(["(a)(1)(i)", "(a)(1)", "(a)", ""]);
	expect(isWithin("Night vision", "Night")).toBe(false);
});

test("marks and a query never change the text", () => {
	const mark = fc.record({
		kind: fc.constantFrom("bold", "sub", "term"),
		from: fc.nat(30),
		to: fc.nat(30),
	});
	const property = fc.property(
		fc.string({ maxLength: 40 }),
		fc.array(mark),
		fc.string({ maxLength: 2 }),
		(text, marks, query) => {
			const runs = phrasesOf({ text, marks }, query).flatMap((phrase) => phrase.runs);
			expect(runs.map((run) => run.text).join("")).toBe(text);
		},
	);
	fc.assert(property, { seed: 4 });
});

test("each piece of a long table stands under the column names", () => {
	const head = [{ text: "Name", header: true }];
	const body = Array.from({ length: 45 }, (_, row) => [{ text: String(row) }]);
	const pieces = splitLongTables([{ kind: "table", caption: { text: "" }, rows: [head, ...body] }]);
	expect(pieces.map(({ rows }) => rows[0])).toEqual([head, head, head]);
	expect(pieces.flatMap(({ rows }) => rows.slice(1))).toEqual(body);
});
