import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import { ACS_INDEX, searchAcs } from "@/db/acs";
import { openSearchIndex } from "@/db/searchIndex";
import { readAcsCode } from "@/domain/acs/codes";
import { type AcsTask, acsBooks } from "@/domain/acs/types";
import { ACS_FILES } from "@/scripts/fetch/manifest";
import { checkAcsCodes } from "@/scripts/school/checkAcsCodes";
import type { GuideEntry } from "@/scripts/school/readGuide";
import { openNodeDatabase, writeDatabase } from "@/scripts/shared/nodeDatabase";
import { Problems } from "@/scripts/shared/problems";
import { describeWithSource } from "@/testing/sources";
import { readAcs } from "./readAcs";
import { writeAcs } from "./writeAcs";

type ExpectedTask = {
	title: string;
	objective: string;
	notes: string[];
	elements: { code: string; text: string }[];
};

const scratch = mkdtempSync(join(tmpdir(), "acs-"));
afterAll(() => rmSync(scratch, { recursive: true }));

test.each([
	["pa iv a k2B", "PA.IV.A.K2b"],
	["AI.II.N.K 1", "AI.II.N.K1"],
	["pa.i.a.k", "PA.I.A"],
	["IR.VI.", "IR.VI"],
	["air mass", undefined],
])("reads %s as %s", (typed, code) => expect(readAcsCode(typed)).toBe(code));

test("names a PDF that cannot be read", () => {
	writeFileSync(join(scratch, ACS_FILES.private), "%PDF-1.7 cut short");
	expect(() => readAcs(scratch)).toThrow(`${ACS_FILES.private}: it cannot be read`);
});

describeWithSource("expected", "the parsed standards", (dir) => {
	test.each(acsBooks)("%s agrees with the expected text", (book) => {
		const { areas } = JSON.parse(
			readFileSync(join(dir, ACS_FILES[book].replace("pdf", "json")), "utf8"),
		);
		const expected: ExpectedTask[] = areas.flatMap((area: { tasks: unknown }) => area.tasks);
		const tasks = readAcs(join(dir, "../acs")).filter((task) => task.book === book);
		const texts = ({ lines }: AcsTask, kind: string) =>
			lines
				.filter((line) => line.kind === kind)
				.map(({ code, text }) => (code ? `${code} ${text.replace(/^[a-z]\. /, "")}` : text));
		expect(
			tasks.map((task) => [
				task.title,
				...texts(task, "Objective"),
				texts(task, "Note").length,
				texts(task, "element"),
			]),
		).toEqual(
			expected.map(({ title, objective, notes, elements }) => [
				title,
				objective,
				notes.length,
				elements.map(({ code, text }) => `${code} ${text.replace(/^[a-z]\. /, "")}`),
			]),
		);
	});
});

describeWithSource("acs", "the standards", (dir) => {
	test("are found by word and by code, and no text throws", async () => {
		const file = join(scratch, "library.db");
		writeDatabase(file, (database) => writeAcs(database, readAcs(dir)));
		const index = await openSearchIndex(openNodeDatabase(file), ACS_INDEX);
		const codes = async (text: string) =>
			(await searchAcs(index, text, "private")).entries.map(({ code }) => code);
		expect((await codes("steep turns"))[0]).toMatch(/^PA\.V\.A/);
		expect(await codes("ir.iii.b.k1")).toEqual(["IR.III.B.K1"]);
		expect(await codes("PA.V")).toEqual(["PA.V.A", "PA.V.B"]);
		expect(await codes("PA.V.A.K99")).toEqual([]);
		expect(await codes("")).toHaveLength(61);
		await fc.assert(
			fc.asyncProperty(fc.string(), async (text) => Array.isArray(await codes(text))),
			{ seed: 1 },
		);
	});

	test("a procedure's dead code fails the build", () => {
		const problems = new Problems();
		const entry = {
			procedure: { acs: ["PA.V.A", "PA.V.Z"], tolerances: {} },
			placeOf: () => ({ file: "turns.yaml", line: 4 }),
		};
		checkAcsCodes([entry as unknown as GuideEntry], problems);
		expect(problems.errors).toEqual(["turns.yaml:4: error: the ACS has no task PA.V.Z"]);
	});
});
