import { z } from "zod";
import type { Field } from "@/domain/calculators/form";
import { defineRecord } from "@/domain/records";

const windLimit = { unit: "kt", min: 0, max: 50, whole: true };

export const minimumFields = {
	ceilingFt: { unit: "ft AGL", min: 0, max: 10_000, whole: true },
	visibilitySm: { unit: "SM", min: 0, max: 10 },
	maxWindKt: windLimit,
	maxCrosswindKt: windLimit,
} satisfies Record<string, Field>;

export type PersonalMinimums = Record<keyof typeof minimumFields, number> & {
	nightAllowed: boolean;
};

/** A pilot has one set, under the same id on every device. */
export const MINIMUMS_ID = "own";

function schemaOf({ min, max, whole }: Field) {
	return (whole ? z.int() : z.number()).min(min).max(max);
}

export const personalMinimums = defineRecord<PersonalMinimums>("personalMinimums", () =>
	z.object({
		ceilingFt: schemaOf(minimumFields.ceilingFt),
		visibilitySm: schemaOf(minimumFields.visibilitySm),
		maxWindKt: schemaOf(minimumFields.maxWindKt),
		maxCrosswindKt: schemaOf(minimumFields.maxCrosswindKt),
		nightAllowed: z.boolean(),
	}),
);
