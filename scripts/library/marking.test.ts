import { cfrPart, marksOf, paragraphs } from "@/testing/library";
import { markSections } from "./markSections";

const definitions = [
	"<I>Kite</I> means a tethered frame.",
	"<I>Kite line (KL)</I> means the tether.",
	"<I>Person</I> means anyone.",
	"<I>Class</I> means a grouping.",
	"<I>Gust</I> means a wind, as in § 7.9 of this chapter.",
];

function marked(...texts) {
	const sections = [
		cfrPart(1, [["1.1", "General definitions", paragraphs(...definitions)]]),
		cfrPart(7, [
			[
				"7.1",
				"Definitions",
				paragraphs(
					"As used in this part:",
					"<I>Gust</I> has the meaning in § 1.1 of this chapter.",
				),
			],
			["7.2", "Flying", paragraphs(...texts)],
			["7.3", "Landing", paragraphs("(a) One.", "(1) Two.", "(2) Three.", "(b) A gust.")],
		]),
		cfrPart(8, [["8.1", "Towing", paragraphs("A gust.")]]),
		cfrPart(830, [["830.1", "Reports", paragraphs("A kite in a gust.")]], "49"),
	].flatMap((part) => part.sections);
	const found = markSections(sections);
	const marks = (id, kind) =>
		marksOf(
			sections.find((section) => section.id === id),
			kind,
		);
	return {
		terms: (id = "14 CFR 7.2") =>
			marks(id, "term").map(
				({ text, definition }) => `${text}: ${found[definition - 1].section.id}`,
			),
		links: () => marks("14 CFR 7.2", "link").map(({ text, id, at = "" }) => `${text} ${id}${at}`),
	};
}

test("the longest phrase is marked, in the plural too, once in a paragraph", () => {
	expect(
		marked("Kite lines hold a kite, and a kite line holds kites.", "A KL, not a kl.").terms(),
	).toEqual(["Kite lines: 14 CFR 1.1", "kite: 14 CFR 1.1", "KL: 14 CFR 1.1"]);
});

test("everyday words and the Class of Class B are left alone", () => {
	expect(marked("A person of any category in Class B airspace.").terms()).toEqual([]);
});

test("a section's definition governs before its part's, and a part's only within it", () => {
	expect(marked("A gust.").terms()).toEqual(["gust: 14 CFR 7.1"]);
	const { terms } = marked(
		"(a) A gust.",
		"(b) For the purposes of this section, <I>gust</I> means a puff.",
	);
	expect(terms()).toEqual(["gust: 14 CFR 7.2"]);
	expect(terms("14 CFR 7.3")).toEqual(["gust: 14 CFR 7.1"]);
	expect(terms("14 CFR 8.1")).toEqual(["gust: 14 CFR 1.1"]);
	expect(terms("49 CFR 830.1")).toEqual([]);
});

test("each item of a list of references is a link, if its target exists", () => {
	const text =
		"(a) See paragraph (b) of this section, §§ 7.1, 7.99 and 7.3(a)(1) and (2), paragraph (b) of § 7.3, and part 8 of this chapter.";
	expect(marked(text, "(b) Not paragraph (a) of the Act, nor 47 CFR 7.1.").links()).toEqual([
		"(b) 14 CFR 7.2(b)",
		"7.1 14 CFR 7.1",
		"7.3(a)(1) 14 CFR 7.3(a)(1)",
		"(2) 14 CFR 7.3(a)(2)",
		"(b) 14 CFR 7.3(b)",
		"7.3 14 CFR 7.3",
		"8 14 CFR 8",
	]);
});
