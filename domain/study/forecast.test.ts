import fc from "fast-check";
import { moveTo, studyQuestion } from "@/testing/study";
import { DAY_MS, studyDayAt } from "./days";
import { noticeAt } from "./dueNotice";
import { forecastDue } from "./forecast";
import { planQueue } from "./queue";

const deck = Array.from({ length: 12 }, (_, index) => studyQuestion(`q${index}`));
const local = (text) => new Date(text).getTime();

function studyOf(now, seen, newPerDay) {
	const today = studyDayAt(now);
	const cards = new Map(
		seen.map(({ state = "review", inDays, age = 5 }, index) => [
			deck[index].card,
			{
				state,
				stability: 3,
				firstDay: today - age,
				lastDay: today - age,
				dueDay: today + inDays,
				dueAt: now + 600_000,
			},
		]),
	);
	return { deck, cards, newPerDay, airplane: "C172S" };
}

test("cards join the count as their days begin, and the forecast says when it has run out", () => {
	const now = local("2027-01-06T21:00");
	const forecast = forecastDue(studyOf(now, [{ inDays: 2 }, { inDays: 5 }], 0), now);
	expect(forecast.map(({ at, title, hint }) => [at, title, hint])).toEqual([
		[now, "Nothing due", "Next: Jan 8, 4:00 AM"],
		[local("2027-01-08T04:00"), "1 due, 0 new", "Tap to review"],
		[local("2027-01-11T04:00"), "2 due, 0 new", "Tap to review"],
		[local("2027-01-21T04:00"), "Open the app", "to see what is due"],
	]);
	expect(forecast.map(({ spoken }) => spoken)).toEqual([
		"Nothing is due for the C172S. The next review is on Friday, January 8.",
		"1 question is due and 0 are new for the C172S.",
		"2 questions are due and 0 are new for the C172S.",
		"Open the app to see what is due.",
	]);
});

test("a used-up allowance of new questions returns at 04:00, not at midnight", () => {
	const now = local("2027-01-06T21:00");
	const forecast = forecastDue(studyOf(now, [{ inDays: 9, age: 0 }], 1), now);
	expect(noticeAt(forecast, local("2027-01-07T03:59")).title).toBe("Nothing due");
	expect(noticeAt(forecast, local("2027-01-07T04:00")).title).toBe("0 due, 1 new");
});

test("with no forecast, or a clock set back before it, no count is claimed", () => {
	const now = local("2027-01-06T21:00");
	expect(noticeAt([], now).title).toBe("Open the app");
	expect(noticeAt(forecastDue(studyOf(now, [], 5), now), now - DAY_MS).title).toBe("Open the app");
});

test("at any later moment it agrees with the queue, across a change of the clocks", () => {
	moveTo("America/New_York");
	const now = local("2027-03-08T02:30");
	const card = fc.record({
		state: fc.constantFrom("review", "review", "learning", "relearning"),
		inDays: fc.integer({ min: -3, max: 20 }),
		age: fc.nat(3),
	});
	fc.assert(
		fc.property(
			fc.array(card, { maxLength: deck.length }),
			fc.nat(4),
			fc.nat(13 * 24),
			(seen, newPerDay, hours) => {
				const study = studyOf(now, seen, newPerDay);
				const later = now + hours * 3_600_000;
				const { due, fresh } = planQueue(deck, study.cards, newPerDay, later);
				expect(noticeAt(forecastDue(study, now), later).title).toBe(
					due + fresh > 0 ? `${due} due, ${fresh} new` : "Nothing due",
				);
			},
		),
		{ seed: 8, numRuns: 300 },
	);
});
