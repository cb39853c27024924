import fc from "fast-check";
import { screenfulsAround } from "./screenfuls";

test("screenfuls hold every item once, in order, and one begins at the start", () => {
	const sizes = fc.array(fc.nat(40), { minLength: 1, maxLength: 60 });
	fc.assert(
		fc.property(sizes, fc.nat(), (lines, any) => {
			const start = any % lines.length;
			const { spans, opening } = screenfulsAround(lines, start, 25);
			const indexes = [...lines.keys()];
			expect(spans.flatMap(({ from, to }) => indexes.slice(from, to))).toEqual(indexes);
			expect(spans[opening].from).toBe(start);
		}),
		{ seed: 1 },
	);
});

test("a screenful ends with the item that fills it", () => {
	expect(screenfulsAround([10, 10, 10, 30, 5], 0, 25).spans.map(({ to }) => to)).toEqual([3, 4, 5]);
});
