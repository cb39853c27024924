import type { Airplane } from "@/domain/fleet/types";
import { type Certificate, isCourseFlownIn, type School } from "@/domain/school";
import { holds } from "@/domain/templates/branching";
import { type RenderedText, renderLines, renderWording, valuesIn } from "@/domain/templates/render";
import type { Placement, Procedure } from "./types";

export type RenderedStep = RenderedText & {
	id: string;
	/** Counted from 1, among the steps that this airplane sees. */
	number: number;
	memory: boolean;
	why?: RenderedText;
};

export type RenderedProcedure = {
	procedure: Procedure;
	placements: Placement[];
	objective?: RenderedText;
	setup: RenderedText[];
	steps: RenderedStep[];
	tolerances: { certificate: Certificate; lines: RenderedText[] }[];
	errors: RenderedText[];
};

/** The placements that this airplane can fly. None means that the procedure is not for it. */
export function placementsFor(
	procedure: Procedure,
	airplane: Airplane,
	school: School,
): Placement[] {
	if (!holds(procedure.when, airplane)) return [];
	return procedure.placements.filter(({ certificate }) =>
		isCourseFlownIn(school, certificate, airplane.model),
	);
}

export function proceduresFor(guide: Procedure[], airplane: Airplane, school: School): Procedure[] {
	return guide.filter((procedure) => placementsFor(procedure, airplane, school).length > 0);
}

export function renderSteps(procedure: Procedure, airplane: Airplane): RenderedStep[] {
	const steps: RenderedStep[] = [];
	for (const step of procedure.steps) {
		const rendered = holds(step.when, airplane) && renderWording(step.text, airplane);
		if (!rendered) continue;
		steps.push({
			...rendered,
			id: step.id,
			number: steps.length + 1,
			memory: step.memory ?? false,
			why: (step.why && renderWording(step.why, airplane)) || undefined,
		});
	}
	return steps;
}

export function renderProcedure(
	procedure: Procedure,
	airplane: Airplane,
	school: School,
): RenderedProcedure {
	const placements = placementsFor(procedure, airplane, school);
	return {
		procedure,
		placements,
		objective: renderWording(procedure.objective, airplane),
		setup: renderLines(procedure.setup, airplane),
		steps: renderSteps(procedure, airplane),
		tolerances: placements
			.map(({ certificate }) => ({
				certificate,
				lines: renderLines(procedure.tolerances[certificate] ?? [], airplane),
			}))
			.filter(({ lines }) => lines.length > 0),
		errors: renderLines(procedure.errors, airplane),
	};
}

/** The figures that the page needs and the school has not given for this airplane. */
export function missingFigures({
	objective,
	setup,
	steps,
	tolerances,
	errors,
}: RenderedProcedure): string[] {
	const lines = [
		objective,
		...setup,
		...steps,
		...steps.map(({ why }) => why),
		...tolerances.flatMap(({ lines: own }) => own),
		...errors,
	];
	const values = lines.flatMap((line) => (line ? valuesIn(line) : []));
	return [...new Set(values.filter(({ missing }) => missing).map(({ key }) => key))];
}
