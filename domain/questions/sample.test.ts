import { proceduresFor } from "@/domain/procedures/render";
import { airplanes, sampleDocuments, school } from "@/testing/sampleSchool";
import { renderQuestions } from "./render";

const { questions, guide } = sampleDocuments();
const decks = airplanes.map((airplane) => renderQuestions(questions, guide, airplane, school));
const answers = new Map();
for (const { id, answer } of decks.flat())
	answers.set(id, (answers.get(id) ?? new Set()).add(answer));
const countOf = (wanted) => questions.filter(({ certificate }) => certificate === wanted).length;

test("the sample has 497 questions across the three pilot courses, and some for instructors", () => {
	const counts = ["private", "commercial", "instrument"].map(countOf);
	expect(Math.min(...counts)).toBeGreaterThanOrEqual(100);
	expect(counts[0] + counts[1] + counts[2]).toBeGreaterThanOrEqual(497);
	expect(countOf("cfi")).toBeGreaterThan(0);
});

test("every question is asked in some airplane", () => {
	expect(questions.map(({ id }) => id).filter((id) => !answers.has(id))).toEqual([]);
});

test("every procedure has a question in each airplane that flies it", () => {
	const without = airplanes.flatMap((airplane, index) =>
		proceduresFor(guide, airplane, school)
			.filter(({ id }) => !decks[index].some(({ procedureId }) => procedureId === id))
			.map(({ id }) => `${id} in the ${airplane.model}`),
	);
	expect([...new Set(without)]).toEqual([]);
});

test("a quarter of the answers differ between airplanes", () => {
	const differing = [...answers.values()].filter(({ size }) => size > 1);
	expect(differing.length / questions.length).toBeGreaterThanOrEqual(0.25);
});

test("all three formats are used", () => {
	const formats = new Set(questions.map(({ format }) => format));
	expect(formats).toEqual(new Set(["choice", "number", "reveal"]));
});

test("the longest choice is not usually the right one", () => {
	const shares = decks.map((deck) => {
		const choices = deck.filter(({ format }) => format === "choice");
		const longest = choices.filter(({ answer, wrong }) =>
			wrong.every(({ length }) => answer.length > length),
		);
		return longest.length / choices.length;
	});
	expect(Math.max(...shares)).toBeLessThan(0.4);
});

test("the shortest choice is right in under 40%", () => {
	const shares = decks.map((deck) => {
		const choices = deck.filter(({ format }) => format === "choice");
		const shortest = choices.filter(({ answer, wrong }) =>
			wrong.every(({ length }) => answer.length < length),
		);
		return shortest.length / choices.length;
	});
	expect(Math.max(...shares)).toBeLessThan(0.4);
});

test("one prompt never has two answers in one airplane", () => {
	const clashing = decks.flatMap((deck) => {
		const answerTo = new Map(deck.map(({ prompt, answer }) => [prompt, answer]));
		return deck.filter(({ prompt, answer }) => answerTo.get(prompt) !== answer).map(({ id }) => id);
	});
	expect([...new Set(clashing)]).toEqual([]);
});
