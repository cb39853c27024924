import { z } from "zod";
import { diagrams, handbooks, phases } from "@/domain/procedures/types";
import { certificates } from "@/domain/school";
import {
	conditionSchema,
	flagSchema,
	idSchema,
	listOf,
	textSchema,
	wordingSchema,
} from "@/scripts/shared/schemas";

const when = conditionSchema.optional();
const certificate = z.enum(certificates);

const step = z.strictObject({
	id: idSchema,
	when,
	text: wordingSchema,
	why: wordingSchema.optional(),
	memory: flagSchema.optional(),
});

/** A whole variant: steps whose order differs with the equipment. */
const stepGroup = z.strictObject({ when: conditionSchema, steps: z.array(step).min(1) });

const question = z
	.strictObject({
		id: idSchema,
		step: idSchema,
		certificate: certificate.optional(),
		when,
		prompt: wordingSchema,
		answer: wordingSchema,
		typed: flagSchema.default(false),
		wrong: listOf(wordingSchema),
	})
	.refine(
		({ typed, wrong }) => !typed || wrong.length === 0,
		"a typed question has no wrong choices",
	)
	.refine(({ wrong }) => wrong.length !== 1, "give at least two wrong choices");

export const rulesSchema = listOf(
	z
		.string()
		.regex(
			/^((14|49) CFR \d+(\.\d+[a-z]?(\(\w+\))*)?|AIM \d+-\d+-\d+)$/,
			'use a citation such as "14 CFR 91.103(a)" or "AIM 4-3-3"',
		),
);

export const procedureFileSchema = z.strictObject({
	title: textSchema,
	phase: z.enum(phases),
	placements: z
		.partialRecord(certificate, z.coerce.number().int().min(1))
		.refine(
			(stages) => Object.keys(stages).length > 0,
			"place the procedure in at least one course",
		),
	when,
	keywords: listOf(textSchema),
	objective: wordingSchema,
	setup: listOf(wordingSchema),
	steps: z.array(z.union([step, stepGroup])).min(1),
	tolerances: z.partialRecord(certificate, listOf(wordingSchema)).default({}),
	errors: listOf(wordingSchema),
	acs: listOf(
		z.string().regex(/^(PA|IR|CA|AI|FI)\.[IVX]+\.[A-Z]$/, "use a task code such as PA.IV.A"),
	),
	handbooks: listOf(
		z.strictObject({
			book: z.enum(handbooks),
			section: textSchema,
			page: z.string().regex(/^\d+-\d+$/, "use the printed page, such as 6-3"),
		}),
	),
	rules: rulesSchema,
	pictures: listOf(textSchema),
	diagram: z.enum(diagrams).optional(),
	questions: listOf(question),
});

export type ProcedureFile = z.output<typeof procedureFileSchema>;
