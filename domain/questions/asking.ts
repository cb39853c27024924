import { type RenderedQuestion, readQuantity } from "./render";

/** A question as it is put to a student. With no choices, the answer is typed or revealed. */
export type Asked = Pick<RenderedQuestion, "format" | "prompt" | "answer"> & { choices: string[] };

/** Draws without replacement, so every order is equally likely. */
export function shuffled<Item>(items: Item[], random: () => number = Math.random): Item[] {
	const left = [...items];
	return items.flatMap(() => left.splice(Math.floor(random() * left.length), 1));
}

export function ask(
	{ format, prompt, answer, wrong }: RenderedQuestion,
	random?: () => number,
): Asked {
	const choices = format === "choice" ? shuffled([answer, ...wrong], random) : [];
	return { format, prompt, answer, choices };
}

/** A typed number is right if it is the figure or lies in its range. Undefined if nothing can check it. */
export function isRight({ format, answer }: Asked, given: string): boolean | undefined {
	if (format === "reveal") return undefined;
	if (format === "choice") return given === answer;
	const [typed, wanted] = [readQuantity(given), readQuantity(answer)];
	if (!typed || !wanted) return false;
	return [typed.low, typed.high].every((end) => end >= wanted.low && end <= wanted.high);
}
