import fc from "fast-check";
import { saveRecord } from "@/db/records";
import { knowledgeChecks } from "@/domain/study/checkRecord";
import { DAY_MS, dayOfDate, startOfStudyDay, studyDayAt } from "@/domain/study/days";
import { planQueue } from "@/domain/study/queue";
import { practiceReportSchema } from "@/domain/study/report";
import { applyGrade } from "@/domain/study/scheduler";
import { openUserDatabase } from "@/testing/databases";
import { moveTo, review, studyQuestion } from "@/testing/study";
import { readProgress } from "./progress";
import { readReport } from "./report";
import { removeReview, resetProgress } from "./reviews";

const deck = Array.from({ length: 40 }, (_, index) => studyQuestion(`q${index}`));
const [first, second] = deck;
const NOON = Date.parse("2027-03-01T12:00Z");
const cardsOf = async (database) => (await readProgress(database)).cards;
const reportOf = (database, from = "2026-06-01", to = "2028-05-01") =>
	readReport(database, { from, to }, [{ id: "takeoff", title: "Normal takeoff" }]);

/** What a sync does: it copies newer rows by id, and knows nothing of study. */
async function copyRecords(from, to) {
	const rows = await from.read((sql) => sql.getAllAsync("SELECT * FROM records ORDER BY id", []));
	await to.write(async (sql) => {
		for (const { kind, id, data, updated_at, deleted } of rows) {
			await sql.runAsync(
				`INSERT INTO records (kind, id, data, updated_at, deleted, seq)
				VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(seq), 0) + 1 FROM records))
				ON CONFLICT (kind, id) DO UPDATE SET data = excluded.data, deleted = excluded.deleted,
					updated_at = excluded.updated_at, seq = excluded.seq WHERE excluded.updated_at > updated_at`,
				[kind, id, data, updated_at, deleted],
			);
		}
	});
}

test.each([
	["2027-01-11T18:55-05:00", "2027-01-11T19:05-05:00", 1],
	["2027-01-11T04:00-05:00", "2027-01-12T01:00-05:00", 1],
	["2027-01-12T03:59-05:00", "2027-01-12T04:00-05:00", 2],
	["2027-03-13T04:00-05:00", "2027-03-14T03:59-04:00", 1],
	["2027-03-13T04:00-05:00", "2027-03-14T04:00-04:00", 2],
])("in New York, reviews at %s and %s make %d study days", async (one, two, days) => {
	moveTo("America/New_York");
	const database = await openUserDatabase();
	await review(database, first, 3, one);
	await review(database, first, 3, two);
	expect((await reportOf(database)).days).toHaveLength(days);
	const onDay = (day) => ({ rating: 3, at: 0, position: 0, day });
	const { stability } = applyGrade(applyGrade(undefined, onDay(0)), onDay(days - 1));
	expect((await cardsOf(database)).get(first.card).stability).toBe(stability);
});

test("a review keeps its day after a move, and the day then turns in the new place", async () => {
	moveTo("America/Los_Angeles");
	const database = await openUserDatabase();
	await review(database, first, 4, "2027-03-02T23:00-08:00");
	moveTo("Asia/Tokyo");
	expect((await reportOf(database)).days).toEqual([{ date: "2027-03-02", reviews: 1 }]);
	const turn = Date.parse("2027-03-05T04:00+09:00");
	expect([studyDayAt(turn - 1), studyDayAt(turn)]).toEqual(
		["2027-03-04", "2027-03-05"].map(dayOfDate),
	);
	expect(startOfStudyDay(dayOfDate("2027-03-05"))).toBe(turn);
});

test("the limit on new questions is for the day, and never holds back a review", async () => {
	const database = await openUserDatabase();
	await review(database, deck[39], 4, NOON - 60 * DAY_MS);
	for (const question of deck.slice(0, 12)) await review(database, question, 4, NOON);
	const cards = await cardsOf(database);
	const plan = (limit, now = NOON) => planQueue(deck, cards, limit, now);
	expect([20, 10, 0].map((limit) => plan(limit).fresh)).toEqual([8, 0, 0]);
	expect(plan(0).questions).toEqual([deck[39]]);
	expect(plan(20, NOON + DAY_MS).fresh).toBe(20);
});

test("with the clock set back, the later grade still counts last", async () => {
	const database = await openUserDatabase();
	await review(database, first, 4, NOON);
	await review(database, first, 1, NOON - 2 * DAY_MS);
	const { state, ...numbers } = (await cardsOf(database)).get(first.card);
	expect(state).toBe("relearning");
	expect(Object.values(numbers).every(Number.isFinite)).toBe(true);
});

test("a reset voids what came before it on any device, and not what follows on a slow clock", async () => {
	const [here, there] = [await openUserDatabase(), await openUserDatabase()];
	await review(here, first, 3, NOON + DAY_MS);
	await review(there, second, 3, NOON - DAY_MS);
	await here.write((sql) => resetProgress(sql, "reset", NOON));
	expect(await here.read((sql) => sql.getAllAsync("SELECT id FROM records", []))).toHaveLength(1);
	await review(here, deck[2], 3, NOON - 5 * DAY_MS);
	await copyRecords(there, here);
	await copyRecords(here, there);
	for (const database of [here, there]) {
		expect([...(await cardsOf(database)).keys()]).toEqual([deck[2].card]);
		expect((await reportOf(database)).reviews).toBe(1);
	}
});

test("two devices' reviews merge into the same cards", async () => {
	const [a, b] = [await openUserDatabase(), await openUserDatabase()];
	for (const day of [0, 2, 9]) await review(a, first, 3, NOON + day * DAY_MS);
	for (const day of [1, 2]) await review(b, first, 1, NOON + day * DAY_MS);
	await copyRecords(a, b);
	await copyRecords(b, a);
	expect((await cardsOf(a)).get(first.card).reps).toBe(5);
	expect(await cardsOf(b)).toEqual(await cardsOf(a));
});

test("a record that this release cannot read is passed over", async () => {
	const database = await openUserDatabase();
	const odd = { name: "study-log", schema: () => ({ parse: (data) => data }) };
	await database.write((sql) => saveRecord(sql, odd, "odd", { card: "x", rating: 9 }));
	await review(database, first, 3, NOON);
	expect([...(await cardsOf(database)).keys()]).toEqual([first.card]);
});

test("the log alone gives the same cards and report, and they are those of grading one by one", async () => {
	const action = fc.record({
		kind: fc.constantFrom(...Array(12).fill("grade"), "undo", "undo", "reset"),
		question: fc.constantFrom(...deck.slice(0, 4)),
		rating: fc.integer({ min: 1, max: 4 }),
		hours: fc.integer({ min: -48, max: 200 }),
		correct: fc.constantFrom(true, false, undefined),
	});
	const property = fc.asyncProperty(
		fc.array(action, { maxLength: 40, size: "max" }),
		async (actions) => {
			const [live, rebuilt] = [await openUserDatabase(), await openUserDatabase()];
			let standing = [];
			let at = NOON;
			for (const [index, { kind, question, rating, hours, correct }] of actions.entries()) {
				at += hours * 3_600_000;
				if (kind === "grade") {
					const id = await review(live, question, rating, at, { correct });
					standing.push({ id, key: question.card, rating, at, day: studyDayAt(at) });
				} else if (kind === "reset") {
					await live.write((sql) => resetProgress(sql, `reset-${index}`, at));
					standing = [];
				} else if (standing.length > 0) {
					await live.write((sql) => removeReview(sql, standing.pop().id));
				}
			}
			const expected = new Map();
			for (const grade of standing) {
				const card = applyGrade(expected.get(grade.key), grade);
				expected.set(grade.key, { ...card, position: expect.any(Number) });
			}
			await copyRecords(live, rebuilt);
			expect(await cardsOf(live)).toEqual(expected);
			expect(await cardsOf(rebuilt)).toEqual(await cardsOf(live));
			expect(await reportOf(rebuilt)).toEqual(await reportOf(live));
			expect((await reportOf(live)).reviews).toBe(standing.length);
		},
	);
	await fc.assert(property, { seed: 7, numRuns: 40 });
});

test("a card's name stays text, whatever it holds", async () => {
	const database = await openUserDatabase();
	const card = `pilot's "2\\3'); DELETE FROM records; -- ? $1`;
	const id = await review(database, { ...first, card }, 3, NOON);
	expect([...(await cardsOf(database)).keys()]).toEqual([card]);
	await database.write((sql) => removeReview(sql, id));
	expect((await cardsOf(database)).size).toBe(0);
});

test("more cards than one batch catch up", async () => {
	const [here, there] = [await openUserDatabase(), await openUserDatabase()];
	for (let index = 0; index < 200; index++) await review(here, studyQuestion(index), 3, NOON);
	await copyRecords(here, there);
	expect(await cardsOf(there)).toEqual(await cardsOf(here));
});

test("the report keeps checked answers apart, and holds only its own dates", async () => {
	moveTo("UTC");
	const database = await openUserDatabase();
	await review(database, first, 1, NOON - DAY_MS, { correct: false });
	await review(database, first, 1, NOON, { correct: true });
	await review(database, first, 3, NOON, { correct: false, airplane: "C152" });
	await review(database, second, 2, NOON);
	await review(database, second, 1, NOON + DAY_MS);
	const { step, prompt, answer, format } = first;
	const item = { step, prompt, answer, format, choices: [] };
	const items = [{ ...item, questionId: "q", procedureId: "takeoff", procedureTitle: "Takeoff" }];
	const check = { certificate: "private", airplane: "C172S", items };
	const result = { at: NOON, day: dayOfDate("2027-03-03"), correct: 1 };
	await database.write(async (sql) => {
		await saveRecord(sql, knowledgeChecks, "open", check);
		await saveRecord(sql, knowledgeChecks, "done", { ...check, result });
	});
	const report = await reportOf(database, "2027-03-01", "2027-03-03");
	const weak = { procedureId: "takeoff", title: "Normal takeoff", missed: 1 };
	expect(report).toEqual({
		from: "2027-03-01",
		to: "2027-03-03",
		reviews: 4,
		minutes: 2,
		days: [
			{ date: "2027-03-01", reviews: 3 },
			{ date: "2027-03-02", reviews: 1 },
			{ date: "2027-03-03", reviews: 0 },
		],
		checked: { right: 1, total: 2 },
		selfGraded: { right: 1, total: 2 },
		checks: [
			{ date: "2027-03-03", certificate: "private", airplane: "C172S", correct: 1, total: 1 },
		],
		weakest: [
			{ ...weak, airplane: "C152", reviews: 1 },
			{ ...weak, airplane: "C172S", reviews: 3 },
		],
	});
	expect(practiceReportSchema.parse(JSON.parse(JSON.stringify(report)))).toEqual(report);
});
