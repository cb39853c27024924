import type { Airplane } from "@/domain/fleet/types";
import type { Procedure } from "@/domain/procedures/types";
import { renderQuestions } from "@/domain/questions/render";
import type { Question } from "@/domain/questions/types";
import { type Certificate, isCourseFlownIn, type School } from "@/domain/school";
import { type StudyQuestion, withCard } from "./cards";

export function buildDeck(
	questions: Question[],
	guide: Procedure[],
	airplane: Airplane,
	school: School,
): StudyQuestion[] {
	return renderQuestions(questions, guide, airplane, school).map(withCard);
}

/**
 * The order in which new questions are met: the student's own course stage by stage, then other
 * courses' questions on the same procedures, then the rest.
 */
export function inCourseOrder(
	deck: StudyQuestion[],
	guide: Procedure[],
	certificate: Certificate,
): StudyQuestion[] {
	const stages = new Map(
		guide.map(({ id, placements }) => [
			id,
			placements.find((placement) => placement.certificate === certificate)?.stage,
		]),
	);
	const stageOf = ({ procedureId }: StudyQuestion) =>
		stages.get(procedureId) ?? Number.MAX_SAFE_INTEGER;
	const foreign = (question: StudyQuestion) => Number(question.certificate !== certificate);
	return [...deck].sort((a, b) => foreign(a) - foreign(b) || stageOf(a) - stageOf(b));
}

/** What a pilot of `other` has yet to learn. A course that is not flown in it is no difference. */
export function differences(
	deck: StudyQuestion[],
	other: { deck: StudyQuestion[]; model: string },
	school: School,
): StudyQuestion[] {
	const known = new Set(other.deck.map(({ card }) => card));
	return deck.filter(
		({ card, certificate }) =>
			!known.has(card) && isCourseFlownIn(school, certificate, other.model),
	);
}
