import { sectionText } from "@/domain/library/plainText";
import { marksOf } from "@/testing/library";
import { lostWords } from "./lostWords";
import { mendFigures } from "./mendFigures";
import { parseAim } from "./parseAim";

function read(markup, number = "2-1-1") {
	const page = `<h1 class="chapter-title">Chapter 2. Kites</h1><h2 class="section-title">Section 1. Tails</h2>
		<div class="body conbody"><h4 class="paragraph-title">${number}. Length</h4><p>${markup}</p></div>`;
	const parsed = parseAim(page, "chap2_section_1.html");
	expect(lostWords(parsed)).toEqual([]);
	const section = parsed.sections[2];
	const doubts = mendFigures(section);
	return { section, doubts, text: sectionText(section).replaceAll("\u00a0", "~") };
}

test.each([
	['1<sup class="ph sup">1</sup>/<sub class="ph sub">2</sub> turns', "1~1/2 turns"],
	["2<sup>3/</sup><sub>4 </sub>turns", "2~3/4 turns"],
	["1 <sup>1</sup>/4 turns", "1~1/4 turns"],
	["3 miles<sup>1 </sup>or 10<sup>3</sup>", "3 miles¹ or 10³"],
	["10<sup>0.1</sup> and 10<sup>2 n</sup> on the 1<sup>st</sup>", "10^0.1 and 10^(2 n) on the 1st"],
	["10<sub>2</sub> and V<sub>2</sub>", "10₂ and V2"],
	["11/2 minutes, 23/4SM, 121/2-inch", "1~1/2 minutes, 2~3/4SM, 12~1/2-inch"],
	["1/2mile, 11/4miles, 1/3 to2/3, 1 1/2 miles", "1/2 mile, 1~1/4 miles, 1/3 to 2/3, 1~1/2 miles"],
])("%s reads %s", (markup, text) => {
	expect(read(markup)).toMatchObject({ text, doubts: [] });
});

test.each([
	"runway 9/27, 20/2 or 13/31 on 11/22",
	"on 11/2/2025",
	"11/16 inch and 15/16 inch",
	"20/40 vision, 24/7, 50/50 percent",
	"0920/0922 1/2SM",
	"200-1/2 mile",
])("%s is left alone", (text) => {
	expect(read(text)).toMatchObject({ text, doubts: [] });
});

test("what is not certain is reported unchanged", () => {
	const text = "On 11/2 use 122.7501 within 3 miles1 at 2,5002.";
	expect(read(text)).toMatchObject({ text, doubts: ["11/2", "122.7501", "miles1", "2,5002"] });
});

test("a listed footnote mark is raised in its own section only", () => {
	expect(read("123.4001", "4-1-11").text).toBe("123.400¹");
	expect(read("123.4001").text).toBe("123.4001");
});

test("a repair leaves the marks on their words", () => {
	const { section } = read("<em>11/2 minutes</em> or 21/2 miles, <strong>no more</strong>");
	expect(
		[...marksOf(section, "italic"), ...marksOf(section, "bold")].map(({ text }) => text),
	).toEqual(["1\u00a01/2 minutes", "no more"]);
});
