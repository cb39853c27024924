import fc from "fast-check";
import { readCitation } from "./citation";

const seeded = { seed: 91155, numRuns: 500 };
const readings = (query) => readCitation(query)?.readings ?? [];
const dash = fc.constantFrom("-", "‐", "–", "—", " ", ".");

test.each([
	["61.57c", "14 CFR 61.57", "(c)"],
	["61.109a5ii", "14 CFR 61.109", "(a)(5)(ii)"],
	["91.107(A)(3)(iii)(b)", "14 CFR 91.107", "(a)(3)(iii)(B)"],
	["91.155(", "14 CFR 91.155", undefined],
	["91.155 (b", "14 CFR 91.155", "(b)"],
	["121.344a", "14 CFR 121.344a", undefined],
	["91155", "14 CFR 91.155", undefined],
	["14 C.F.R. § 91.3", "14 CFR 91.3", undefined],
	["part 91, section 3", "14 CFR 91.3", undefined],
	["NTSB 830", "49 CFR 830", undefined],
	["14 cfr part 61", "14 CFR 61", undefined],
	["appendix B to part 141", "14 CFR 141 Appendix B", undefined],
	["43 app. a", "14 CFR 43 Appendix A", undefined],
	["AIM 4-3-13b1", "AIM 4-3-13", "(b)(1)"],
	["aim chapter 4", "AIM 4", undefined],
	["aim 4-3", "AIM 4-3", undefined],
	["pcg ceiling", "PCG CEILING", undefined],
	["what does 91.213(d) say?", "14 CFR 91.213", "(d)"],
])("%s is %s", (query, id, at) => {
	expect(readings(query)).toContainEqual({ id, at });
});

test.each(["1-2-3 rule", "1.3 vso", "class b", "part 61 solo", ""])(
	"%j is no citation",
	(query) => {
		expect(readCitation(query)).toBeUndefined();
	},
);

test("every spelling of a rule's number names it and its paragraph", () => {
	const prefix = fc.constantFrom(
		"",
		"§",
		"§ ",
		"FAR ",
		"far",
		"14 CFR ",
		"14cfr",
		"14 CFR § ",
		"sec. ",
		"Part ",
	);
	const levels = fc.constantFrom([], ["a"], ["i"], ["c", "1"], ["h", "2", "iv"]);
	const number = fc.integer({ min: 1, max: 1599 });
	fc.assert(
		fc.property(
			prefix,
			fc.constantFrom(1, 43, 61, 91, 141),
			dash,
			number,
			levels,
			fc.boolean(),
			(before, part, mark, section, path, bracketed) => {
				const at = path.map((level) => `(${level})`).join("");
				const query = ` ${before}${part}${mark}${section}${bracketed ? at : path.join("")} `;
				expect(readings(query)).toContainEqual({
					id: `14 CFR ${part}.${section}`,
					at: at || undefined,
				});
			},
		),
		seeded,
	);
});

test("every spelling of an AIM paragraph names it", () => {
	const number = fc.integer({ min: 1, max: 29 });
	const prefix = fc.constantFrom("", "aim", "AIM ", "A.I.M. ", "AIM para ", "AIM ¶ ");
	fc.assert(
		fc.property(
			prefix,
			fc.tuple(fc.integer({ min: 1, max: 11 }), number, number),
			dash,
			(before, numbers, mark) => {
				expect(readings(before + numbers.join(mark))).toEqual([{ id: `AIM ${numbers.join("-")}` }]);
			},
		),
		seeded,
	);
});
