import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { assess, chooseApproach, riskLevel } from "@/domain/risk/assess";
import { Problems } from "@/scripts/shared/problems";
import { readCsv } from "@/scripts/shared/readCsv";
import { describeWithSource } from "@/testing/sources";
import { readRiskItems } from "./readRiskItems";

const items = readRiskItems(new Problems());
const yesTo = (...ids) => Object.fromEntries(items.map(({ id }) => [id, ids.includes(id)]));

test.each([
	[-12, "low"],
	[10, "low"],
	[11, "caution"],
	[20, "caution"],
	[21, "high"],
])("%i points is %s", (total, level) => expect(riskLevel(total)).toBe(level));

test("there is no score while an item that applies is open", () => {
	expect(assess(items, "vfr", {}).unanswered).toHaveLength(20);
	expect(assess(items, "ifr", {}).unanswered).toHaveLength(19);
	const replies = { ...yesTo(), "ifr-ceiling": undefined };
	expect(assess(items, "ifr", replies).score).toBeUndefined();
	expect(assess(items, "vfr", replies).score).toMatchObject({ total: 0, level: "low" });
});

test("answers given under the other flight rules do not count", () => {
	const replies = yesTo("sleep", "darkness", "flight-following", "circling");
	expect(assess(items, "vfr", replies).score).toMatchObject({ total: 7, level: "low" });
	expect(assess(items, "ifr", replies).score).toMatchObject({ total: 17, level: "caution" });
	const straightIn = { ...replies, ...chooseApproach(items, "precision") };
	expect(assess(items, "ifr", straightIn).score.total).toBe(8);
});

test("a faulty item is reported with its line", () => {
	const dir = mkdtempSync(join(tmpdir(), "risk-"));
	const file = join(dir, "items.csv");
	writeFileSync(file, "id,group,points,question\na,pilot,five,Tired?\nb,moon,2,Dark?\n");
	const problems = new Problems();
	expect(readRiskItems(problems, file)).toEqual([]);
	rmSync(dir, { recursive: true });
	expect(problems.errors).toEqual([
		expect.stringContaining('items.csv:2: error: points is "five"'),
		expect.stringContaining('items.csv:3: error: group is "moon"'),
	]);
});

describeWithSource("frat", "against the FAA Safety Team's items", (dir) => {
	test("all 27 have its points and thresholds, in its order", () => {
		const { rows } = readCsv(join(dir, "faast-frat-items.csv"), ["item", "points"], new Problems());
		const figures = (words) => words.replaceAll(",", "").match(/\d+/g);
		expect(items).toHaveLength(27);
		expect(items.map(({ points, question }) => [points, figures(question)])).toEqual(
			rows.map(({ cell }) => [Number(cell("points")), figures(cell("item"))]),
		);
	});
});
