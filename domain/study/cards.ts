import type { RenderedQuestion } from "@/domain/questions/render";
import type { StudyDay } from "./days";

export const ratings = [1, 2, 3, 4] as const;
/** Again, Hard, Good, Easy. */
export type Rating = (typeof ratings)[number];

/** The name of the records that hold reviews and resets. */
export const LOG_KIND = { name: "study-log" };

/** What the scheduler needs of one review. */
export type Grade = {
	rating: Rating;
	at: number;
	day: StudyDay;
	/** Orders the log. It is `at`, unless the clock has been set back. */
	position: number;
};

/** What the log says about one question and answer. A question that was never graded has no card. */
export type Card = {
	state: "learning" | "review" | "relearning";
	stability: number;
	difficulty: number;
	step: number;
	reps: number;
	lapses: number;
	firstDay: StudyDay;
	lastDay: StudyDay;
	position: number;
	/** A card in review is due from the start of this day. */
	dueDay: StudyDay;
	/** A card in learning or relearning is due from this moment. */
	dueAt: number;
};

export type Cards = ReadonlyMap<string, Card>;

/** `cleared` is the position of the last reset. */
export type Progress = { cards: Cards; cleared: number };

/** Cards that were rebuilt. Null means that no review of one is left. */
export type CardChanges = Record<string, Card | null>;

export type StudyQuestion = RenderedQuestion & { card: string };

/** Two airplanes share a card exactly when they share the answer. */
export function withCard(question: RenderedQuestion): StudyQuestion {
	return { ...question, card: `${question.id}=${question.answer}` };
}

export function withChanges(progress: Progress, changes: CardChanges): Progress {
	const cards = new Map(progress.cards);
	for (const [key, card] of Object.entries(changes)) {
		if (card) cards.set(key, card);
		else cards.delete(key);
	}
	return { ...progress, cards };
}

export function nextPosition({ cards, cleared }: Progress, key: string, now: number): number {
	return Math.max(now, cleared + 1, (cards.get(key)?.position ?? 0) + 1);
}
