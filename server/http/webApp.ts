import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { except } from "hono/combine";
import { API_PATH } from "@/domain/api/paths";

/** Expo names these files by their content. */
const HASHED = /^\/(_expo|assets)\//;

/** The web build. Any other address outside the API is one of the app's routes. */
export function webApp(root: string): Hono {
	return new Hono().get(
		"*",
		except(
			({ req }) => API_PATH.test(req.path),
			async (c, next) => {
				await next();
				const lasting = c.res.ok && HASHED.test(c.req.path);
				c.header("Cache-Control", lasting ? "max-age=31536000, immutable" : "no-cache");
			},
			serveStatic({ root }),
			except(({ req }) => HASHED.test(req.path), serveStatic({ root, path: "index.html" })),
		),
	);
}
