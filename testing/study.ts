import { runInThisContext } from "node:vm";
import { readProgress } from "@/db/study/progress";
import { addReview } from "@/db/study/reviews";
import { nextPosition, withCard } from "@/domain/study/cards";
import { studyDayAt } from "@/domain/study/days";

/** Jest hands tests a copy of `process`, on which TZ has no effect. */
const { env } = runInThisContext("process");
const homeZone = env.TZ;

export function moveTo(zone) {
	env.TZ = zone;
}

afterEach(() => {
	if (homeZone === undefined) delete env.TZ;
	else env.TZ = homeZone;
});

export function studyQuestion(name, more = {}) {
	const step = { id: "step", number: 1, text: "Do it.", segments: [], memory: false };
	return withCard({
		id: `takeoff/${name}`,
		procedureId: "takeoff",
		certificate: "private",
		format: "number",
		step,
		prompt: `What is ${name}?`,
		answer: "55 KIAS",
		wrong: [],
		...more,
	});
}

let reviews = 0;

/** Logs a review as the app would at that moment, and returns its id. */
export async function review(database, question, rating, when, more = {}) {
	const at = new Date(when).getTime();
	const id = `review-${++reviews}`;
	const { card, procedureId } = question;
	const position = nextPosition(await readProgress(database), card, at);
	const data = { card, procedureId, airplane: "C172S", rating, at, position, elapsedMs: 30_000 };
	await database.write((sql) => addReview(sql, id, { ...data, day: studyDayAt(at), ...more }));
	return id;
}
