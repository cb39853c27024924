import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { createRoutes, json, refusals } from "./http/routing";

export const healthRoutes = createRoutes().openapi(
	createRoute({
		method: "get",
		path: "/health",
		summary: "Whether the server can read its database",
		responses: {
			200: json(z.object({ status: z.literal("ok") }), "It can"),
			...refusals("server_fault"),
		},
	}),
	async (c) => {
		await c.var.db.selectFrom("accounts").select("id").limit(1).execute();
		return c.json({ status: "ok" as const }, 200);
	},
);
