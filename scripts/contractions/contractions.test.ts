import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import fc from "fast-check";
import Papa from "papaparse";
import { CONTRACTIONS_INDEX, searchContractions } from "@/db/contractions";
import { openSearchIndex } from "@/db/searchIndex";
import { openNodeDatabase, writeDatabase } from "@/scripts/shared/nodeDatabase";
import { describeWithSource } from "@/testing/sources";
import { parseContractions } from "./parseContractions";
import { readContractions } from "./readContractions";
import { writeContractions } from "./writeContractions";

const scratch = mkdtempSync(join(tmpdir(), "contractions-"));
afterAll(() => rmSync(scratch, { recursive: true }));

test("finds both ways, the exact match first, and no text throws", async () => {
	const rows = [
		"Contraction|Definition",
		"+FC|tornado",
		"AT|at",
		"FC|funnel cloud",
		"FZRA|freez&shy;ing <b>rain</b>",
		"RA|rain",
		"RAD|radius",
	];
	const html = rows.map((row) => `<tr><td>${row.replace("|", "</td><td>")}</td><td>GEN</td></tr>`);
	const file = join(scratch, "library.db");
	writeDatabase(file, (database) =>
		writeContractions(database, parseContractions(`<table>${html.join("")}</table>`)),
	);
	const index = await openSearchIndex(openNodeDatabase(file), CONTRACTIONS_INDEX);
	const find = async (text: string) =>
		(await searchContractions(index, text)).rows.map(({ short }) => short);
	expect(await find("+fc")).toEqual(["+FC"]);
	expect(await find("at")).toEqual(["AT"]);
	expect((await find("ra")).slice(0, 2)).toEqual(["RA", "RAD"]);
	expect(await find("rain")).toEqual(["RA", "FZRA"]);
	expect(await find("freezing")).toEqual(["FZRA"]);
	expect(await find("")).toHaveLength(6);
	await fc.assert(
		fc.asyncProperty(fc.string(), async (text) => Array.isArray(await find(text))),
		{ seed: 1 },
	);
});

describeWithSource("expected", "the parsed contractions", (dir) => {
	test("agree with the expected list", () => {
		const csv = readFileSync(join(dir, "jo-7340.2-decode.csv"), "utf8");
		const [, ...expected] = Papa.parse<string[]>(csv, { skipEmptyLines: true }).data;
		expect(expected).toHaveLength(3631);
		expect(readContractions(join(dir, "../contractions")).map(Object.values)).toEqual(expected);
	});
});
