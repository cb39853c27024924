import type { Card, Cards, StudyQuestion } from "./cards";
import { type StudyDay, startOfStudyDay, studyDayAt } from "./days";

export const NEW_PER_DAY = { initial: 20, most: 100 };

export type Queue = {
	/** In the order in which they are asked. */
	questions: StudyQuestion[];
	/** How many of them have been seen before, and how many are new. */
	due: number;
	fresh: number;
	/** New questions that the daily limit holds back. */
	held: number;
	/** When the first question that is not in the queue will be. */
	nextAt?: number;
};

type Seen = { question: StudyQuestion; card: Card };

/** The limit counts the day's first reviews in every airplane and every sitting. */
function introducedOn(cards: Cards, day: StudyDay): number {
	let count = 0;
	for (const card of cards.values()) if (card.firstDay === day) count += 1;
	return count;
}

/**
 * Learning cards whose wait is over, then reviews with the most faded first, then new questions,
 * and last the learning cards that are still waiting.
 */
export function planQueue(
	deck: StudyQuestion[],
	cards: Cards,
	newPerDay: number,
	now: number,
): Queue {
	const today = studyDayAt(now);
	const unseen = deck.filter(({ card }) => !cards.has(card));
	const seen = deck.flatMap((question) => {
		const card = cards.get(question.card);
		return card ? { question, card } : [];
	});
	// The chance of recall falls as this grows.
	const fading = ({ card }: Seen) => (today - card.lastDay) / card.stability;
	const learning = seen
		.filter(({ card }) => card.state !== "review")
		.sort((a, b) => a.card.dueAt - b.card.dueAt);
	const inReview = seen.filter(({ card }) => card.state === "review");
	const reviews = inReview
		.filter(({ card }) => card.dueDay <= today)
		.sort((a, b) => fading(b) - fading(a));
	const fresh = unseen.slice(0, Math.max(0, newPerDay - introducedOn(cards, today)));
	const held = unseen.length - fresh.length;

	const laterDays = inReview.map(({ card }) => card.dueDay).filter((day) => day > today);
	if (held > 0 && newPerDay > 0) laterDays.push(today + 1);
	const questionOf = ({ question }: Seen) => question;
	return {
		questions: [
			...learning.filter(({ card }) => card.dueAt <= now).map(questionOf),
			...reviews.map(questionOf),
			...fresh,
			...learning.filter(({ card }) => card.dueAt > now).map(questionOf),
		],
		due: learning.length + reviews.length,
		fresh: fresh.length,
		held,
		nextAt: laterDays.length > 0 ? startOfStudyDay(Math.min(...laterDays)) : undefined,
	};
}
