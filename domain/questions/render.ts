import type { Airplane, Quantity } from "@/domain/fleet/types";
import { parseNumber } from "@/domain/numbers";
import { placementsFor, type RenderedStep, renderSteps } from "@/domain/procedures/render";
import type { Procedure } from "@/domain/procedures/types";
import type { School } from "@/domain/school";
import { holds } from "@/domain/templates/branching";
import { renderLines, renderWording, valuesIn } from "@/domain/templates/render";
import type { Question } from "./types";

export type RenderedQuestion = Pick<Question, "id" | "procedureId" | "certificate" | "format"> & {
	step: RenderedStep;
	prompt: string;
	answer: string;
	wrong: string[];
};

/** Reads an answer that is one number or range with an optional unit: "60–70 KIAS", "45°". */
export function readQuantity(text: string): Quantity | undefined {
	const match = /^(\d[\d,.]*)(?:[–-](\d[\d,.]*))? ?([^\d]{0,24})$/.exec(text.trim());
	const low = parseNumber(match?.[1] ?? "");
	const high = parseNumber(match?.[2] ?? match?.[1] ?? "");
	if (low === undefined || high === undefined) return undefined;
	return { low, high, unit: (match?.[3] ?? "").trim() };
}

function renderQuestion(
	question: Question,
	steps: RenderedStep[],
	airplane: Airplane,
): RenderedQuestion | undefined {
	const step = steps.find(({ id }) => id === question.stepId);
	if (!step || !holds(question.when, airplane)) return undefined;
	const prompt = renderWording(question.prompt, airplane);
	const answer = renderWording(question.answer, airplane);
	if (!prompt || !answer) return undefined;
	if ([...valuesIn(prompt), ...valuesIn(answer)].some(({ missing }) => missing)) return undefined;
	const wrong = renderLines(question.wrong, airplane)
		.filter((line) => !valuesIn(line).some(({ missing }) => missing))
		.map(({ text }) => text);
	const { id, procedureId, certificate } = question;
	// A choice whose distractors rest on missing values is still worth asking, as a reveal.
	const format = question.format === "choice" && wrong.length < 2 ? "reveal" : question.format;
	return {
		id,
		procedureId,
		certificate,
		format,
		step,
		prompt: prompt.text,
		answer: answer.text,
		wrong: format === "choice" ? wrong : [],
	};
}

/** The questions that are asked in this airplane: those whose course, step and values apply. */
export function renderQuestions(
	questions: Question[],
	guide: Procedure[],
	airplane: Airplane,
	school: School,
): RenderedQuestion[] {
	const context = new Map(
		guide.map((procedure) => [
			procedure.id,
			{
				steps: renderSteps(procedure, airplane),
				placements: placementsFor(procedure, airplane, school),
			},
		]),
	);
	return questions.flatMap((question) => {
		const source = context.get(question.procedureId);
		const placed = source?.placements.some(
			({ certificate }) => certificate === question.certificate,
		);
		return (source && placed && renderQuestion(question, source.steps, airplane)) || [];
	});
}
