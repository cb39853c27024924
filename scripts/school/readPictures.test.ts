import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Problems } from "@/scripts/shared/problems";
import { scratchFolder } from "@/testing/scratchFolder";
import { readPictures } from "./readPictures";

function errorsFor(names) {
	const sources = scratchFolder();
	mkdirSync(join(sources, "figures"));
	const rows = [...new Set(names)].map((name) => `${name},AFH,3C,1,A figure,10,10`);
	const catalogue = ["file,handbook,edition,figure,caption,width,height", ...rows].join("\n");
	writeFileSync(join(sources, "figures/figures.csv"), catalogue);
	for (const name of names) writeFileSync(join(sources, "figures", name), "");
	jest.replaceProperty(process, "env", { ...process.env, SOURCES_DIR: sources });
	const problems = new Problems();
	const placeOf = () => ({ file: join(sources, "takeoff.yaml"), line: 1 });
	readPictures([{ procedure: { pictures: names }, placeOf }], problems);
	return problems.errors;
}

afterEach(() => jest.restoreAllMocks());

test.each([
	["afh-1-12.jpg", "afh-11-2.jpg"],
	["flare.jpg", "Flare.png"],
])("%s and %s are refused, since Android would show one for both", (...names) => {
	expect(errorsFor(names)).toEqual([expect.stringContaining("are one name on Android")]);
});

test("a picture may be used twice, beside others", () => {
	expect(errorsFor(["afh-1-12.jpg", "afh-1-13.jpg", "afh-1-12.jpg"])).toEqual([]);
});
