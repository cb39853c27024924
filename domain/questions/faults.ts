import { type RenderedQuestion, readQuantity } from "./render";

function comparable(text: string): string {
	return text
		.toLowerCase()
		.replace(/[^a-z0-9±+°]+/g, " ")
		.trim();
}

function overlaps(choice: string, answer: string): boolean {
	const [first, second] = [readQuantity(choice), readQuantity(answer)];
	if (!first || !second || comparable(first.unit) !== comparable(second.unit)) return false;
	return first.low <= second.high && second.low <= first.high;
}

/** What makes a rendered question unfair or impossible to answer. */
export function questionFaults({ format, prompt, answer, wrong }: RenderedQuestion): string[] {
	const faults = [];
	if (` ${comparable(prompt)} `.includes(` ${comparable(answer)} `)) {
		faults.push(`the prompt gives away the answer "${answer}"`);
	}
	if (format === "number" && !readQuantity(answer)) {
		faults.push(`the typed answer "${answer}" is not one number or range with its unit`);
	}
	for (const [index, choice] of wrong.entries()) {
		if (comparable(choice) === comparable(answer) || overlaps(choice, answer)) {
			faults.push(`the distractor "${choice}" equals or overlaps the answer "${answer}"`);
		} else if (wrong.slice(0, index).map(comparable).includes(comparable(choice))) {
			faults.push(`the choice "${choice}" is repeated`);
		}
	}
	return faults;
}
