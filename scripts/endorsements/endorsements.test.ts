import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { ENDORSEMENTS_INDEX, searchEndorsements } from "@/db/endorsements";
import { openSearchIndex } from "@/db/searchIndex";
import { draftKind, successorOf } from "@/domain/endorsements/drafts";
import { blanksOf, fillIn } from "@/domain/endorsements/fill";
import { citing } from "@/domain/endorsements/rules";
import { soloRules } from "@/domain/endorsements/soloRoute";
import type { Endorsement, Signer } from "@/domain/endorsements/types";
import { citationOf } from "@/domain/library/paths";
import { newSheet } from "@/domain/paperwork/sheet";
import { requirementsOf } from "@/domain/paperwork/standing";
import { certificates } from "@/domain/school";
import { readSources } from "@/scripts/library/readSources";
import { openNodeDatabase, writeDatabase } from "@/scripts/shared/nodeDatabase";
import { Problems } from "@/scripts/shared/problems";
import { describeWithSource } from "@/testing/sources";
import { parseEndorsements } from "./parseEndorsements";
import { readEndorsements } from "./readEndorsements";
import { writeEndorsements } from "./writeEndorsements";

const scratch = mkdtempSync(join(tmpdir(), "endorsements-"));
afterAll(() => rmSync(scratch, { recursive: true }));

const signer: Signer = {
	name: "Test Signer",
	number: "123",
	standing: "recent",
	until: "2028-05-31",
};

function circular(revision: string, bodies: string[][]): Endorsement[] {
	const line = (text: string, y = 400) => ({ y, size: 12, text });
	return parseEndorsements([
		line(`3/9/27 AC 61-65${revision}`, 745),
		line("APPENDIX A. SAMPLES"),
		...bodies.map(([heading], at) => line(`A.${at + 1} ${heading}....`)),
		line("KITE ENDORSEMENTS"),
		...bodies
			.flatMap(([heading, ...rest], at) => [`A.${at + 1} ${heading}`, ...rest])
			.map((text) => line(text)),
		line("A-2", 39),
	]);
}

const box = [
	"Box kites: 14 CFR § 61.1(a).",
	"I certify that [First name, MI, Last name] flew on [date].",
];
const delta = ["Delta kites: 14 CFR § 61.2.", "I certify that [pilot name] flew a delta."];

test("a draft follows its wording through a renumbering, and never takes another's", () => {
	const [saved] = circular("X", [box, delta]) as [Endorsement];
	expect(successorOf(saved, circular("Y", [delta, box]))).toMatchObject({
		id: "A.2",
		title: "Box kites",
	});
	expect(
		successorOf(saved, circular("Y", [[box[0] as string, "I certify otherwise."], delta])),
	).toBeUndefined();
	expect(successorOf(saved, [])).toBeUndefined();
});

test("the signature line follows the instructor's certificate, which must be in force", () => {
	const [kite] = circular("X", [box]) as [Endorsement];
	const fields = { pilot: " Test  Pilot ", date: "2027-03-09", signedOn: "2027-03-10" };
	const text = (edit: Partial<Signer>, more = {}) =>
		fillIn(kite, { ...fields, ...more }, { ...signer, ...edit }).finished;
	expect(text({ number: "123 cfi" })).toBe(
		"I certify that Test Pilot flew on 03-09-2027.\n/s/ 03-10-2027 Test Signer 123CFI RE 05-31-2028",
	);
	expect(text({ standing: "expiring" })).toMatch(/123CFI Exp\. 05-31-2028$/);
	expect(text({ standing: "ground", until: "" })).toMatch(/Test Signer 123$/);
	expect(text({ until: "2027-03-10" })).toBeDefined();
	for (const edit of [{ until: "2027-03-09" }, { until: "" }, { name: " " }, { number: "CFI" }])
		expect(text(edit)).toBeUndefined();
	expect(text({}, { date: "2027-02-29" })).toBeUndefined();
});

test("refuses a circular that it cannot read whole", () => {
	expect(() => circular("X", [box, [delta[0] as string, "An unknown opening."]])).toThrow(
		"wording of A.2",
	);
	expect(() => circular("X", [[...box, "STRAY CAPITALS", "and more."]])).toThrow("A.1 is broken");
	expect(() => readEndorsements(scratch)).toThrow("AC 61-65 is absent");
	writeFileSync(join(scratch, "AC_61-65Z.pdf"), "%PDF-1.7 cut short");
	expect(() => readEndorsements(scratch)).toThrow("AC_61-65Z.pdf: it cannot be read");
});

describeWithSource("expected", "the parsed endorsements", (dir) => {
	test("agree with the expected text", () => {
		const table = readFileSync(join(dir, "AC_61-65K-endorsements.json"), "utf8");
		// The expected table has a space before a subscript and after a dash, where the page has none.
		const expected = JSON.parse(table.replaceAll("V H", "VH").replace(/credit— /, "credit—"));
		// The expected table took this line of capitals for a heading and lost it.
		expected[69].text += " PHASE NO. [..] OF A WINGS PROGRAM ON [DATE].";
		expect(
			readEndorsements(join(dir, "../circulars")).map((one) => ({
				id: one.id,
				title: one.title,
				cfr: [one.citation],
				page: one.page,
				text: [one.guidance, one.text, one.signature, one.note].filter(Boolean).join(" "),
			})),
		).toEqual(expected);
	});
});

describeWithSource("circulars", "the endorsements", (dir) => {
	const all = readEndorsements(dir);
	const numbered = (number: number) => all[number - 1] as Endorsement;

	test("are 96, of revision K", () => {
		expect(all).toHaveLength(96);
		expect(numbered(3)).toMatchObject({
			revision: "AC 61-65K",
			revisedOn: "2025-11-14",
			group: "STUDENT PILOT ENDORSEMENTS",
		});
	});

	test("finish with every blank filled in, and with no fewer", () => {
		for (const template of all) {
			const blanks = blanksOf(template);
			const fields = Object.fromEntries(
				blanks.map(({ key, kind, options }) => [
					key,
					options?.[0] ?? (kind === "date" ? "2027-03-09" : "x"),
				]),
			);
			expect(fillIn(template, fields, signer).finished).toMatch(/^[^[\]_]+$/);
			for (const { key } of blanks)
				expect(fillIn(template, { ...fields, [key]: " " }, signer).finished).toBeUndefined();
			const draft = { template, fields, createdAt: 0 };
			expect(draftKind.schema().parse(draft)).toEqual(draft);
			expect(successorOf(template, all)).toBe(template);
		}
	});

	test("ask once for what repeats, and apart for what differs", () => {
		const keys = (number: number) =>
			blanksOf(numbered(number))
				.map(({ key }) => key)
				.join();
		expect(keys(10)).toBe("pilot,from,to,via,landings,model,date,limitations,signedOn");
		expect(keys(8)).toBe("pilot,airport name,limitations,signedOn");
		expect(keys(60)).toBe("pilot,number,signedOn");
		expect(keys(70)).toBe("pilot,grade,number,level,phase,date,signedOn");
		expect(keys(77)).toBe("pilot,training,name of test,test,signedOn");
		expect(keys(21)).toBe("pilot,category and class of aircraft,signature");
		expect(keys(41)).toBe("signature");
		expect(
			all
				.filter((one) => blanksOf(one).some(({ kind }) => kind === "choice"))
				.map(({ id }) => id.slice(2))
				.join(),
		).toBe("40,42,43,44,46,48,49,59,70,77,83,84,85,92,93,94");
	});

	test("link to paragraphs that exist", () => {
		const sections = readSources(new Problems(), ["cfr-14", "cfr-49"]);
		const dead = all
			.flatMap(({ rules }) => rules)
			.filter(
				({ id, at }) =>
					!sections.find((one) => one.id === id)?.blocks.some(({ anchor }) => !at || anchor === at),
			);
		expect(dead).toEqual([]);
		expect(all.filter(({ rules }) => rules.length === 0).map(({ id }) => id)).toEqual(["A.50"]);
		expect(numbered(48).rules.map(citationOf)).toEqual([
			"14 CFR 61.183(g)",
			"14 CFR 61.187(a)",
			"14 CFR 61.187(b)(7)",
		]);
	});

	test("are reached from the checklists and the routes by their rules", () => {
		const numbers = (rules: string[]) => rules.map((rule) => citing(all, rule)?.id).join(" ");
		expect(numbers([...Object.values(soloRules), "14 CFR 61.56(a)", "14 CFR 61.57(d)"])).toBe(
			"A.8 A.11 A.10 A.69 A.71",
		);
		expect(
			certificates.map((certificate) =>
				numbers(
					requirementsOf({ ...newSheet("endOfCourse", ""), certificate }).flatMap(
						(one) => one.endorsement ?? [],
					),
				),
			),
		).toEqual([
			"A.14 A.36 A.37 A.1 A.2",
			"A.14 A.42 A.43 A.1 A.2",
			"A.14 A.38 A.39 A.1 A.2",
			"A.14 A.45 A.46 A.49 A.47 A.1 A.2",
		]);
		expect(citing(all, "14 CFR 61.35(a)(1)")?.id).toBe("A.86");
		expect(citing(all, "14 CFR 61.63(d)(2)")).toBeUndefined();
	});

	test("are found by word, number and rule, and no text throws", async () => {
		const file = join(scratch, "library.db");
		writeDatabase(file, (database) => writeEndorsements(database, all));
		const index = await openSearchIndex(openNodeDatabase(file), ENDORSEMENTS_INDEX);
		const ids = async (text: string) =>
			(await searchEndorsements(index, text)).found.map(({ id }) => id);
		expect(await ids("tailwheel")).toEqual(["A.75"]);
		expect((await ids("flight review"))[0]).toBe("A.69");
		expect((await ids("private knowledge test"))[0]).toBe("A.36");
		expect((await ids("ipc"))[0]).toBe("A.71");
		expect(await ids("a10")).toEqual(["A.10"]);
		expect(await ids("61.93(c)")).toEqual(["A.9", "A.10"]);
		expect(await ids("")).toHaveLength(96);
		await fc.assert(
			fc.asyncProperty(fc.string(), async (text) => Array.isArray(await ids(text))),
			{ seed: 1 },
		);
	});
});
