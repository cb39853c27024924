import type { Airplane } from "@/domain/fleet/types";
import { holds } from "@/domain/templates/branching";
import { renderWording } from "@/domain/templates/render";
import { type Checklist, type ChecklistItem, checklistKinds, type SectionUse } from "./types";

export type RenderedItem = {
	id: string;
	challenge: string;
	response: string;
	note?: string;
	memory: boolean;
};

export type RenderedSection = { title: string; use?: SectionUse; items: RenderedItem[] };

export type RenderedChecklist = Pick<Checklist, "id" | "title" | "kind" | "phase"> & {
	sections: RenderedSection[];
};

export function isChecklistFor({ models, when }: Checklist, airplane: Airplane): boolean {
	return models.includes(airplane.model) && holds(when, airplane);
}

/** Undefined when the item is not for this airplane. */
export function renderItem(item: ChecklistItem, airplane: Airplane): RenderedItem | undefined {
	if (!holds(item.when, airplane)) return undefined;
	const challenge = renderWording(item.challenge, airplane)?.text;
	const response = renderWording(item.response, airplane)?.text;
	if (!challenge || !response) return undefined;
	const note = item.note && renderWording(item.note, airplane)?.text;
	return { id: item.id, challenge, response, note, memory: item.memory ?? false };
}

function renderChecklist(
	{ id, title, kind, phase, sections }: Checklist,
	airplane: Airplane,
): RenderedChecklist {
	return {
		id,
		title,
		kind,
		phase,
		sections: sections
			.filter(({ when }) => holds(when, airplane))
			.map((section) => ({
				title: section.title,
				use: section.use,
				items: section.items.flatMap((item) => renderItem(item, airplane) ?? []),
			}))
			.filter(({ items }) => items.length > 0),
	};
}

/** One tail's checklists with its own figures: normal, then abnormal, then emergency. */
export function checklistsFor(checklists: Checklist[], airplane: Airplane): RenderedChecklist[] {
	return checklistKinds.flatMap((kind) =>
		checklists
			.filter((checklist) => checklist.kind === kind && isChecklistFor(checklist, airplane))
			.map((checklist) => renderChecklist(checklist, airplane)),
	);
}

export function itemsOf({ sections }: RenderedChecklist): RenderedItem[] {
	return sections.flatMap(({ items }) => items);
}
