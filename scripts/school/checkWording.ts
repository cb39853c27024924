import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { equipmentFaults } from "@/domain/procedures/safety";
import { type Condition, everyTemplate, type Wording } from "@/domain/templates/branching";
import { hasStrayBrace, placeholdersIn, renderWording, valuesIn } from "@/domain/templates/render";
import type { Place } from "@/scripts/shared/problems";
import type { SchoolContext } from "./context";

export function checkCondition(
	when: Condition | undefined,
	place: Place,
	{ school, problems }: SchoolContext,
): void {
	for (const base of when?.base ?? []) {
		if (!school.fleet.bases.some(({ code }) => code === base))
			problems.error(place, `${base} is not in bases.csv`);
	}
}

/** Checks every alternative, whether or not an airplane uses it. */
export function checkPlaceholders(wording: Wording, place: Place, context: SchoolContext): void {
	const { definitions } = context.school.fleet;
	if (typeof wording !== "string") {
		for (const { when } of wording) checkCondition(when, place, context);
		if (wording.slice(0, -1).some(({ when }) => !when))
			context.problems.error(place, 'the text without a "when" hides those after it: put it last');
	}
	for (const template of everyTemplate(wording)) {
		if (hasStrayBrace(template))
			context.problems.error(place, "a placeholder is malformed: write {Vy} or {Vy+10}");
		for (const { key, offset } of placeholdersIn(template)) {
			if (!Object.hasOwn(definitions, key))
				context.problems.error(place, `unknown placeholder {${key}}: it is not in figures.csv`);
			else if (offset !== 0 && definitions[key]?.kind === "text")
				context.problems.error(place, `{${key}} is text, so nothing can be added to it`);
		}
	}
}

/** Checks an instruction as the pilot of each of `airplanes` would read it. */
export function checkInstruction(
	wording: Wording,
	airplanes: Airplane[],
	place: Place,
	context: SchoolContext,
): void {
	const { problems, school } = context;
	checkPlaceholders(wording, place, context);
	for (const airplane of airplanes) {
		const rendered = renderWording(wording, airplane);
		if (!rendered) continue;
		const name = variantName(airplane);
		for (const fault of equipmentFaults(rendered.text, airplane))
			problems.error(place, `the text ${fault}`, name);
		for (const { key, missing } of valuesIn(rendered)) {
			if (!missing || !school.fleet.definitions[key]) continue;
			if (airplane.figures[key] === null)
				problems.error(place, `{${key}} does not apply to the airplane: add a "when"`, name);
			else problems.warn(place, `{${key}} has no value and will show as a dash`, name);
		}
	}
}
