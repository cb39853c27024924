import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { placementsFor } from "@/domain/procedures/render";
import { lacksGearCheck, overspeedFaults } from "@/domain/procedures/safety";
import { holds } from "@/domain/templates/branching";
import { renderWording } from "@/domain/templates/render";
import { checkCondition, checkInstruction } from "./checkWording";
import type { SchoolContext } from "./context";
import type { GuideEntry } from "./readGuide";

function checkSequence(
	{ procedure, placeOf, stepPlaces }: GuideEntry,
	airplane: Airplane,
	{ problems }: SchoolContext,
): void {
	const name = variantName(airplane);
	const shown = [...stepPlaces].flatMap(([step, place]) => {
		const rendered = holds(step.when, airplane) && renderWording(step.text, airplane);
		return rendered ? [{ id: step.id, text: rendered.text, place }] : [];
	});
	const texts = shown.map(({ text }) => text);
	if (shown.length === 0) problems.error(placeOf("steps"), "no step applies", name);
	for (const [index, { id, place }] of shown.entries()) {
		if (shown.findIndex((step) => step.id === id) < index)
			problems.error(place, `two steps have the id "${id}"`, name);
	}
	for (const { index, message } of overspeedFaults(texts, airplane)) {
		problems.error(shown[index]?.place ?? placeOf("steps"), `the step ${message}`, name);
	}
	if (procedure.phase === "landing" && lacksGearCheck(texts, airplane)) {
		problems.error(placeOf("steps"), "a landing needs a step that checks the gear down", name);
	}
}

/** Renders a procedure for every airplane that it applies to, and reports what is unsafe or broken. */
export function checkProcedure(entry: GuideEntry, context: SchoolContext): void {
	const { procedure, placeOf, stepPlaces } = entry;
	const { school, problems } = context;
	const airplanes = context.airplanes.filter(
		(airplane) => placementsFor(procedure, airplane, school).length > 0,
	);

	for (const { certificate, stage } of procedure.placements) {
		if (!school.courses[certificate]?.checks[stage - 1]) {
			problems.error(
				placeOf("placements", certificate),
				`school.yaml has no stage ${stage} of the ${certificate} course`,
			);
		}
	}
	checkCondition(procedure.when, placeOf("when"), context);
	checkInstruction(procedure.objective, airplanes, placeOf("objective"), context);
	for (const list of ["setup", "errors"] as const) {
		for (const [index, line] of procedure[list].entries())
			checkInstruction(line, airplanes, placeOf(list, index), context);
	}
	for (const [certificate, lines] of Object.entries(procedure.tolerances)) {
		if (!procedure.placements.some((placement) => placement.certificate === certificate)) {
			problems.error(
				placeOf("tolerances", certificate),
				`the procedure has no ${certificate} placement`,
			);
		}
		for (const [index, line] of lines.entries())
			checkInstruction(line, airplanes, placeOf("tolerances", certificate, index), context);
	}
	for (const [step, place] of stepPlaces) {
		const readers = airplanes.filter((airplane) => holds(step.when, airplane));
		checkCondition(step.when, place, context);
		checkInstruction(step.text, readers, place, context);
		if (step.why)
			checkInstruction(
				step.why,
				readers.filter((airplane) => renderWording(step.text, airplane)),
				place,
				context,
			);
	}
	for (const airplane of airplanes) checkSequence(entry, airplane, context);
}
