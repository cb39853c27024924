import { createRoute } from "@hono/zod-openapi";
import { syncReplySchema, syncRequestSchema } from "@/domain/api/sync";
import { bearer, requireAccount } from "@/server/accounts/middleware";
import { createRoutes, json, jsonBody, refusals } from "@/server/http/routing";
import { exchange } from "./records";

export const syncRoutes = createRoutes().openapi(
	createRoute({
		method: "post",
		path: "/sync",
		summary: "Send a device's changes, and receive the account's others",
		security: bearer,
		middleware: [requireAccount] as const,
		request: jsonBody(syncRequestSchema),
		responses: {
			200: json(syncReplySchema, "The changes after `since`, less those just sent"),
			...refusals("invalid_input", "signed_out", "too_large"),
		},
	}),
	async (c) =>
		c.json(await exchange(c.var.db, c.var.account.id, c.req.valid("json"), c.var.now), 200),
);
