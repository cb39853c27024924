import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { equipmentFaults } from "@/domain/procedures/safety";
import { questionFaults } from "@/domain/questions/faults";
import { type RenderedQuestion, renderQuestions } from "@/domain/questions/render";
import type { Wording } from "@/domain/templates/branching";
import { renderWording, valuesIn } from "@/domain/templates/render";
import { checkCondition, checkPlaceholders } from "./checkWording";
import type { SchoolContext } from "./context";
import type { GuideEntry } from "./readGuide";

/** The figures of an answer that its step, where a learner is sent to look, does not give. */
function untaughtFigures(
	answer: Wording,
	{ step }: RenderedQuestion,
	airplane: Airplane,
): string[] {
	const taught = [step, step.why].flatMap((text) => (text ? valuesIn(text) : []));
	const shown = renderWording(answer, airplane);
	return (shown ? valuesIn(shown) : [])
		.map(({ key }) => key)
		.filter((key) => !taught.some((value) => value.key === key));
}

export function checkQuestions(
	{ procedure, questions, placeOf }: GuideEntry,
	context: SchoolContext,
): void {
	const { problems, school } = context;
	const ids = questions.map(({ id }) => id);
	for (const [index, question] of questions.entries()) {
		const place = placeOf("questions", index);
		if (ids.indexOf(question.id) < index)
			problems.error(place, `two questions have the id "${question.id}"`);
		if (!procedure.steps.some(({ id }) => id === question.stepId))
			problems.error(place, `no step has the id "${question.stepId}"`);
		if (!procedure.placements.some(({ certificate }) => certificate === question.certificate)) {
			problems.error(place, `the procedure has no ${question.certificate} placement`);
		}
		checkCondition(question.when, place, context);
		for (const wording of [question.prompt, question.answer, ...question.wrong])
			checkPlaceholders(wording, place, context);
	}
	for (const airplane of context.airplanes) {
		for (const rendered of renderQuestions(questions, [procedure], airplane, school)) {
			const faults = [
				...questionFaults(rendered),
				...[rendered.prompt, rendered.answer]
					.flatMap((text) => equipmentFaults(text, airplane))
					.map((fault) => `the question ${fault}`),
			];
			const index = ids.indexOf(rendered.id);
			const [place, name] = [placeOf("questions", index), variantName(airplane)];
			for (const fault of faults) problems.error(place, fault, name);
			for (const key of untaughtFigures(questions[index]?.answer ?? "", rendered, airplane))
				problems.warn(
					place,
					`the answer uses {${key}}, but step "${rendered.step.id}" does not`,
					name,
				);
		}
	}
}
