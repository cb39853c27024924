import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

const root = process.env.WEB_DIR ?? "dist";
const app = new Hono().use(serveStatic({ root })).use(serveStatic({ root, path: "index.html" }));

serve(
	{
		fetch: app.fetch,
		hostname: process.env.HOST ?? "127.0.0.1",
		port: Number(process.env.PORT ?? 8787),
	},
	({ address, port }) => console.log(`Listening on http://${address}:${port}`),
);
