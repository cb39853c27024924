import type { Condition, Wording } from "@/domain/templates/branching";

export const checklistKinds = ["normal", "abnormal", "emergency"] as const;
export type ChecklistKind = (typeof checklistKinds)[number];

/** Where a normal checklist falls in a flight. */
export const checklistPhases = ["preflight", "takeoff", "landing", "other"] as const;
type ChecklistPhase = (typeof checklistPhases)[number];

/** `one-of`: this section or a neighbouring `one-of`. `if-needed`: only in the case that its title names. */
export const sectionUses = ["one-of", "if-needed"] as const;
export type SectionUse = (typeof sectionUses)[number];

export type ChecklistItem = {
	/** Stable, and unique among the items of one checklist that any one airplane sees. */
	id: string;
	when?: Condition;
	challenge: Wording;
	response: Wording;
	note?: Wording;
	memory?: boolean;
	/** The step of the section's procedure that this item stands for. */
	step?: string;
};

export type ChecklistSection = {
	title: string;
	when?: Condition;
	use?: SectionUse;
	procedure?: string;
	items: ChecklistItem[];
};

export type Checklist = {
	/** Stable, and unique among the checklists of any one airplane. */
	id: string;
	title: string;
	kind: ChecklistKind;
	phase: ChecklistPhase;
	models: string[];
	when?: Condition;
	sections: ChecklistSection[];
};
