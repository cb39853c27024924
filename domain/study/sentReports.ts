import { z } from "zod";
import { defineRecord } from "@/domain/records";

/** The student's own note of a shared report, under the id that the server gave it. */
export const sentReportRecord = defineRecord("sent-report", () =>
	z.object({
		instructorCode: z.string(),
		rangeFrom: z.iso.date(),
		rangeTo: z.iso.date(),
		expiresAt: z.iso.datetime(),
	}),
);
