import { type Target, targetOf } from "@/domain/library/paths";
import { requirementText } from "@/i18n/requirements";

export type ItemId = keyof typeof requirementText.items;

/** One line of a sheet. It is ticked, unless it has a minimum to set a figure against. */
export type Requirement = {
	/** Sheets store it. Two lines of one course share it only if the same entry answers both. */
	id: string;
	label: string;
	/** Its paragraph; a task of the ACS has none, and its id is its code. */
	rule?: Target;
	minimum?: { least: number; unit: "hours" | "count" };
	/** The rule that its endorsement cites, which outlasts the endorsement's number. */
	endorsement?: string;
};

export type Group = { title: string; requirements: Requirement[] };

/** `rule` is "61.56(a)", or "B(4)(a)(1)" for an appendix of part 141. */
export function tick(id: ItemId, rule: string, endorsement?: string): Requirement {
	const target = /^[A-Z]/.test(rule)
		? { id: `14 CFR 141 Appendix ${rule[0]}`, at: rule.slice(1) }
		: targetOf(withTitle(rule));
	const label = requirementText.items[id];
	return { id, label, rule: target, endorsement: endorsement && withTitle(endorsement) };
}

function withTitle(rule: string): string {
	return rule.includes("CFR") ? rule : `14 CFR ${rule}`;
}
