import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { RECITATION_LIMITS, type Recitation } from "./types";

export const recitationKind = defineRecord<Recitation>("recitation", () => {
	const common = {
		sheetId: z.string(),
		maneuverId: z.string(),
		airplane: z.string(),
		complete: z.boolean(),
		at: z.int().min(0).max(Date.UTC(9999, 0)),
	};
	return z.discriminatedUnion("mode", [
		z.object({
			...common,
			mode: z.literal("typed"),
			text: z.string().min(1).max(RECITATION_LIMITS.characters),
		}),
		z.object({ ...common, mode: z.literal("spoken"), seconds: z.number().min(0) }),
	]);
});
