import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { listContents } from "@/db/sections";
import { sectionText } from "@/domain/library/plainText";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";
import { Problems } from "@/scripts/shared/problems";
import { anchorsOf, cfrPart, paragraphs } from "@/testing/library";
import { scratchFolder } from "@/testing/scratchFolder";
import { libraryTarget } from "./libraryTarget";
import { lostWords } from "./lostWords";
import { parseAim } from "./parseAim";
import { readSources } from "./readSources";

const parse = (body) => cfrPart(7, [["7.1", "Flying", body]]);
const section = (body) => parse(body).sections[1];
const listed = (labels) => section(paragraphs(...labels.map((label) => `(${label}) Text.`)));

describe("the paragraph tree", () => {
	test.each([
		["h 1 2 i ii i j", "(h) (h)(1) (h)(2) (h)(2)(i) (h)(2)(ii) (i) (j)"],
		["h 1 2 i", "(h) (h)(1) (h)(2) (i)"],
		["h 1 2 i 1 2", "(h) (h)(1) (h)(2) (i) (i)(1) (i)(2)"],
		["h 1 i ii 2", "(h) (h)(1) (h)(1)(i) (h)(1)(ii) (h)(2)"],
	])("%s", (labels, anchors) => {
		expect(anchorsOf(listed([..."abcdefg", ...labels.split(" ")])).slice(7)).toEqual(
			anchors.split(" "),
		);
	});

	test("any well-formed tree comes back from its designators", () => {
		const series = [[..."abcdefghijkl"], [..."123"], ["i", "ii", "iii", "iv", "v"], [..."ABC"]];
		const tree = (depth) => {
			const maxLength = series[depth].length;
			const child = depth === 3 ? fc.constant([]) : fc.oneof(fc.constant([]), tree(depth + 1));
			return fc.array(child, { minLength: 2, maxLength, size: "max" });
		};
		const paths = (nodes, above = []) =>
			nodes.flatMap((children, index) => {
				const path = [...above, series[above.length][index]];
				return [path, ...paths(children, path)];
			});
		const property = fc.property(tree(0), (nodes) => {
			const all = paths(nodes);
			expect(anchorsOf(listed(all.map((path) => path.at(-1))))).toEqual(
				all.map((path) => `(${path.join(")(")})`),
			);
		});
		fc.assert(property, { seed: 4, numRuns: 60 });
	});

	test("one element opens two levels, and flush text returns to the parent", () => {
		const { blocks } = section(
			`${paragraphs("(a) <I>Wind.</I> (1) Light;", "(2) Strong.")}<FP>Both count.</FP>`,
		);
		expect(blocks.map(({ anchor, text }) => `${anchor} ${text}`)).toEqual([
			"(a) Wind.",
			"(a)(1) Light;",
			"(a)(2) Strong.",
			"(a) Both count.",
		]);
	});
});

test("a fraction or an exponent never runs into the digit before it", () => {
	const body = paragraphs(
		"2<FR>1/2</FR> miles, 1<sup>1</sup>⁄<sub>4</sub> miles, 10<SU>3</SU> feet",
	);
	expect(sectionText(section(body))).toBe("2\u00a01/2 miles, 1\u00a01/4 miles, 10³ feet");
});

test("a cell that spans rows keeps later cells in their columns", () => {
	const rows = '<TR><TD rowspan="2">Day</TD><TD>1</TD><TD>2</TD></TR><TR><TD>3</TD><TD>4</TD></TR>';
	expect(sectionText(section(`<DIV><TABLE>${rows}</TABLE></DIV>`))).toBe("Day | 1 | 2\n | 3 | 4");
});

test("an AIM list is lettered by its class, and one in a box adds no paragraph", () => {
	const box = '<aside class="note-box"><ol class="ol level-two"><li>Boxed</li></ol></aside>';
	const list = `<ol class="ol level-one"><li><strong>TAIL.</strong>Long<ol class="ol level-two" type="a"><li>Inner${box}</li></ol></li></ol>`;
	const page = `<h1 class="chapter-title">Chapter 2. Kites</h1><h2 class="section-title">Section 1. Tails</h2>
		<div class="body conbody"><h4 class="paragraph-title">2-1-1. Length</h4>${list}</div>`;
	const { blocks } = parseAim(page, "chap2_section_1.html").sections[2];
	expect(blocks.map(({ anchor, marker, text }) => `${anchor} ${marker} ${text}`)).toEqual([
		"(a) a. TAIL. Long",
		"(a)(1) 1. Inner",
		"(a)(1) 1. Boxed",
	]);
});

describe("faults in a source", () => {
	const before = process.env.SOURCES_DIR;
	afterEach(() => {
		if (before === undefined) delete process.env.SOURCES_DIR;
		else process.env.SOURCES_DIR = before;
	});
	const read = (xml, problems) => {
		process.env.SOURCES_DIR = scratchFolder();
		mkdirSync(join(process.env.SOURCES_DIR, "cfr"));
		writeFileSync(join(process.env.SOURCES_DIR, "cfr/title-14-part-7.xml"), xml);
		return readSources(problems, ["cfr-14"]);
	};
	const part = (body) =>
		`<DIV5 N="7"><HEAD>PART 7—KITES</HEAD><DIV8 N="7.1"><HEAD>§ 7.1 Tails.</HEAD>${body}</DIV8></DIV5>`;

	test("a word or a digit that the sections lack is named", () => {
		const parsed = parse(paragraphs("Stay 500 feet below the cloud."));
		expect(lostWords(parsed)).toEqual([]);
		parsed.sections[1].blocks[0].text = "Stay 50 feet the cloud.";
		expect(lostWords(parsed)).toEqual(["0", "below"]);
	});

	test("an unknown element keeps its text, warns, and fails a release", () => {
		const [usual, release] = [new Problems(), new Problems(true)];
		expect(sectionText(read(part("<NEW>Kept</NEW>"), usual)[2])).toBe("Kept");
		read(part("<NEW>Kept</NEW>"), release);
		expect([usual.errors, usual.warnings]).toEqual([
			[],
			[expect.stringContaining("unknown element <NEW>")],
		]);
		expect(release.errors).toEqual([expect.stringContaining("title-14-part-7.xml")]);
	});

	test("a figure that may have run together is reported, and left as it is", () => {
		const problems = new Problems();
		expect(sectionText(read(part("<P>Add 11/2 to it.</P>"), problems)[2])).toBe("Add 11/2 to it.");
		expect(problems.warnings).toEqual([expect.stringContaining('"11/2" in 14 CFR 7.1')]);
	});

	test("a file cut short leaves its source out", () => {
		const problems = new Problems();
		expect(read(part("<P>Text</P>").slice(0, -20), problems)).toEqual([]);
		expect(problems.warnings).toEqual([expect.stringContaining("14 CFR was left out")]);
	});

	test("library.db is built with no sources", async () => {
		process.env.SOURCES_DIR = "";
		const [file, problems] = [join(scratchFolder(), "library.db"), new Problems()];
		await libraryTarget.build(file, problems);
		expect(problems.errors).toEqual([]);
		expect(problems.warnings).toContainEqual(expect.stringContaining("npm run content:fetch"));
		expect(await listContents(openNodeDatabase(file))).toEqual([]);
	});
});
