import { join } from "node:path";
import fc from "fast-check";
import { readSources } from "@/scripts/library/readSources";
import { readNotes } from "@/scripts/notes/readNotes";
import { judgeOpenings } from "@/scripts/search/judgedOpenings";
import { isAnswered, judgedQueries } from "@/scripts/search/judgedQueries";
import { writeLibraryIndex } from "@/scripts/search/libraryIndex";
import { openNodeDatabase, writeDatabase } from "@/scripts/shared/nodeDatabase";
import { Problems } from "@/scripts/shared/problems";
import { scratchFolder } from "@/testing/scratchFolder";
import { describeWithSource } from "@/testing/sources";
import { openSearchIndex, type SearchIndex } from "./searchIndex";
import { LIBRARY_INDEX, searchLibrary } from "./searchLibrary";

let index: SearchIndex;

async function build(sections, notes) {
	const file = join(scratchFolder(), "library.db");
	writeDatabase(file, (database) => writeLibraryIndex(database, sections, notes));
	index = await openSearchIndex(openNodeDatabase(file), LIBRARY_INDEX);
}

const search = (query, options) => searchLibrary(index, query, options);
const ids = async (query, options) => (await search(query, options)).hits.map(({ id }) => id);

function section(id, title, ...texts) {
	const blocks = texts.map((text, place) => ({
		kind: "paragraph",
		anchor: `(${"abc"[place]})`,
		depth: 0,
		text,
	}));
	return {
		id,
		title,
		kind: id.startsWith("AIM") ? "aim" : "regulation",
		headings: [],
		container: false,
		blocks,
	};
}

describe("on a small invented library", () => {
	const note = (id, title, terms) => ({ id, title, terms, summary: "A summary.", questions: [] });
	beforeAll(() =>
		build(
			[
				section("14 CFR 121.7", "Kite visibility", "A kite needs visibility."),
				section("14 CFR 91.7", "Kite visibility", "A kite needs visibility."),
				section(
					"14 CFR 91.70",
					"Picnics",
					"Bring seat belts.",
					"The pilot's basket holds 1,200 plums.",
				),
				section("AIM 1-1-1", "Class A lawns", "Set 29.92 on the belts of a seat cover."),
				section("AIM 1-1-2", "Class B lawns", "A lawn has ADS-B."),
			],
			{
				notes: [note("14 CFR 91.70", "Lunch", ["SNACK"]), note("AIM 9-9-9", "Sledges", [])],
				keyTerms: [],
			},
		),
	);

	test.each([
		["kite visibility", "14 CFR 91.7"],
		["visibili", "14 CFR 91.7"],
		["class a", "AIM 1-1-1"],
		["class bravo", "AIM 1-1-2"],
		["29.92", "AIM 1-1-1"],
		["1200 plum", "14 CFR 91.70"],
		["adsb", "AIM 1-1-2"],
		["sledge", "AIM 9-9-9"],
	])("%s finds %s first", async (query, id) => {
		expect((await ids(query))[0]).toBe(id);
	});

	test("a citation comes first in any scope, at the nearest paragraph that exists", async () => {
		const { hits } = await search("91.70(b)(9)", { scope: "aim" });
		expect(hits).toMatchObject([{ id: "14 CFR 91.70", at: "(b)", cited: true }]);
		expect(await ids("91.7")).toEqual(["14 CFR 91.7", "14 CFR 91.70"]);
	});

	test("a misspelling is corrected, and the best paragraph is the one opened", async () => {
		expect(await search("bakset")).toMatchObject({ corrected: "basket", hits: [{ at: "(b)" }] });
	});

	test("a word that only a note holds is shown as ours", async () => {
		expect((await search("snack")).hits).toMatchObject([
			{ snippetFrom: "alias", snippet: [{ text: "SNACK" }] },
		]);
	});

	test("quotation marks ask for the phrase", async () => {
		expect(await ids("seat belts")).toHaveLength(2);
		expect(await ids("“seat belts”")).toEqual(["14 CFR 91.70"]);
	});

	test("both apostrophes give the same hits", async () => {
		expect(await ids("pilot's")).toEqual(["14 CFR 91.70"]);
		expect(await search("pilot’s")).toEqual(await search("pilot's"));
	});

	test("no text is read as query syntax", async () => {
		const traps = [
			"ADS-B",
			"VFR/IFR",
			'"night',
			"NOT",
			"class: B",
			"*",
			"(a)(1)",
			"",
			"kite",
			"91.7",
			"\0",
			"_1",
			"constructor",
		];
		const piece = fc.oneof(fc.constantFrom(...traps), fc.string({ unit: "binary" }), fc.string());
		await fc.assert(
			fc.asyncProperty(fc.array(piece), fc.constantFrom("", " ", '"'), async (pieces, between) => {
				const found = await ids(pieces.join(between));
				expect(new Set(found).size).toBe(found.length);
			}),
			{ seed: 61, numRuns: 400, examples: traps.map((trap) => [[trap], ""]) },
		);
	});
});

describe("a note that names a paragraph", () => {
	const id = "14 CFR 91.70";
	const note = {
		id,
		title: "Lunch",
		summary: "A summary.",
		terms: ["dessert", "buckles", "outing"],
		questions: [],
		anchors: new Map([
			["buckles", "(a)"],
			["dessert", "(b)"],
		]),
	};
	const opened = async (query, withheld) => {
		const picnics = section(id, "Picnics", "Bring belts.", "Bring plums.");
		await build([picnics], { notes: [note], keyTerms: [], withheld });
		const [hit] = (await search(query)).hits;
		expect(hit.id).toBe(id);
		return hit.at;
	};

	test.each([
		["dessert", "(b)"],
		["91.70 dessert", "(b)"],
		["outing", undefined],
		["buckles dessert", undefined],
	])("%s opens at %s", async (query, at) => expect(await opened(query)).toBe(at));

	test("still finds a section that was amended, but opens its top", async () => {
		expect(await opened("dessert", new Set([id]))).toBeUndefined();
	});
});

describeWithSource("cfr", "on the FAR/AIM", () => {
	let sections: ReturnType<typeof readSources>;
	beforeAll(() => {
		sections = readSources(new Problems());
		return build(sections, readNotes(new Problems()));
	}, 240_000);

	test("every section and AIM paragraph is first for its own number", async () => {
		const numbered = sections.filter(({ id }) =>
			/^(\d+ CFR \d+(\.\d+[a-z]?)?|AIM [\d-]+)$/.test(id),
		);
		expect(numbered.length).toBeGreaterThan(4000);
		for (const { id } of numbered) expect(await ids(id, { limit: 1 })).toEqual([id]);
	});

	test.each([false, true])("nine queries in ten are answered (held out: %s)", async (heldOut) => {
		const queries = judgedQueries().filter((judged) => judged.heldOut === heldOut);
		let answered = 0;
		for (const judged of queries) answered += Number(isAnswered(judged, await ids(judged.query)));
		expect(answered / queries.length).toBeGreaterThanOrEqual(0.9);
	});

	test.each([
		["night currency", "14 CFR 61.57", "(b)"],
		["91.205 night", "14 CFR 91.205", "(c)"],
		["what is flight time", "14 CFR 1.1", "Flight time"],
		["class a", "AIM 3-2-2", undefined],
		["altitude over a city", "14 CFR 91.119", "(b)"],
		["max holding speed below 6000", "AIM 5-3-8", "(j)(2)"],
		["when can I log pic time", "14 CFR 61.51", "(e)"],
		["can I do touch and goes for night currency", "14 CFR 61.57", "(b)"],
		["substantial damage", "49 CFR 830.2", "Substantial damage"],
	])("%s opens %s at %s", async (query, id, at) => {
		expect((await search(query)).hits).toContainEqual(expect.objectContaining({ id, at }));
	});

	test.each([
		["tuning", 40, 3],
		["held out", 27, 5],
	])("the %s queries open the right paragraph", async (set, least, mostWrong) => {
		const { right, wrong } = await judgeOpenings(set, search);
		expect(right).toBeGreaterThanOrEqual(least);
		expect(wrong).toBeLessThanOrEqual(mostWrong);
	});

	test.each([
		["Vx", "14 CFR 1.2"],
		["Mode C", "14 CFR 91.215"],
	])("the short words of %s find %s", async (query, id) => {
		expect(await ids(query, { limit: 3 })).toContain(id);
	});

	test("a question is not answered with the paragraph on the opposite case", async () => {
		const [hit] = (await search("how low can I fly over a city")).hits;
		expect(hit.id).toBe("14 CFR 91.119");
		expect([undefined, "(b)"]).toContain(hit.at);
	});

	test("asking for more keeps the order", async () => {
		expect((await ids("night landings", { limit: 48 })).slice(0, 8)).toEqual(
			await ids("night landings"),
		);
	});
});
