import type { RenderedItem } from "@/domain/checklists/render";
import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { type RenderedStep, renderSteps } from "@/domain/procedures/render";
import type { Procedure } from "@/domain/procedures/types";
import type { Place, Problems } from "@/scripts/shared/problems";
import type { PlacedItem } from "./readChecklists";

export type ShownItem = PlacedItem & { rendered: RenderedItem };

function numbersIn(...texts: (string | undefined)[]): string[] {
	return texts.join(" ").match(/\d+(?:[.,–]\d+)*/g) ?? [];
}

function differences({ challenge, response, note, memory }: RenderedItem, step: RenderedStep) {
	const known = numbersIn(step.text, step.why?.text);
	const found = numbersIn(challenge, response, note)
		.filter((number) => !known.includes(number))
		.map((number) => `says ${number}, but step "${step.id}" does not`);
	if (memory && !step.memory) found.push(`is a memory item, but step "${step.id}" is not`);
	if (!memory && step.memory) found.push(`is not a memory item, but step "${step.id}" is`);
	return found;
}

/** Warns where one airplane's checklists differ from the procedures that they name. */
export function checkAgreement(
	lists: ShownItem[][],
	guide: Procedure[],
	airplane: Airplane,
	problems: Problems,
): void {
	const warn = (place: Place, message: string) =>
		problems.warn(place, message, variantName(airplane));
	const named = new Map<string, Place>();
	for (const { section, place } of lists.flat())
		if (section.procedure && !named.has(section.procedure)) named.set(section.procedure, place);

	for (const [id, first] of named) {
		const procedure = guide.find((candidate) => candidate.id === id);
		if (!procedure) {
			warn(first, `the guide has no procedure "${id}"`);
			continue;
		}
		const steps = renderSteps(procedure, airplane);
		const unmet = new Set(steps.filter(({ memory }) => memory));
		for (const list of lists) {
			let previous: RenderedStep | undefined;
			for (const { item, section, rendered, place } of list) {
				if (section.procedure !== id || !item.step) continue;
				const step = steps.find((candidate) => candidate.id === item.step);
				if (!step) {
					warn(place, `${id} has no step "${item.step}"`);
					continue;
				}
				if (previous && step.number < previous.number)
					warn(place, `${id} has step "${step.id}" before "${previous.id}"`);
				for (const difference of differences(rendered, step)) warn(place, `the item ${difference}`);
				unmet.delete(step);
				previous = step;
			}
		}
		for (const step of unmet) warn(first, `no item stands for memory step "${step.id}" of ${id}`);
	}
}
