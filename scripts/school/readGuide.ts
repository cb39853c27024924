import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import type { Procedure, Step } from "@/domain/procedures/types";
import type { Question } from "@/domain/questions/types";
import { certificates } from "@/domain/school";
import { bothConditions } from "@/domain/templates/branching";
import type { Place } from "@/scripts/shared/problems";
import { readYaml, type YamlFile } from "@/scripts/shared/readYaml";
import { idSchema } from "@/scripts/shared/schemas";
import type { SchoolContext } from "./context";
import { type ProcedureFile, procedureFileSchema } from "./procedureFile";

export type GuideEntry = {
	procedure: Procedure;
	questions: Question[];
	placeOf: YamlFile<ProcedureFile>["placeOf"];
	stepPlaces: Map<Step, Place>;
};

/** "015-normal-takeoff.yaml": the number orders the guide, and the rest is the stable id. */
const FILE_NAME = /^(?:\d+-)?(.*)\.ya?ml$/i;

function toEntry(id: string, { value, placeOf }: YamlFile<ProcedureFile>): GuideEntry {
	const { questions, placements: stages, steps, ...rest } = value;
	const placements = certificates.flatMap((certificate) => {
		const stage = stages[certificate];
		return stage ? [{ certificate, stage }] : [];
	});
	const stepPlaces = new Map<Step, Place>();
	for (const [index, item] of steps.entries()) {
		if (!("steps" in item)) stepPlaces.set(item, placeOf("steps", index, "text"));
		else {
			for (const [inner, step] of item.steps.entries()) {
				stepPlaces.set(
					{ ...step, when: bothConditions(item.when, step.when) },
					placeOf("steps", index, "steps", inner, "text"),
				);
			}
		}
	}
	return {
		procedure: { id, ...rest, placements, steps: [...stepPlaces.keys()] },
		questions: questions.map(({ id: ownId, step, certificate, typed, ...wording }) => ({
			id: `${id}/${ownId}`,
			procedureId: id,
			stepId: step,
			certificate: certificate ?? placements[0]?.certificate ?? "private",
			format: typed ? "number" : wording.wrong.length > 0 ? "choice" : "reveal",
			...wording,
		})),
		placeOf,
		stepPlaces,
	};
}

export function readGuide({ dir, problems }: SchoolContext): GuideEntry[] {
	const folder = join(dir, "procedures");
	const names = existsSync(folder) ? readdirSync(folder).filter((name) => !/^[.~]/.test(name)) : [];
	if (names.length === 0)
		problems.error({ file: folder }, "the folder needs a YAML file for each procedure");
	const seen = new Set<string>();
	return names.sort(new Intl.Collator("en", { numeric: true }).compare).flatMap((name) => {
		const file = join(folder, name);
		const id = FILE_NAME.exec(name)?.[1] ?? "";
		if (!idSchema.safeParse(id).success)
			problems.error({ file }, "name the file as in 015-normal-takeoff.yaml");
		else if (seen.has(id)) problems.error({ file }, `another file already has the id "${id}"`);
		else {
			seen.add(id);
			const parsed = readYaml(file, procedureFileSchema, problems);
			if (parsed) return [toEntry(id, parsed)];
		}
		return [];
	});
}
