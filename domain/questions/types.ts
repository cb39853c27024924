import type { Certificate } from "@/domain/school";
import type { Condition, Wording } from "@/domain/templates/branching";

type QuestionFormat = "choice" | "number" | "reveal";

export type Question = {
	/** "<procedure id>/<the question's own id>". */
	id: string;
	procedureId: string;
	stepId: string;
	certificate: Certificate;
	format: QuestionFormat;
	when?: Condition;
	prompt: Wording;
	answer: Wording;
	/** The distractors of a multiple choice. */
	wrong: Wording[];
};
