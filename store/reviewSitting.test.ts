import { readProgress } from "@/db/study/progress";
import { addReview, removeReview } from "@/db/study/reviews";
import { applyGrade } from "@/domain/study/scheduler";
import { openUserDatabase } from "@/testing/databases";
import { studyQuestion } from "@/testing/study";
import { createSitting } from "./reviewSitting";

async function sit(names, { newPerDay = 20, beforeWrite = async () => {} } = {}) {
	const database = await openUserDatabase();
	const write = async (work) => {
		await beforeWrite();
		await database.write(work);
		return readProgress(database);
	};
	let ids = 0;
	const deck = names.map((name) => studyQuestion(name));
	const sitting = createSitting({
		deck,
		airplane: "C172S",
		progress: await readProgress(database),
		newPerDay: () => newPerDay,
		newId: () => `turn-${++ids}`,
		applyGrade,
		add: (id, review) => write((sql) => addReview(sql, id, review)),
		remove: (id) => write((sql) => removeReview(sql, id)),
	});
	const state = sitting.store.getState;
	return {
		...sitting,
		deck,
		state,
		log: () =>
			database.read((sql) => sql.getAllAsync("SELECT 1 FROM records WHERE NOT deleted", [])),
		play(rating) {
			sitting.answer("55");
			return sitting.grade(state().turn.id, rating);
		},
	};
}

test("two taps during a slow write log one review, and leave the next card alone", async () => {
	const beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 500));
	const { answer, grade, state, log, deck } = await sit(["a", "b"], { beforeWrite });
	const { id } = state().turn;
	answer("55");
	await Promise.all([grade(id, 3), grade(id, 3)]);
	answer("55");
	await grade(id, 3);
	expect(await log()).toHaveLength(1);
	expect(state().turn.question).toBe(deck[1]);
	expect([...state().progress.cards.keys()]).toEqual([deck[0].card]);
});

test("during a slow write the next question shows, and its grade waits its turn", async () => {
	const beforeWrite = () => new Promise((resolve) => setTimeout(resolve, 50));
	const { play, state, log, deck } = await sit(["a", "b", "c"], { beforeWrite });
	play(4);
	await new Promise(setImmediate);
	expect(state().turn.question).toBe(deck[1]);
	expect(await log()).toEqual([]);
	await play(4);
	expect(await log()).toHaveLength(2);
	expect(state().turn.question).toBe(deck[2]);
});

test("a failed write also drops the grade that was waiting behind it", async () => {
	const failLater = () => new Promise((_, reject) => setTimeout(reject, 50, new Error("full")));
	const beforeWrite = jest.fn().mockImplementationOnce(failLater);
	const { play, state, log, deck } = await sit(["a", "b"], { beforeWrite });
	const first = play(4);
	await new Promise(setImmediate);
	await Promise.all([expect(first).rejects.toThrow("full"), play(4)]);
	expect(await log()).toEqual([]);
	expect(state()).toMatchObject({ turn: { question: deck[0] }, graded: [], left: 2 });
	expect(state().progress.cards.size).toBe(0);
});

test("undo on the finish screen makes the only card new, and gives the allowance back", async () => {
	const { play, undo, state, log, deck } = await sit(["a", "b"], { newPerDay: 1 });
	await play(4);
	expect(state().turn).toBeUndefined();
	await undo();
	expect(await log()).toEqual([]);
	expect(state().progress.cards.size).toBe(0);
	expect(state().queue.fresh).toBe(1);
	expect(state().turn).toMatchObject({ question: deck[0], given: "55" });
});

test("Again returns in the same sitting, after the other questions", async () => {
	const { play, state, deck } = await sit(["a", "b"]);
	await play(1);
	expect(state().turn.question).toBe(deck[1]);
	await play(4);
	expect(state().turn.question).toBe(deck[0]);
	expect(state().turn.given).toBeUndefined();
});

test("a grade that cannot be saved keeps the question, and can be tried again", async () => {
	const beforeWrite = jest.fn().mockRejectedValueOnce(new Error("disk full"));
	const { play, state, log, deck } = await sit(["a", "b"], { beforeWrite });
	await expect(play(3)).rejects.toThrow("disk full");
	expect(state().turn).toMatchObject({ question: deck[0], given: "55" });
	await play(3);
	expect(await log()).toHaveLength(1);
});

test("questions past the limit are asked once each when the student wants them", async () => {
	const { play, goOnWith, state, deck } = await sit(["a", "b", "c"], { newPerDay: 0 });
	expect(state().turn).toBeUndefined();
	goOnWith(deck.slice(0, 2));
	await play(4);
	await play(4);
	expect(state().turn).toBeUndefined();
	expect(state().queue.held).toBe(1);
});
