import { execFileSync } from "node:child_process";
import fc from "fast-check";
import { flightReviewDue, instrumentDates, isDate } from "./dates";
import { minimums } from "./minimums";
import type { Requirement } from "./requirement";
import { newSheet, type Sheet } from "./sheet";
import { progressOf, standingOf } from "./standing";

test.each([
	["2027-03-01", "2029-03-31"],
	["2027-03-31", "2029-03-31"],
	["2026-02-28", "2028-02-29"],
	["2028-02-29", "2030-02-28"],
	["2027-12-31", "2029-12-31"],
	["2098-02-01", "2100-02-28"],
])("a flight review on %s is good through %s", (date, due) => {
	expect(flightReviewDue(date)).toBe(due);
});

test.each([
	["2027-01-01", "2027-07-31", "2028-01-31", "2028-02-01"],
	["2027-08-31", "2028-02-29", "2028-08-31", "2028-09-01"],
	["2026-08-31", "2027-02-28", "2027-08-31", "2027-09-01"],
	["2027-02-28", "2027-08-31", "2028-02-29", "2028-03-01"],
	["2027-12-31", "2028-06-30", "2028-12-31", "2029-01-01"],
])("instrument currency from %s", (date, currentThrough, graceThrough, ipcFrom) => {
	expect(instrumentDates(date)).toEqual({ currentThrough, graceThrough, ipcFrom });
});

test("a day is covered exactly when the rule, counted back from it, says so", () => {
	const day = fc.date({
		min: new Date("2023-01-01"),
		max: new Date("2029-01-01"),
		noInvalidDate: true,
	});
	const month = (date: Date) => date.getUTCFullYear() * 12 + date.getUTCMonth();
	const iso = (date: Date) => date.toISOString().slice(0, 10);
	fc.assert(
		fc.property(day, day, (done, flight) => {
			const months = month(flight) - month(done);
			const { currentThrough, ipcFrom } = instrumentDates(iso(done));
			expect(iso(flight) <= flightReviewDue(iso(done))).toBe(months <= 24);
			expect(iso(flight) <= currentThrough).toBe(months <= 6);
			expect(iso(flight) >= ipcFrom).toBe(months > 12);
		}),
		{ seed: 1, numRuns: 2000 },
	);
});

test.each([
	["Pacific/Honolulu", "2028-02-29 2030-02-28"],
	["Pacific/Kiritimati", "2028-03-01 2030-03-31"],
])("in %s, today is the local date", (TZ, expected) => {
	const script = `const { localDate, flightReviewDue } = require("./dates");
		const today = localDate(Date.UTC(2028, 2, 1, 2));
		console.log(today, flightReviewDue(today));`;
	const printed = execFileSync(
		process.execPath,
		["--import", "tsx", "-e", script.replace("./dates", `${__dirname}/dates`)],
		{
			env: { ...process.env, TZ },
			encoding: "utf8",
		},
	);
	expect(printed.trim()).toBe(expected);
});

test.each(["2027-02-29", "2027-13-01", "0027-01-01", "3/9/2027", "2027-03", ""])(
	"%s is no date",
	(text) => expect(isDate(text)).toBe(false),
);

const sheetWith = (entries: Sheet["entries"], edit: Partial<Sheet> = {}): Sheet => ({
	...newSheet("stageCheck", ""),
	entries,
	...edit,
});

test.each([
	["total", "40", "Met"],
	["total", "39.9", "Short by 0.1 h"],
	["total", "39.99", "Short by 0.1 h"],
	["total", "37,25", "Short by 2.8 h"],
	["total", "0", "Short by 40.0 h"],
	["total", " ", "Not entered"],
	["total", "40x", "Not valid"],
	["total", "-40", "Not valid"],
	["solo", "50.1", "Not valid"],
	["nightLandings", "9", "Short by 1"],
	["nightLandings", "10.5", "Not valid"],
	["nightLandings", "60", "Met"],
])("%s of %s: %s", (id, typed, status) => {
	const line = minimums.private["61"].find((one) => one.id === id) as Requirement;
	const standing = standingOf(sheetWith({ "private.total": "50", [`private.${id}`]: typed }), line);
	expect([standing.status, standing.met]).toEqual([status, status === "Met"]);
});

test("hours flown elsewhere do not count for a part 141 course", () => {
	expect(progressOf(sheetWith({ "private.total": "40" }, { part: "141" })).done).toBe(0);
});

test("what met one rule is judged again under another", () => {
	const entries = { "private.courseFlight": "36", "private.testPreparation141": "3" };
	const ticks = ["private.longSolo141"];
	expect(progressOf(sheetWith(entries, { ticks, part: "141" })).done).toBe(3);
	expect(progressOf(sheetWith(entries, { ticks, part: "61" })).done).toBe(0);
	expect(
		progressOf(sheetWith(entries, { ticks, part: "141", certificate: "commercial" })).done,
	).toBe(0);
});
