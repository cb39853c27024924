import { ask, isRight, shuffled } from "@/domain/questions/asking";
import { moveTo, studyQuestion } from "@/testing/study";
import { checkPool, drawItems, missedItems, passes, percentOf } from "./checks";
import { DAY_MS, startOfStudyDay } from "./days";
import { differences, inCourseOrder } from "./deck";
import { planQueue } from "./queue";
import { readinessFor } from "./readiness";
import { calendarOf, rangeFault } from "./reportRange";
import { applyGrade } from "./scheduler";
import { standingsOf } from "./states";
import { nothingDue } from "./wording";

const [a, b, c, d, e] = [..."abcde"].map((name) => studyQuestion(name));
const cardsOf = (...pairs) => new Map(pairs.map(([{ card }, value]) => [card, value]));
const school = {
	courses: { private: { checks: ["Solo", "Final"] }, instrument: { models: ["C172S"] } },
};
const placed = (id, certificate, stage) => ({
	id,
	title: id,
	placements: [{ certificate, stage }],
});

test("the scheduler gives the intervals of FSRS-6's defaults", () => {
	const cards = [];
	const intervals = [3, 3, 3, 3, 3, 3, 1, 1, 3, 3, 3, 3, 3].map((rating) => {
		const day = cards.at(-1)?.dueDay ?? 20_000;
		cards.push(applyGrade(cards.at(-1), { rating, day, at: day * DAY_MS, position: 0 }));
		return cards.at(-1).dueDay - day;
	});
	expect(intervals).toEqual([0, 2, 11, 46, 163, 498, 0, 0, 2, 4, 7, 12, 21]);
});

test("the queue runs: learning that is due, the most faded, new, learning that waits", () => {
	const now = startOfStudyDay(100) + 3_600_000;
	const inReview = (stability) => ({
		state: "review",
		stability,
		lastDay: 80,
		dueDay: 80 + stability,
	});
	const cards = cardsOf(
		[a, { state: "learning", dueAt: now + 1 }],
		[c, inReview(15)],
		[d, inReview(2)],
		[e, { state: "relearning", dueAt: now }],
	);
	expect(planQueue([a, b, c, d, e], cards, 20, now).questions).toEqual([e, d, c, b, a]);
	const later = cardsOf([a, inReview(30)]);
	expect(planQueue([a], later, 20, now)).toMatchObject({
		questions: [],
		nextAt: startOfStudyDay(110),
	});
	expect(planQueue([a, b], later, 0, now).nextAt).toBe(startOfStudyDay(110));
});

test.each([
	["2027-03-14T01:00-05:00", "Nothing due; next at 4:00 AM"],
	["2027-03-13T22:00-05:00", "Nothing due; next at 4:00 AM tomorrow"],
	["2027-03-10T22:00-05:00", "Nothing due; next at 4:00 AM on Mar 14, 2027"],
])("at %s the end says %s", (now, words) => {
	moveTo("America/New_York");
	expect(nothingDue(Date.parse("2027-03-14T04:00-04:00"), Date.parse(now))).toBe(words);
});

test.each([
	[[], "new"],
	[[400], "learning"],
	[[21, 20.99], "learning"],
	[[21, 400], "solid"],
])("two questions with stabilities %j make a procedure %s", (stabilities, state) => {
	const cards = cardsOf(...stabilities.map((stability, index) => [[a, b][index], { stability }]));
	expect(standingsOf([a, b], cards).get("takeoff").state).toBe(state);
});

test("progress carries to another airplane only where the answer is the same", () => {
	const faster = studyQuestion("b", { answer: "60 KIAS" });
	const instrument = studyQuestion("c", { certificate: "instrument" });
	const cards = cardsOf([a, { stability: 30 }], [b, { stability: 30 }]);
	expect(standingsOf([a, faster], cards).get("takeoff")).toEqual({
		state: "learning",
		strength: 0.5,
	});
	const known = { deck: [a, b], model: "C152" };
	expect(differences([a, faster, instrument, d], known, school)).toEqual([faster, d]);
});

test("new questions follow the student's own course", () => {
	const guide = [
		placed("late", "private", 2),
		placed("early", "private", 1),
		placed("other", "cfi", 1),
	];
	const deck = [
		["other", "cfi"],
		["early", "commercial"],
		["late", "private"],
		["early", "private"],
	].map(([procedureId, certificate]) => studyQuestion("q", { procedureId, certificate }));
	expect(inCourseOrder(deck, guide, "private")).toEqual([...deck].reverse());
});

test("a progress check includes earlier stages, weakest first", () => {
	const guide = [placed("early", "private", 1), placed("late", "private", 2)];
	const standings = new Map([
		["early", { state: "solid", strength: 1 }],
		["late", { state: "learning", strength: 0.999 }],
	]);
	expect(readinessFor(school, "private", guide, standings)).toMatchObject([
		{ check: "Solo", percent: 100, procedures: [{ id: "early" }] },
		{ check: "Final", percent: 99, procedures: [{ id: "late" }, { id: "early" }] },
	]);
});

test.each([
	[16, 23, 69, false],
	[7, 10, 70, true],
	[29, 50, 58, false],
])("%d of %d scores %d%%", (correct, total, percent, passed) => {
	expect([percentOf(correct, total), passes(correct, total)]).toEqual([percent, passed]);
});

test("a check draws only what it can mark, once each, and an unanswered item is missed", () => {
	const others = [{ format: "reveal" }, { certificate: "cfi" }].map((more) =>
		studyQuestion("x", more),
	);
	const items = drawItems(checkPool([a, b, ...others], "private"), [], 10);
	expect(items.map(({ questionId }) => questionId).sort()).toEqual([a.id, b.id]);
	expect(missedItems([{ ...items[0], given: "55" }, items[1]])).toEqual([items[1]]);
});

test.each([
	["55 KIAS", "55", true],
	["55 KIAS", "56", false],
	["55 KIAS", "", false],
	["55 KIAS", "-55", false],
	["60–70 KIAS", "65", true],
	["60–70 KIAS", "60-70", true],
	["60–70 KIAS", "50-70", false],
	["60–70 KIAS", "71", false],
	["1,800 RPM", "1800", true],
	["1,800 RPM", "1.800", false],
])("for %s, typing %j is right: %s", (answer, typed, right) => {
	expect(isRight(ask(studyQuestion("q", { answer })), typed)).toBe(right);
});

test("every order of the choices comes from exactly one run of draws", () => {
	const orders = [0.1, 0.5, 0.9].flatMap((one) =>
		[0.1, 0.9].map((two) => {
			const draws = [one, two, 0.5];
			return shuffled([..."abc"], () => draws.shift()).join("");
		}),
	);
	expect(new Set(orders).size).toBe(6);
});

test.each([
	["2027-02-30", "2027-03-01", "date"],
	["2027-3-1", "2027-03-01", "date"],
	["2027-03-02", "2027-03-01", "order"],
	["2020-03-01", "2027-03-01", "length"],
	["2027-03-01", "2027-03-01", undefined],
])("the range %s to %s has the fault %s", (from, to, fault) => {
	expect(rangeFault({ from, to })?.fault).toBe(fault);
});

test("the calendar puts each date under its weekday", () => {
	const months = calendarOf({ from: "2027-01-30", to: "2027-02-01" });
	const columns = months.map(({ weeks }) => weeks.map((week) => week.findIndex(Boolean)));
	expect(columns).toEqual([[6, 0], [1]]);
});
