import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { type Grade, LOG_KIND, ratings } from "./cards";

export type Review = Grade & {
	card: string;
	procedureId: string;
	/** The model, with the tail where that airplane differs from its model. */
	airplane: string;
	elapsedMs: number;
	/** Absent when the student judged the answer. */
	correct?: boolean;
};

/** Voids every review up to its position, including those that another device sends later. */
type Reset = { reset: true; position: number };

export const studyLog = defineRecord<Review | Reset>(LOG_KIND.name, () =>
	z.union([
		z.object({
			card: z.string(),
			procedureId: z.string(),
			airplane: z.string(),
			rating: z.literal(ratings),
			at: z.int(),
			day: z.int(),
			position: z.int(),
			elapsedMs: z.int().min(0),
			correct: z.boolean().optional(),
		}),
		z.object({ reset: z.literal(true), position: z.int() }),
	]),
);
