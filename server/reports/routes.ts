import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import type { Account } from "@/domain/api/auth";
import { canonicalCode } from "@/domain/api/instructorCode";
import {
	inboxQuerySchema,
	inboxSchema,
	sharedReportSchema,
	shareReceiptSchema,
	shareReportSchema,
} from "@/domain/api/reports";
import { limitGuesses } from "@/server/accounts/guesses";
import { bearer, requireAccount } from "@/server/accounts/middleware";
import { Refusal } from "@/server/http/refusal";
import { createRoutes, json, jsonBody, refusals } from "@/server/http/routing";
import { inboxPage, readReport, reportRow, storeReport } from "./reports";

function instructorId({ id, role }: Account): string {
	if (role !== "instructor")
		throw new Refusal("instructors_only", "Only instructors have an inbox");
	return id;
}

export const reportRoutes = createRoutes()
	.openapi(
		createRoute({
			method: "post",
			path: "/reports",
			summary: "Share a practice report. The same body again makes no second report.",
			security: bearer,
			middleware: [requireAccount] as const,
			request: jsonBody(shareReportSchema),
			responses: {
				201: json(shareReceiptSchema, "The report is stored"),
				...refusals(
					"invalid_input",
					"signed_out",
					"unknown_code",
					"too_large",
					"too_many_attempts",
				),
			},
		}),
		async (c) => {
			const { db, now, account } = c.var;
			const { instructorCode, payload } = c.req.valid("json");
			const code = canonicalCode(instructorCode);
			const instructor = await limitGuesses(c.var, "code", account.email, () =>
				db
					.selectFrom("accounts")
					.select("id")
					.where("instructor_code", "=", code)
					.executeTakeFirst(),
			);
			if (!instructor) {
				throw new Refusal("unknown_code", "Code not valid or expired", { field: "instructorCode" });
			}
			const parties = { student_id: account.id, instructor_id: instructor.id };
			return c.json({ ...(await storeReport(db, reportRow(parties, payload, now))), code }, 201);
		},
	)
	.openapi(
		createRoute({
			method: "get",
			path: "/reports",
			summary: "The unexpired reports sent to the caller's code, newest first",
			security: bearer,
			middleware: [requireAccount] as const,
			request: { query: inboxQuerySchema },
			responses: {
				200: json(inboxSchema, "A page of summaries; a full one may have another after it"),
				...refusals("invalid_input", "signed_out", "instructors_only"),
			},
		}),
		async (c) => {
			const { db, now, account } = c.var;
			const { before } = c.req.valid("query");
			return c.json(await inboxPage(db, instructorId(account), now, before), 200);
		},
	)
	.openapi(
		createRoute({
			method: "get",
			path: "/reports/{id}",
			summary: "One report of the caller's inbox",
			security: bearer,
			middleware: [requireAccount] as const,
			request: { params: z.object({ id: z.string() }) },
			responses: {
				200: json(sharedReportSchema, "The report"),
				...refusals("signed_out", "instructors_only", "not_found"),
			},
		}),
		async (c) => {
			const { db, now, account } = c.var;
			const reader = instructorId(account);
			const { data: id } = z.uuid().safeParse(c.req.valid("param").id);
			const report = id && (await readReport(db, reader, now, id));
			if (!report) throw new Refusal("not_found", "No such report, or it has expired");
			return c.json(report, 200);
		},
	);
