import { inflateSync } from "node:zlib";
import { PDFDocument } from "pdf-lib";
import { school } from "@/testing/sampleSchool";
import { html } from "./html";
import { printoutHtml, runningLines } from "./printout";
import { stampPages } from "./stampPages";

test("text stays text in a printout", () => {
	const typed = '<img src=x onerror="go()">';
	const page = printoutHtml(
		{ title: typed, runningLines: [typed], body: html`<p>${[typed]}</p>` },
		{ runningHead: true },
	);
	expect(page).not.toContain("<img");
	expect(page.match(/&lt;img src=x/g)).toHaveLength(3);
});

test("only the sample school's pages say that they are samples", () => {
	const day = new Date(2027, 1, 3);
	expect(runningLines(school, "C172S", day).join()).toMatch(
		/C172S · Revision 1 of Jan 6, 2027 · Printed Feb 3, 2027,Sample data/,
	);
	expect(runningLines({ ...school, sample: false }, "C172S", day).join()).not.toMatch(/sample/i);
});

test("the running line is stamped on every page, whatever letters it holds", async () => {
	const blank = await PDFDocument.create();
	for (let page = 0; page < 3; page++) blank.addPage();
	const stamped = await PDFDocument.load(await stampPages(await blank.save(), ["C172S ✈"]));
	const drawn = stamped.getPages().map(({ node }) =>
		node
			.Contents()
			.asArray()
			.map((ref) => inflateSync(stamped.context.lookup(ref).contents))
			.join(""),
	);
	const expected = expect.stringContaining(Buffer.from("C172S ?").toString("hex").toUpperCase());
	expect(drawn).toEqual([expected, expected, expected]);
});
