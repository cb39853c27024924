import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { certificates } from "@/domain/school";
import { CHECK_KIND, type KnowledgeCheck } from "./checks";

export const knowledgeChecks = defineRecord<KnowledgeCheck>(CHECK_KIND.name, () =>
	z.object({
		certificate: z.enum(certificates),
		airplane: z.string(),
		items: z
			.array(
				z.object({
					format: z.enum(["choice", "number"]),
					prompt: z.string(),
					answer: z.string(),
					choices: z.array(z.string()),
					questionId: z.string(),
					procedureId: z.string(),
					procedureTitle: z.string(),
					step: z.object({ id: z.string(), number: z.int(), text: z.string() }),
					given: z.string().optional(),
				}),
			)
			.min(1),
		result: z.object({ at: z.int(), day: z.int(), correct: z.int().min(0) }).optional(),
	}),
);
