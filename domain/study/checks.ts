import type { Procedure } from "@/domain/procedures/types";
import { type Asked, ask, isRight, shuffled } from "@/domain/questions/asking";
import type { RenderedQuestion } from "@/domain/questions/render";
import type { Certificate } from "@/domain/school";
import type { StudyDay } from "./days";

export const CHECK_KIND = { name: "knowledge-check" };
export const CHECK_SIZE = { least: 10, most: 50 };
export const PASS_PERCENT = 70;

/** A question in the words in which it was asked, which a later edition does not change. */
export type CheckItem = Asked & {
	questionId: string;
	procedureId: string;
	procedureTitle: string;
	step: { id: string; number: number; text: string };
	given?: string;
};

export type KnowledgeCheck = {
	certificate: Certificate;
	airplane: string;
	items: CheckItem[];
	result?: { at: number; day: StudyDay; correct: number };
};

/** Only questions that the app can mark. */
export function checkPool(deck: RenderedQuestion[], certificate: Certificate): RenderedQuestion[] {
	return deck.filter(
		(question) => question.certificate === certificate && question.format !== "reveal",
	);
}

export function drawItems(
	pool: RenderedQuestion[],
	guide: Procedure[],
	count: number,
): CheckItem[] {
	return shuffled(pool)
		.slice(0, count)
		.map((question) => ({
			...ask(question),
			questionId: question.id,
			procedureId: question.procedureId,
			procedureTitle: guide.find(({ id }) => id === question.procedureId)?.title ?? "",
			step: { id: question.step.id, number: question.step.number, text: question.step.text },
		}));
}

export function missedItems(items: CheckItem[]): CheckItem[] {
	return items.filter((item) => !isRight(item, item.given ?? ""));
}

/** Rounded down, so that a fail never reads as the pass mark. */
export function percentOf(part: number, whole: number): number {
	return whole === 0 ? 0 : Math.floor((100 * part) / whole);
}

export function passes(correct: number, total: number): boolean {
	return percentOf(correct, total) >= PASS_PERCENT;
}
