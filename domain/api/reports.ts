import { z } from "zod";
import { type PracticeReport, practiceReportSchema } from "@/domain/study/report";
import { INBOX_PAGE_SIZE } from "./limits";

const examplePayload: PracticeReport = {
	from: "2026-03-01",
	to: "2026-03-07",
	reviews: 12,
	minutes: 6,
	days: [{ date: "2026-03-02", reviews: 12 }],
	checked: { right: 7, total: 8 },
	selfGraded: { right: 3, total: 4 },
	checks: [],
	weakest: [],
};

export const exampleShare = {
	instructorCode: "K7M-4XA",
	rangeFrom: examplePayload.from,
	rangeTo: examplePayload.to,
	payload: examplePayload,
};

/** `POST /reports`. Sending the same body again makes no second report, so a retry is safe. */
export const shareReportSchema = z
	.object({
		instructorCode: z.string().trim().min(1).max(40),
		rangeFrom: z.iso.date(),
		rangeTo: z.iso.date(),
		payload: practiceReportSchema,
	})
	.refine(({ rangeFrom, payload }) => rangeFrom === payload.from, {
		path: ["rangeFrom"],
		error: "Differs from payload.from",
	})
	.refine(({ rangeTo, payload }) => rangeTo === payload.to, {
		path: ["rangeTo"],
		error: "Differs from payload.to",
	})
	.meta({ example: exampleShare });

export const shareReceiptSchema = z.object({
	id: z.string(),
	code: z.string(),
	expiresAt: z.iso.datetime(),
});

/** `GET /reports?inbox=me`: newest first, a page at a time. */
export const inboxQuerySchema = z.object({
	inbox: z.literal("me"),
	before: z
		.string()
		.regex(/^\d{1,15}_[0-9a-f-]{36}$/, "Not the position of a report")
		.optional()
		.meta({ description: "The `position` of the last report of the page before." }),
});

const reportSummarySchema = z.object({
	id: z.string(),
	position: z.string(),
	studentId: z.string(),
	studentEmail: z.string(),
	rangeFrom: z.iso.date(),
	rangeTo: z.iso.date(),
	reviews: z.int(),
	studyDays: z.int(),
	createdAt: z.iso.datetime(),
	expiresAt: z.iso.datetime(),
});

export const inboxSchema = z.array(reportSummarySchema);

/** `GET /reports/{id}`, for the instructor that it was sent to. */
export const sharedReportSchema = reportSummarySchema.extend({ payload: practiceReportSchema });

export type ShareRequest = z.infer<typeof shareReportSchema>;
export type ReportSummary = z.infer<typeof reportSummarySchema>;
export type SharedReport = z.infer<typeof sharedReportSchema>;

/** The `before` that asks for the page after this one; undefined at the end. */
export function nextInboxPage(page: ReportSummary[]): string | undefined {
	return page.length < INBOX_PAGE_SIZE ? undefined : page.at(-1)?.position;
}
