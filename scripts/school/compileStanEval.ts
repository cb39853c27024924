import { existsSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { coversCheck } from "@/domain/procedures/checks";
import type { Procedure } from "@/domain/procedures/types";
import { certificates, isCourseFlownIn } from "@/domain/school";
import type { GradeSheet, Scenario, StanEval } from "@/domain/stanEval/types";
import { readYaml, type YamlFile } from "@/scripts/shared/readYaml";
import { idSchema, listOf, textSchema, wordingSchema } from "@/scripts/shared/schemas";
import { checkCitations } from "./checkRuleCitations";
import { checkInstruction, checkPlaceholders } from "./checkWording";
import type { SchoolContext } from "./context";
import { rulesSchema } from "./procedureFile";
import type { GuideEntry } from "./readGuide";

const sheetSchema = z.strictObject({
	id: idSchema,
	certificate: z.enum(certificates),
	check: textSchema,
	maneuvers: z.array(idSchema).min(1),
});

const scenarioSchema = z.strictObject({
	id: idSchema,
	title: textSchema,
	certificate: z.enum(certificates),
	situation: textSchema,
	points: z.array(wordingSchema).min(1),
	procedures: listOf(idSchema),
	rules: rulesSchema,
});

const repeats = (values: string[]) =>
	[...values.entries()].filter(([index, value]) => values.indexOf(value) < index);

/** A list whose entries have ids. The file is optional. */
function readList<Entry extends { id: string }>(
	name: string,
	entry: z.ZodType<Entry>,
	{ dir, problems }: SchoolContext,
): YamlFile<Entry[]> | undefined {
	const path = join(dir, name);
	const file = existsSync(path) ? readYaml(path, z.array(entry), problems) : undefined;
	if (!file) return undefined;
	for (const [index, id] of repeats(file.value.map((one) => one.id)))
		problems.error(file.placeOf(index, "id"), `the id ${id} is used twice`);
	return file;
}

function checkSheets(
	{ value: sheets, placeOf }: YamlFile<GradeSheet[]>,
	guide: Procedure[],
	{ school, problems }: SchoolContext,
): void {
	for (const [index, { certificate, check, maneuvers }] of sheets.entries()) {
		const stage = (school.courses[certificate]?.checks.indexOf(check) ?? -1) + 1;
		if (stage === 0) {
			problems.error(placeOf(index, "check"), `school.yaml has no ${certificate} check "${check}"`);
			continue;
		}
		for (const [at, id] of repeats(maneuvers))
			problems.error(placeOf(index, "maneuvers", at), `${id} is on this sheet twice`);
		for (const [at, id] of maneuvers.entries()) {
			const place = placeOf(index, "maneuvers", at);
			const procedure = guide.find((one) => one.id === id);
			if (!procedure) problems.error(place, `${id} is not a procedure of the guide`);
			else if (!coversCheck(procedure.placements, certificate, stage))
				problems.error(place, `${id} is not taught by ${certificate} stage ${stage}`);
		}
	}
	for (const [certificate, { checks }] of Object.entries(school.courses)) {
		for (const check of checks) {
			if (!sheets.some((sheet) => sheet.certificate === certificate && sheet.check === check))
				problems.warn(placeOf(), `"${check}" has no grade sheet`);
		}
	}
}

function checkScenarios(
	{ value: scenarios, placeOf }: YamlFile<Scenario[]>,
	guide: Procedure[],
	context: SchoolContext,
): void {
	const { school, problems } = context;
	for (const [index, { certificate, situation, points, procedures }] of scenarios.entries()) {
		if (!school.courses[certificate])
			problems.error(placeOf(index, "certificate"), `school.yaml has no ${certificate} course`);
		const airplanes = context.airplanes.filter(({ model }) =>
			isCourseFlownIn(school, certificate, model),
		);
		checkPlaceholders(situation, placeOf(index, "situation"), context);
		for (const [at, point] of points.entries())
			checkInstruction(point, airplanes, placeOf(index, "points", at), context);
		for (const [at, id] of procedures.entries()) {
			if (!guide.some((one) => one.id === id))
				problems.error(placeOf(index, "procedures", at), `${id} is not a procedure of the guide`);
		}
	}
	const cited = scenarios.flatMap(({ rules }, index) =>
		rules.map((citation, at) => ({ citation, place: placeOf(index, "rules", at) })),
	);
	checkCitations(cited, problems);
}

export function compileStanEval(entries: GuideEntry[], context: SchoolContext): StanEval {
	const guide = entries.map(({ procedure }) => procedure);
	const sheets = readList("grade-sheets.yaml", sheetSchema, context);
	const scenarios = readList("scenarios.yaml", scenarioSchema, context);
	if (sheets) checkSheets(sheets, guide, context);
	if (scenarios) checkScenarios(scenarios, guide, context);
	return { sheets: sheets?.value ?? [], scenarios: scenarios?.value ?? [] };
}
