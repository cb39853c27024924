import { isChecklistFor, type RenderedItem, renderItem } from "@/domain/checklists/render";
import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { equipmentFaults, lacksGearCheck, overspeedFaults } from "@/domain/procedures/safety";
import type { Procedure } from "@/domain/procedures/types";
import { chooseTemplate, holds } from "@/domain/templates/branching";
import { checkAgreement, type ShownItem } from "./checkAgreement";
import { checkCondition, checkInstruction, checkPlaceholders } from "./checkWording";
import type { SchoolContext } from "./context";
import type { ChecklistEntry } from "./readChecklists";

/** An item as the sentence that the procedures' checks know: "Flaps", "Full" is "Set Flaps full flap". */
function asSentence({ challenge, response }: RenderedItem): string {
	const action = /\bflaps?\b/i.test(challenge)
		? response.replace(/\b\d+ ?(°|degrees)/g, "flaps $&").replace(/\bfull\b/i, "full flap")
		: response;
	return `Set ${challenge} ${action}`;
}

function checkAsWritten({ checklist, place, items }: ChecklistEntry, context: SchoolContext): void {
	checkCondition(checklist.when, place, context);
	for (const { item, section, place: at } of items) {
		for (const when of [section.when, item.when]) checkCondition(when, at, context);
		for (const wording of [item.challenge, item.response, item.note])
			if (wording) checkPlaceholders(wording, at, context);
		if (item.step && !section.procedure)
			context.problems.error(at, 'an item with a "step" needs a "procedure" on its section');
	}
}

function checkAsShown(
	{ checklist, place, items }: ChecklistEntry,
	airplane: Airplane,
	context: SchoolContext,
): ShownItem[] {
	const fault = (at: typeof place, message: string) =>
		context.problems.error(at, message, variantName(airplane));
	const shown = items.flatMap((placed) => {
		const rendered = holds(placed.section.when, airplane) && renderItem(placed.item, airplane);
		return rendered ? [{ ...placed, rendered }] : [];
	});
	if (shown.length === 0) fault(place, 'no item applies: add a "when" to the checklist');

	const ids = new Set<string>();
	for (const { item, rendered, place: at } of shown) {
		if (ids.has(item.id)) fault(at, `two items have the id "${item.id}"`);
		ids.add(item.id);
		const joined = [item.challenge, item.response].map((part) => chooseTemplate(part, airplane));
		checkInstruction(joined.join(" "), [airplane], at, context);
		for (const message of equipmentFaults(asSentence(rendered), airplane))
			fault(at, `the text ${message}`);
		if (item.note) checkInstruction(item.note, [airplane], at, context);
	}

	const sentences = shown.map(({ rendered }) => asSentence(rendered));
	for (const { index, message } of overspeedFaults(sentences, airplane))
		fault(shown[index]?.place ?? place, `the item ${message}`);
	if (checklist.phase === "landing" && lacksGearCheck(sentences, airplane))
		fault(place, "a landing needs an item that checks the gear down");
	return shown;
}

/** Renders every checklist for every airplane that has it, and reports what is unsafe or broken. */
export function checkChecklists(
	entries: ChecklistEntry[],
	guide: Procedure[],
	context: SchoolContext,
): void {
	for (const entry of entries) checkAsWritten(entry, context);
	for (const airplane of context.airplanes) {
		const own = entries.filter(({ checklist }) => isChecklistFor(checklist, airplane));
		const ids = new Set<string>();
		for (const { checklist, place } of own) {
			if (ids.has(checklist.id)) {
				const message = `two checklists have the id "${checklist.id}"`;
				context.problems.error(place, message, variantName(airplane));
			}
			ids.add(checklist.id);
		}
		const lists = own.map((entry) => checkAsShown(entry, airplane, context));
		checkAgreement(lists, guide, airplane, context.problems);
	}
}
