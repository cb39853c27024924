import { join } from "node:path";
import { z } from "zod";
import { certificates, type School } from "@/domain/school";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { readYaml } from "@/scripts/shared/readYaml";
import { dateSchema, flagSchema, textSchema } from "@/scripts/shared/schemas";
import { readFleet } from "./readFleet";

const schoolSchema = z.strictObject({
	name: textSchema,
	sample: flagSchema.default(false),
	revision: textSchema,
	revisedOn: dateSchema,
	trackingUrl: z
		.string()
		.regex(/^https:\/\/\S*\{id\}\S*$/, "use an https address with {id} in it")
		.optional(),
	courses: z.partialRecord(
		z.enum(certificates),
		z.strictObject({
			checks: z.array(textSchema).min(1),
			models: z.array(z.string().toUpperCase()).min(1).optional(),
		}),
	),
});

/** The school and its fleet, or undefined if either is faulty: all other content rests on them. */
export function readSchool(dir: string, problems: Problems): School | undefined {
	const fleet = readFleet(dir, problems);
	const file = readYaml(join(dir, "school.yaml"), schoolSchema, problems);
	if (!file || problems.errors.length > 0) return undefined;
	for (const [certificate, course] of Object.entries(file.value.courses)) {
		for (const model of course.models ?? []) {
			if (fleet.models.some(({ id }) => id === model)) continue;
			problems.error(
				file.placeOf("courses", certificate, "models"),
				`${model} is not in models.csv`,
			);
		}
	}
	return { ...file.value, sample: file.value.sample && dir === SAMPLE_SCHOOL_DIR, fleet };
}
