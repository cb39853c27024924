import { z } from "zod";
import { defineRecord } from "@/domain/records";
import type { Endorsement, Fields } from "./types";

/** A draft carries the wording that it was written under, since a number alone may come to mean another. */
export type Draft = { template: Endorsement; fields: Fields; createdAt: number };

export const draftKind = defineRecord<Draft>("endorsementDraft", () =>
	z.object({
		template: z.object({
			id: z.string(),
			revision: z.string(),
			revisedOn: z.iso.date(),
			page: z.string(),
			group: z.string(),
			title: z.string(),
			citation: z.string(),
			rules: z.array(z.object({ id: z.string(), at: z.string().optional() })),
			guidance: z.string(),
			note: z.string(),
			text: z.string(),
			signature: z.string(),
		}),
		fields: z.record(z.string(), z.string()),
		createdAt: z.number(),
	}),
);

/** The endorsement of today's circular with the same title and the very same wording, under any number. */
export function successorOf(saved: Endorsement, current: Endorsement[]): Endorsement | undefined {
	return current.find(({ title, text }) => title === saved.title && text === saved.text);
}
