import { variantName } from "@/domain/fleet/airplanes";
import { equipmentFaults } from "@/domain/procedures/safety";
import { questionFaults } from "@/domain/questions/faults";
import { renderQuestions } from "@/domain/questions/render";
import { checkCondition, checkPlaceholders } from "./checkWording";
import type { SchoolContext } from "./context";
import type { GuideEntry } from "./readGuide";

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
			for (const fault of faults)
				problems.error(
					placeOf("questions", ids.indexOf(rendered.id)),
					fault,
					variantName(airplane),
				);
		}
	}
}
