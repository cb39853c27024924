import { createStore } from "zustand/vanilla";
import { type Asked, ask, isRight } from "@/domain/questions/asking";
import {
	type Card,
	type Grade,
	nextPosition,
	type Progress,
	type Rating,
	type StudyQuestion,
	withChanges,
} from "@/domain/study/cards";
import { studyDayAt } from "@/domain/study/days";
import type { Review } from "@/domain/study/log";
import { planQueue, type Queue } from "@/domain/study/queue";

/** A question left open for longer than this adds no more to the time studied. */
const LONGEST_ANSWER_MS = 120_000;

/** One showing of a question. Its id becomes the review's, so it can be logged only once. */
export type Turn = {
	id: string;
	question: StudyQuestion;
	asked: Asked;
	shownAt: number;
	/** Set once the question is answered; empty when the answer was only revealed. */
	given?: string;
};

type SittingState = {
	progress: Progress;
	queue: Queue;
	turn?: Turn;
	graded: Turn[];
	/** Questions that the student asked for although they are not due. */
	extra: StudyQuestion[];
	left: number;
	plannedAt: number;
};

export type SittingNeeds = {
	deck: StudyQuestion[];
	airplane: string;
	progress: Progress;
	newPerDay: () => number;
	newId: () => string;
	applyGrade: (card: Card | undefined, grade: Grade) => Card;
	add: (id: string, review: Review) => Promise<Progress>;
	remove: (id: string) => Promise<Progress>;
};

export type Sitting = ReturnType<typeof createSitting>;

/**
 * One review session. The next question shows while a grade is being stored, but nothing more is graded
 * or undone until it is. A failed save rejects, and puts the graded question back.
 */
export function createSitting(needs: SittingNeeds) {
	const turnFor = (question: StudyQuestion): Turn => ({
		id: needs.newId(),
		question,
		asked: ask(question),
		shownAt: Date.now(),
	});
	const plan = (progress: Progress, graded: Turn[], extra: StudyQuestion[]): SittingState => {
		const plannedAt = Date.now();
		const queue = planQueue(needs.deck, progress.cards, needs.newPerDay(), plannedAt);
		const done = new Set(graded.map(({ question }) => question));
		const waiting = new Set([
			...extra.filter((question) => !done.has(question)),
			...queue.questions,
		]);
		const [next] = waiting;
		const turn = next && turnFor(next);
		return { progress, queue, graded, extra, turn, left: waiting.size, plannedAt };
	};
	const store = createStore<SittingState>(() => plan(needs.progress, [], []));

	let last: Promise<unknown> = Promise.resolve();
	/** A tap waits for the save before it, and counts only if its turn is still the one in view. */
	const inTurn = (turnId: string | undefined, work: (state: SittingState) => Promise<void>) => {
		const done = last.then(() =>
			store.getState().turn?.id === turnId ? work(store.getState()) : undefined,
		);
		last = done.catch(() => undefined);
		return done;
	};

	return {
		store,
		answer(given: string): void {
			const { turn } = store.getState();
			if (turn && turn.given === undefined) store.setState({ turn: { ...turn, given } });
		},
		grade: (turnId: string, rating: Rating) =>
			inTurn(turnId, async (before) => {
				const { turn, progress, graded, extra } = before;
				if (turn?.given === undefined) return;
				const at = Date.now();
				const { card, procedureId } = turn.question;
				const review = {
					card,
					procedureId,
					airplane: needs.airplane,
					rating,
					at,
					day: studyDayAt(at),
					position: nextPosition(progress, card, at),
					elapsedMs: Math.min(LONGEST_ANSWER_MS, Math.max(0, at - turn.shownAt)),
					correct: isRight(turn.asked, turn.given),
				};
				const changes = { [card]: needs.applyGrade(progress.cards.get(card), review) };
				store.setState(plan(withChanges(progress, changes), [...graded, turn], extra));
				try {
					store.setState({ progress: await needs.add(turn.id, review) });
				} catch (error) {
					store.setState(before, true);
					throw error;
				}
			}),
		/** Takes back the last grade. The answer stands, so that undoing cannot improve the accuracy. */
		undo: () =>
			inTurn(store.getState().turn?.id, async ({ graded, extra }) => {
				const taken = graded.at(-1);
				if (!taken) return;
				const saved = await needs.remove(taken.id);
				const turn = { ...taken, id: needs.newId(), shownAt: Date.now() };
				store.setState({ ...plan(saved, graded.slice(0, -1), extra), turn });
			}),
		/** Starts a further round with questions that are not due. */
		goOnWith(questions: StudyQuestion[]): void {
			store.setState(plan(store.getState().progress, [], questions));
		},
	};
}
