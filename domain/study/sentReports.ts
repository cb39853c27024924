import { z } from "zod";
import { defineRecord } from "@/domain/records";

export type SentReport = {
	instructorCode: string;
	rangeFrom: string;
	rangeTo: string;
	expiresAt: string;
};

/** The student's own note of a shared report, under the id that the server gave it. */
export const sentReportRecord = defineRecord<SentReport>("sent-report", () =>
	z.object({
		instructorCode: z.string(),
		rangeFrom: z.iso.date(),
		rangeTo: z.iso.date(),
		expiresAt: z.iso.datetime(),
	}),
);
