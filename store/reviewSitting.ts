import { createStore } from "zustand/vanilla";
import { type Asked, ask, isRight } from "@/domain/questions/asking";
import { nextPosition, type Progress, type Rating, type StudyQuestion } from "@/domain/study/cards";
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

type Needs = {
	deck: StudyQuestion[];
	airplane: string;
	progress: Progress;
	newPerDay: () => number;
	newId: () => string;
	add: (id: string, review: Review) => Promise<Progress>;
	remove: (id: string) => Promise<Progress>;
};

export type Sitting = ReturnType<typeof createSitting>;

/** One review session. It moves on only once a grade is stored; a failed save rejects and changes nothing. */
export function createSitting(needs: Needs) {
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

	let saving = false;
	const alone = async (work: (state: SittingState) => Promise<void>) => {
		if (saving) return;
		saving = true;
		await work(store.getState()).finally(() => {
			saving = false;
		});
	};

	return {
		store,
		answer(given: string): void {
			const { turn } = store.getState();
			if (turn && turn.given === undefined) store.setState({ turn: { ...turn, given } });
		},
		grade: (turnId: string, rating: Rating) =>
			alone(async ({ turn, progress, graded, extra }) => {
				if (turn?.id !== turnId || turn.given === undefined) return;
				const at = Date.now();
				const { card, procedureId } = turn.question;
				const saved = await needs.add(turn.id, {
					card,
					procedureId,
					airplane: needs.airplane,
					rating,
					at,
					day: studyDayAt(at),
					position: nextPosition(progress, card, at),
					elapsedMs: Math.min(LONGEST_ANSWER_MS, Math.max(0, at - turn.shownAt)),
					correct: isRight(turn.asked, turn.given),
				});
				store.setState(plan(saved, [...graded, turn], extra));
			}),
		/** Takes back the last grade. The answer stands, so that undoing cannot improve the accuracy. */
		undo: () =>
			alone(async ({ graded, extra }) => {
				const last = graded.at(-1);
				if (!last) return;
				const saved = await needs.remove(last.id);
				const turn = { ...last, id: needs.newId(), shownAt: Date.now() };
				store.setState({ ...plan(saved, graded.slice(0, -1), extra), turn });
			}),
		/** Starts a further round with questions that are not due. */
		goOnWith(questions: StudyQuestion[]): void {
			store.setState(plan(store.getState().progress, [], questions));
		},
	};
}
