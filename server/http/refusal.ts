import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import { type ErrorBody, type ErrorCode, errorStatuses } from "@/domain/api/errors";

type Details = { field?: string; retryAfterSeconds?: number };

/** Thrown anywhere under a route, it becomes the API's one shape of error. */
export class Refusal extends Error {
	constructor(
		readonly code: ErrorCode,
		message: string,
		readonly details: Details = {},
	) {
		super(message);
	}
}

/** Undefined for a fault of the server's own. */
export function toRefusal(error: Error): Refusal | undefined {
	if (error instanceof Refusal) return error;
	if (error instanceof HTTPException && error.status < 500) {
		return new Refusal("invalid_input", "The body must be JSON, sent as application/json", {
			field: "body",
		});
	}
}

export function refuse(c: Context, { code, message, details }: Refusal): Response {
	if (details.retryAfterSeconds) c.header("Retry-After", String(details.retryAfterSeconds));
	if (errorStatuses[code] === 401) c.header("WWW-Authenticate", "Bearer");
	return c.json({ code, message, field: details.field } satisfies ErrorBody, errorStatuses[code]);
}
