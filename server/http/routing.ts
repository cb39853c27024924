import type { HttpBindings } from "@hono/node-server";
import { OpenAPIHono } from "@hono/zod-openapi";
import type { ZodType } from "zod";
import { type ErrorCode, errorSchema, errorStatuses } from "@/domain/api/errors";
import type { Database } from "@/server/database/tables";
import { Refusal } from "./refusal";

/** What every route finds in `c.var`. `now` is the server's clock as the request arrived. */
export type Call = { db: Database; now: number; address: string };

export type Env = { Bindings: Partial<HttpBindings>; Variables: Call };

/** A group of routes whose bad input is answered with a 400 that names the field. */
export function createRoutes(): OpenAPIHono<Env> {
	return new OpenAPIHono<Env>({
		defaultHook: (result) => {
			const [issue] = result.success ? [] : result.error.issues;
			if (!issue) return;
			throw new Refusal("invalid_input", issue.message, { field: issue.path.join(".") || "body" });
		},
	});
}

export function json<Schema extends ZodType>(schema: Schema, description: string) {
	return { description, content: { "application/json": { schema } } };
}

export function jsonBody<Schema extends ZodType>(schema: Schema) {
	return { body: { required: true, content: { "application/json": { schema } } } };
}

/** The OpenAPI responses for a route's refusals. */
export function refusals(...codes: ErrorCode[]): Record<never, never> {
	return Object.fromEntries(
		codes.map((code) => {
			const alike = codes.filter((other) => errorStatuses[other] === errorStatuses[code]);
			return [errorStatuses[code], json(errorSchema, alike.join(" or "))];
		}),
	);
}
