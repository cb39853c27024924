import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import {
	type Checklist,
	type ChecklistItem,
	type ChecklistSection,
	checklistKinds,
	checklistPhases,
	sectionUses,
} from "@/domain/checklists/types";
import { bothConditions } from "@/domain/templates/branching";
import type { Place } from "@/scripts/shared/problems";
import { readYaml } from "@/scripts/shared/readYaml";
import {
	conditionSchema,
	flagSchema,
	idSchema,
	textSchema,
	wordingSchema,
} from "@/scripts/shared/schemas";
import type { SchoolContext } from "./context";

const when = conditionSchema.optional();
const title = textSchema.refine((text) => !/[{}]/.test(text), "a title takes no placeholder");

const item = z.strictObject({
	id: idSchema,
	when,
	challenge: wordingSchema,
	response: wordingSchema,
	note: wordingSchema.optional(),
	memory: flagSchema.optional(),
	step: idSchema.optional(),
});

/** A whole variant: items whose order differs with the equipment. */
const itemGroup = z.strictObject({ when: conditionSchema, items: z.array(item).min(1) });

const section = z.strictObject({
	title,
	when,
	use: z.enum(sectionUses).optional(),
	procedure: idSchema.optional(),
	items: z.array(z.union([item, itemGroup])).min(1),
});

const checklist = z
	.strictObject({
		id: idSchema,
		title,
		kind: z.enum(checklistKinds),
		phase: z.enum(checklistPhases).optional(),
		when,
		sections: z.array(section).min(1),
	})
	.refine(
		({ kind, phase }) => kind !== "normal" || phase,
		`a normal checklist needs a phase: ${checklistPhases.join(", ")}`,
	);

const fileSchema = z.strictObject({
	models: z.array(textSchema).min(1),
	checklists: z.array(checklist).min(1),
});

export type PlacedItem = { item: ChecklistItem; section: ChecklistSection; place: Place };
export type ChecklistEntry = { checklist: Checklist; place: Place; items: PlacedItem[] };

function toEntry(
	{ sections: written, phase = "other", ...rest }: z.output<typeof checklist>,
	models: string[],
	placeOf: (...path: PropertyKey[]) => Place,
): ChecklistEntry {
	const items: PlacedItem[] = [];
	const sections = written.map(({ items: lines, ...head }, at) => {
		const section: ChecklistSection = { ...head, items: [] };
		const add = (one: ChecklistItem, ...path: PropertyKey[]) => {
			section.items.push(one);
			items.push({ item: one, section, place: placeOf("sections", at, "items", ...path) });
		};
		for (const [index, line] of lines.entries()) {
			if (!("items" in line)) add(line, index);
			else {
				for (const [inner, one] of line.items.entries())
					add({ ...one, when: bothConditions(line.when, one.when) }, index, "items", inner);
			}
		}
		return section;
	});
	return { checklist: { ...rest, phase, models, sections }, place: placeOf(), items };
}

/** The checklists of every file in checklists/, in the order of the files' names. The folder is optional. */
export function readChecklists({ dir, school, problems }: SchoolContext): ChecklistEntry[] {
	const folder = join(dir, "checklists");
	const names = existsSync(folder) ? readdirSync(folder).filter((name) => !/^[.~]/.test(name)) : [];
	return names.sort(new Intl.Collator("en", { numeric: true }).compare).flatMap((name) => {
		const file = join(folder, name);
		if (!/\.ya?ml$/i.test(name)) {
			problems.error({ file }, "checklists are read from YAML files, such as 1-normal.yaml");
			return [];
		}
		const parsed = readYaml(file, fileSchema, problems);
		if (!parsed) return [];
		const { value, placeOf } = parsed;
		for (const [index, model] of value.models.entries()) {
			if (!school.fleet.models.some(({ id }) => id === model))
				problems.error(placeOf("models", index), `${model} is not in models.csv`);
		}
		return value.checklists.map((one, index) =>
			toEntry(one, value.models, (...path) => placeOf("checklists", index, ...path)),
		);
	});
}
