import type { Section } from "@/domain/library/types";
import type { Problems } from "@/scripts/shared/problems";
import { type Approvals, approvalOf, isApproved } from "./approvals";
import { checkStatement, type Statement } from "./checkNotes";
import { missingFigures } from "./figures";
import { type WordingChange, wordingChanges, wordingOf } from "./wording";

export type Review = {
	statements: Statement[];
	sections: Map<string, Section>;
	approvals: Approvals;
};

function changeLines(change: WordingChange): string[] {
	if ("added" in change) return change.added.map(({ anchor, text }) => `+ ${anchor} ${text}`);
	const place = change.after ? `after ${change.after}` : "at the start";
	return [`- ${change.removed} approved paragraph(s) ${place} reworded or removed`];
}

export function awaitingApproval({ statements, sections, approvals }: Review): string[] {
	return [...new Set(statements.map(({ id }) => id))].filter((id) => {
		const section = sections.get(id);
		return !section || !isApproved(section, approvals);
	});
}

/** Our words on a section, then what has changed in it since they were approved. */
export function describeChange(id: string, { statements, sections, approvals }: Review): string {
	const section = sections.get(id);
	if (!section) return `${id} is not in the sources: move or delete its note.`;
	const ours = statements
		.filter((statement) => statement.id === id)
		.flatMap(({ text }) => [
			`Ours: ${text}`,
			...missingFigures(text, wordingOf(section)).map(
				(figure) => `! "${figure}" is not in the text`,
			),
		]);
	const changes = wordingChanges(section, approvals.get(id)?.paragraphs ?? []);
	return [`${id} ${section.title}`, ...ours, ...changes.flatMap(changeLines)].join("\n");
}

/** The approvals with these sections' present wording. Worthless if it has reported an error. */
export function approve(ids: string[], review: Review, problems: Problems): Approvals {
	const noted = new Set(review.statements.map(({ id }) => id));
	const approvals: Approvals = new Map([...review.approvals].filter(([id]) => noted.has(id)));
	for (const id of ids) {
		const section = review.sections.get(id);
		if (!noted.has(id)) throw new Error(`No note is on "${id}". Write an id as "14 CFR 61.57".`);
		if (!section) throw new Error(`${id} is not in the sources: move or delete its note.`);
		for (const statement of review.statements)
			if (statement.id === id) checkStatement(statement, section, problems);
		approvals.set(id, approvalOf(section));
	}
	return approvals;
}
