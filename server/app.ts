import { existsSync } from "node:fs";
import type { OpenAPIHono } from "@hono/zod-openapi";
import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";
import { MAX_BODY_BYTES } from "@/domain/api/limits";
import { API_PATH } from "@/domain/api/paths";
import { accountRoutes } from "./accounts/routes";
import type { Database } from "./database/tables";
import { documentRoutes } from "./documents/routes";
import { healthRoutes } from "./health";
import { Refusal, refuse, toRefusal } from "./http/refusal";
import { createRoutes, type Env } from "./http/routing";
import { webApp } from "./http/webApp";
import { noticeRoutes } from "./notices/routes";
import { reportRoutes } from "./reports/routes";
import type { Settings } from "./settings";
import { syncRoutes } from "./sync/routes";

export type Log = (line: string) => void;

type Options = { db: Database; settings: Settings; log: Log; clock?: () => number };

/** Each trusted proxy appends the address that it saw; whatever stands before those is the caller's claim. */
function callerAddress({ req, env }: Context<Env>, proxyHops: number): string {
	const forwarded = proxyHops > 0 && req.header("X-Forwarded-For")?.split(",").at(-proxyHops);
	return (forwarded || env?.incoming?.socket.remoteAddress || "unknown").trim().slice(0, 64);
}

function isAllowed(origin: string, allowed: string[]): boolean {
	return allowed.includes(origin) || allowed.includes(origin.replace(/:\d+$/, ":*"));
}

export function createApp({ db, settings, log, clock = Date.now }: Options): OpenAPIHono<Env> {
	const app = createRoutes();

	app.use(async (c, next) => {
		const started = performance.now();
		c.set("db", db);
		c.set("now", clock());
		c.set("address", callerAddress(c, settings.PROXY_HOPS));
		c.header("X-Content-Type-Options", "nosniff");
		if (!API_PATH.test(c.req.path)) return next();
		c.header("Cache-Control", "no-store");
		await next();
		// No query, header or body is logged: they hold the secrets.
		const elapsed = Math.round(performance.now() - started);
		log(`${c.req.method} ${new URL(c.req.url).pathname} ${c.res.status} ${elapsed}ms`);
	});
	app.use(
		cors({
			origin: (origin) => (isAllowed(origin, settings.ALLOWED_ORIGINS) ? origin : null),
			exposeHeaders: ["*"],
			maxAge: 3600,
		}),
		bodyLimit({
			maxSize: MAX_BODY_BYTES,
			onError: (c) =>
				refuse(c, new Refusal("too_large", `The body is over ${MAX_BODY_BYTES} bytes`)),
		}),
	);

	for (const routes of [healthRoutes, accountRoutes, reportRoutes, noticeRoutes, syncRoutes]) {
		app.route("/", routes);
	}
	app.route("/", documentRoutes(settings.DOCUMENTS_DIR));
	app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
		type: "http",
		scheme: "bearer",
	});
	app.doc31("/openapi.json", {
		openapi: "3.1.0",
		info: { title: "Flight Training Reference", version: "1" },
	});
	if (existsSync(settings.WEB_DIR)) app.route("/", webApp(settings.WEB_DIR));

	app.notFound((c) => refuse(c, new Refusal("not_found", "No such address")));
	app.onError((error, c) => {
		const refusal = toRefusal(error);
		if (!refusal) log(error.stack ?? error.message);
		return refuse(c, refusal ?? new Refusal("server_fault", "The server failed; try again"));
	});
	return app;
}
