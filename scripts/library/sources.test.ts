import { readFileSync } from "node:fs";
import { join } from "node:path";
import { blockText, sectionText } from "@/domain/library/plainText";
import { readingLists } from "@/domain/library/readingLists";
import { Problems } from "@/scripts/shared/problems";
import { anchorsOf, marksOf } from "@/testing/library";
import { describeWithSource } from "@/testing/sources";
import { lostWords } from "./lostWords";
import { markSections } from "./markSections";
import { parseAim } from "./parseAim";
import { parseCfr } from "./parseCfr";
import { parseGlossary } from "./parseGlossary";
import { readSources } from "./readSources";

describeWithSource("cfr", "the library's sources", () => {
	const problems = new Problems(true);
	const library = {};
	beforeAll(() => {
		library.sections = readSources(problems);
		library.definitions = markSections(library.sections);
	}, 180_000);
	const get = (id) => library.sections.find((section) => section.id === id);
	const matching = (pattern) => library.sections.filter(({ id }) => pattern.test(id));
	const definedIn = (id, text) =>
		marksOf(get(id), "term")
			.filter((mark) => mark.text === text)
			.map(({ definition }) => library.definitions[definition - 1].section.id)[0];

	test("no word is lost and no element is unknown", () => expect(problems.errors).toEqual([]));

	test("no figure is left in doubt", () => expect(problems.warnings).toEqual([]));

	test.each([
		["AIM 5-3-8", "MSL: 1\u00a01/2 minutes"],
		["AIM 4-1-11", "123.400¹ 123.450²"],
		["AIM 5-1-6", "3407/10615³"],
		["AIM 5-4-20", "1/2 mile"],
		["AIM 7-1-28", "OVC010CB 18/16"],
		["14 CFR 1.1", "(ρ0/ρ)^(1/2)"],
		["14 CFR 34.25", "10^(3+2.9r0^-0.274)"],
		["14 CFR 93.53", "Runway 16/34"],
		["14 CFR 121.183", "0.013 Vso² feet"],
		["49 CFR 830.15", "6120.1/2"],
	])("%s reads %s", (id, figure) => expect(sectionText(get(id))).toContain(figure));

	test("the CFR's counts", () => {
		expect(matching(/^14 CFR \d+\./)).toHaveLength(4272);
		expect(matching(/^14 CFR \d+ /)).toHaveLength(152);
		const parts = [1, 43, 61, 67, 68, 71, 91, 141, 830, 1540, 1552];
		const counts = parts.map((part) => matching(new RegExp(`CFR ${part}\\.`)).length);
		expect(counts).toEqual([3, 13, 149, 36, 6, 15, 286, 49, 6, 20, 16]);
	});

	test("the AIM's and the glossary's counts", () => {
		const levels = [/^AIM \d+$/, /^AIM \d+-\d+$/, /^AIM \d+-\d+-/, /^AIM Appendix/];
		expect(levels.map((level) => matching(level).length)).toEqual([11, 47, 432, 5]);
		const blocks = matching(/^AIM/).flatMap((section) => section.blocks);
		const count = (kind, box) =>
			blocks.filter((block) => block.kind === kind && (!box || block.box === box)).length;
		expect([count("figure"), count("table")]).toEqual([244, 118]);
		const boxes = ["note", "caution", "example", "reference", "phraseology"];
		expect(boxes.map((box) => count("heading", box))).toEqual([414, 9, 219, 153, 16]);
		expect(library.definitions.filter(({ reach }) => reach === "aim")).toHaveLength(1561);
	});

	test("the 91.155 table keeps its rows and columns", () => {
		const table = get("14 CFR 91.155").blocks.find(({ kind }) => kind === "table");
		expect(table.rows.every((row) => row.length === 3)).toBe(true);
		expect(blockText(table).split("\n")).toEqual(
			expect.arrayContaining([
				"Class B | 3 statute miles | Clear of Clouds.",
				"Class C | 3 statute miles | 500 feet below. 1,000 feet above. 2,000 feet horizontal.",
				"Day | 1/2 statute mile | Clear of clouds",
			]),
		);
	});

	test("designators: roman, then letter, and the italic levels", () => {
		expect(anchorsOf(get("14 CFR 61.51")).join(" ")).toContain("(h)(2)(i) (h)(2)(ii) (i) (i)(1)");
		expect(anchorsOf(get("14 CFR 91.205")).slice(-2)).toEqual(["(h)(7)", "(i)"]);
		expect(anchorsOf(get("14 CFR 91.107"))).toContain("(a)(3)(iii)(B)(2)(ii)");
		expect(anchorsOf(get("14 CFR 61.1"))).toContain("(b) Cross-country time (ii)(B)");
	});

	test("no paragraph of the rules that pilots train under is at an unusual level", () => {
		const usual = /^\([a-z]+\)(\(\d+\)(\([ivx]+\)(\([A-Z]\)(\(\d+\)(\([ivx]+\))?)?)?)?)?$| /;
		const odd = matching(/^14 CFR (43|61|67|68|91|141)\./).flatMap((section) =>
			anchorsOf(section).flatMap((anchor) => (usual.test(anchor) ? [] : section.id + anchor)),
		);
		expect(odd).toEqual([]);
	});

	test("sections are in the order of their numbers", () => {
		expect(matching(/^14 CFR (61\.1|61\.101|91\.3|91\.13)$/).map(({ id }) => id.slice(7))).toEqual([
			"61.1",
			"61.101",
			"91.3",
			"91.13",
		]);
	});

	test("editorial notes are set apart, and a subscript is kept", () => {
		expect(get("14 CFR 61.51").blocks[0].box).toBe("editorial");
		const speed = get("14 CFR 1.2").blocks.find(({ defines }) => defines?.[0] === "VNE");
		expect(speed.marks).toContainEqual({ kind: "sub", from: 1, to: 3 });
	});

	test("the definition that governs", () => {
		expect(definedIn("14 CFR 91.155", "flight visibility")).toBe("14 CFR 1.1");
		expect(definedIn("14 CFR 61.109", "flight training")).toBe("14 CFR 61.1");
		expect(definedIn("14 CFR 91.303", "aerobatic flight")).toBe("14 CFR 91.303");
		expect(definedIn("14 CFR 61.93", "solo flight")).toBe("14 CFR 61.87");
		expect(definedIn("49 CFR 830.5", "aircraft accident")).toBe("49 CFR 830.2");
		expect(definedIn("AIM 4-1-13", "ATIS")).toBe("PCG AUTOMATIC TERMINAL INFORMATION SERVICE");
		expect(definedIn("AIM 3-2-3", "CFR")).toBeUndefined();
	});

	test.each([
		["AIM 5-3-8", "HF", undefined],
		["AIM 1-1-8", "DH", undefined],
		["AIM 5-4-20", "DH", "PCG DECISION HEIGHT"],
		["AIM 1-1-9", "CAT", undefined],
		["AIM 7-1-23", "CAT", "PCG CLEAR AIR TURBULENCE"],
		["AIM 5-4-16", "LDA", undefined],
		["AIM 4-3-6", "LDA", "PCG LANDING DISTANCE AVAILABLE"],
		["AIM 5-4-20", "TAS", undefined],
		["AIM 7-3-3", "CTA", undefined],
		["AIM 7-1-18", "UA", undefined],
	])("in %s, %s is marked only where it means the glossary's entry", (id, short, entry) => {
		expect(sectionText(get(id))).toContain(short);
		expect(definedIn(id, short)).toBe(entry);
	});

	test("parts 61 and 91 borrow definitions only from themselves and part 1", () => {
		for (const part of [61, 91]) {
			const marks = matching(new RegExp(`^14 CFR ${part}\\.`)).flatMap((section) =>
				marksOf(section, "term"),
			);
			const homes = new Set(
				marks.map(({ definition }) => library.definitions[definition - 1].section.parent),
			);
			expect([...homes].sort()).toEqual(["14 CFR 1", `14 CFR ${part}`]);
		}
	});

	test("every section of a reading list exists", () => {
		const missing = Object.values(readingLists)
			.flat()
			.filter((id) => !get(id) || /Reserved/.test(get(id).title));
		expect(missing).toEqual([]);
	});
});

describeWithSource("samples", "the publishers' own markup", (folder) => {
	const whole = (parse, name) => {
		const parsed = parse(readFileSync(join(folder, name), "utf8"), name.split("/")[1]);
		expect([...parsed.unknown, ...lostWords(parsed)]).toEqual([]);
		return parsed.sections.filter(({ container }) => !container);
	};

	test("an eCFR response", () => {
		const sections = whole((xml) => parseCfr(xml, "14"), "ecfr/title-14-part-135-2025-01.xml");
		expect(sections).toContainEqual(
			expect.objectContaining({ id: "14 CFR 135.1", title: "Applicability" }),
		);
	});

	test("AIM pages", () => {
		const sections = whole(parseAim, "aim_html/chap4_section_1.html");
		expect(sections.map(({ id }) => id.slice(4))).toEqual([
			"4-1-1",
			"4-1-2",
			"4-1-9",
			"4-1-15",
			"4-1-20",
		]);
		expect(sectionText(sections[4])).toContain("IDENT. Engage");
		expect(whole(parseAim, "aim_html/appendix_1.html")[0].blocks.map(({ kind }) => kind)).toContain(
			"figure",
		);
		expect(sectionText(whole(parseAim, "aim_html/appendix_3.html")[0])).toContain("AAWU | ");
	});

	test("glossary pages", () => {
		const letters = [..."knot"].map((letter) =>
			whole(parseGlossary, `pcg_html/glossary-${letter}.html`),
		);
		const entries = letters.map(
			(sections) =>
				sections.flatMap(({ blocks }) => blocks.filter(({ defines }) => defines)).length,
		);
		expect(entries).toEqual([1, 8, 44, 1]);
		expect(letters.flat().map(({ id }) => id.slice(4))).toEqual(
			expect.arrayContaining([
				"NAT HLA",
				"NAVSPEC",
				"NEGATIVE",
				"NIGHT",
				"NIGHT [ICAO]",
				"OFF-ROUTE VECTOR",
				"OUTER AREA",
			]),
		);
	});
});
