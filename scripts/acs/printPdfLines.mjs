// Prints a PDF's lines as JSON. pdf.js is asynchronous and the content checks are not, so it runs as its own process.
import { readFileSync } from "node:fs";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

/** A subscript sits this far below its line at most. */
const SAME_LINE = 6;

const data = new Uint8Array(readFileSync(process.argv[2]));
const pdf = await getDocument({ data, verbosity: 0, isEvalSupported: false }).promise;
const lines = [];
for (let number = 1; number <= pdf.numPages; number++) {
	const { items } = await (await pdf.getPage(number)).getTextContent();
	const rows = [];
	for (const { str, width, height, transform } of items.filter((item) => item.str.trim())) {
		const [x, y] = transform.slice(4);
		const run = { str, x, end: x + width };
		const row = rows.find((one) => Math.abs(one.y - y) < SAME_LINE);
		if (row) row.runs.push(run);
		else rows.push({ y, size: height, runs: [run] });
	}
	for (const { y, size, runs } of rows.sort((a, b) => b.y - a.y)) {
		runs.sort((a, b) => a.x - b.x);
		const spaced = runs.map(({ str, x }, at) => (x - runs[at - 1]?.end > 1.5 ? ` ${str}` : str));
		lines.push({ y, size, text: spaced.join("").replace(/\s+/g, " ").trim() });
	}
}
process.stdout.write(JSON.stringify(lines));
