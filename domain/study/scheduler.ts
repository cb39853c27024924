import { type CardInput, createEmptyCard, fsrs, State } from "ts-fsrs";
import type { Card, Grade } from "./cards";
import { DAY_MS } from "./days";

/** Fuzz stays off, so that the same log gives the same cards on every device. */
const scheduler = fsrs({ request_retention: 0.9, enable_fuzz: false });

const states = { learning: State.Learning, review: State.Review, relearning: State.Relearning };

function toFsrs(card: Card): CardInput {
	return {
		state: states[card.state],
		stability: card.stability,
		difficulty: card.difficulty,
		learning_steps: card.step,
		reps: card.reps,
		lapses: card.lapses,
		last_review: new Date(card.lastDay * DAY_MS),
		due: new Date(card.dueDay * DAY_MS),
		elapsed_days: 0,
		scheduled_days: 0,
	};
}

export function applyGrade(card: Card | undefined, { rating, at, day, position }: Grade): Card {
	// ts-fsrs counts UTC dates and refuses to go back in time, so it is given study days that never do.
	const now = new Date(Math.max(day, card?.lastDay ?? day) * DAY_MS);
	const next = scheduler.next(card ? toFsrs(card) : createEmptyCard(now), now, rating).card;
	const learning = next.state === State.Learning ? "learning" : "relearning";
	return {
		state: next.state === State.Review ? "review" : learning,
		stability: next.stability,
		difficulty: next.difficulty,
		step: next.learning_steps,
		reps: next.reps,
		lapses: next.lapses,
		firstDay: card?.firstDay ?? day,
		lastDay: day,
		position,
		dueDay: day + next.scheduled_days,
		dueAt: at + next.due.getTime() - now.getTime(),
	};
}

/** The card that one question's grades give, in the order of the log. */
export function replay(grades: Grade[]): Card | undefined {
	return grades.reduce<Card | undefined>(applyGrade, undefined);
}
