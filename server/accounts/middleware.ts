import type { Context } from "hono";
import { createMiddleware } from "hono/factory";
import type { Account } from "@/domain/api/auth";
import { Refusal } from "@/server/http/refusal";
import type { Env } from "@/server/http/routing";
import { hashToken, sessionAccount } from "./sessions";

/** A route's OpenAPI `security`. */
export const bearer = [{ bearer: [] }];

/** The stored form of the request's token. */
export function sessionKey({ req }: Pick<Context, "req">): string {
	return hashToken(/^Bearer +(\S+)$/i.exec(req.header("Authorization") ?? "")?.[1] ?? "");
}

export function signedOut(): Refusal {
	return new Refusal("signed_out", "Sign in first");
}

/** Sets `c.var.account`, or answers 401. */
export const requireAccount = createMiddleware<Env & { Variables: { account: Account } }>(
	async (c, next) => {
		const account = await sessionAccount(c.var.db, sessionKey(c), c.var.now);
		if (!account) throw signedOut();
		c.set("account", account);
		await next();
	},
);

/** Sets `c.var.account` if the token is good; a missing or dead token is a visitor's. */
export const optionalAccount = createMiddleware<Env & { Variables: { account?: Account } }>(
	async (c, next) => {
		c.set("account", await sessionAccount(c.var.db, sessionKey(c), c.var.now));
		await next();
	},
);
