import { createRoute } from "@hono/zod-openapi";
import { ruleNoticesSchema } from "@/domain/api/notices";
import { createRoutes, json } from "@/server/http/routing";
import { listNotices } from "./notices";

export const noticeRoutes = createRoutes().openapi(
	createRoute({
		method: "get",
		path: "/notices",
		summary: "Recent rule notices, newest first",
		responses: { 200: json(ruleNoticesSchema, "The notices") },
	}),
	async (c) => c.json(await listNotices(c.var.db), 200),
);
