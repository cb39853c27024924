import { createRoute } from "@hono/zod-openapi";
import {
	type Account,
	accountSchema,
	changePasswordSchema,
	deleteAccountSchema,
	sessionSchema,
	signInSchema,
} from "@/domain/api/auth";
import { Refusal } from "@/server/http/refusal";
import { type Call, createRoutes, json, jsonBody, refusals } from "@/server/http/routing";
import { accountColumns, removeAccount, setPassword } from "./accounts";
import { limitGuesses } from "./guesses";
import { bearer, requireAccount, sessionKey } from "./middleware";
import { hashPassword, passwordMatches } from "./passwords";
import { endSession, startSession } from "./sessions";

function accountWith(call: Call, email: string, password: string): Promise<Account | undefined> {
	const accounts = call.db.selectFrom("accounts").where("email", "=", email);
	return limitGuesses(call, "password", email, async () => {
		const hash = (await accounts.select("password_hash").executeTakeFirst())?.password_hash;
		if (!(await passwordMatches(password, hash)) || !hash) return undefined;
		// Hashing is slow enough for the password to have been reset meanwhile.
		return accounts.select(accountColumns).where("password_hash", "=", hash).executeTakeFirst();
	});
}

async function confirmPassword(call: Call & { account: Account }, password: string): Promise<void> {
	if (await accountWith(call, call.account.email, password)) return;
	throw new Refusal("wrong_password", "The password is wrong", { field: "password" });
}

const confirmed = {
	204: { description: "Done" },
	...refusals("invalid_input", "signed_out", "wrong_password", "too_many_attempts"),
};

export const accountRoutes = createRoutes()
	.openapi(
		createRoute({
			method: "post",
			path: "/auth/session",
			summary: "Sign in",
			request: jsonBody(signInSchema),
			responses: {
				200: json(sessionSchema, "The bearer token and its account"),
				...refusals("invalid_input", "wrong_credentials", "too_many_attempts"),
			},
		}),
		async (c) => {
			const { email, password } = c.req.valid("json");
			const account = await accountWith(c.var, email, password);
			if (!account) throw new Refusal("wrong_credentials", "The email or password is wrong");
			return c.json({ ...(await startSession(c.var.db, account.id, c.var.now)), ...account }, 200);
		},
	)
	.openapi(
		createRoute({
			method: "get",
			path: "/auth/session",
			summary: "Who the token belongs to",
			security: bearer,
			middleware: [requireAccount] as const,
			responses: { 200: json(accountSchema, "The account"), ...refusals("signed_out") },
		}),
		(c) => c.json(c.var.account, 200),
	)
	.openapi(
		createRoute({
			method: "delete",
			path: "/auth/session",
			summary: "Sign out",
			security: bearer,
			middleware: [requireAccount] as const,
			responses: { 204: { description: "The token is dead" }, ...refusals("signed_out") },
		}),
		async (c) => {
			await endSession(c.var.db, sessionKey(c));
			return c.body(null, 204);
		},
	)
	.openapi(
		createRoute({
			method: "post",
			path: "/auth/password",
			summary: "Change the password, and end the account's other sessions",
			security: bearer,
			middleware: [requireAccount] as const,
			request: jsonBody(changePasswordSchema),
			responses: confirmed,
		}),
		async (c) => {
			const { password, newPassword } = c.req.valid("json");
			await confirmPassword(c.var, password);
			await setPassword(c.var.db, c.var.account, await hashPassword(newPassword), sessionKey(c));
			return c.body(null, 204);
		},
	)
	.openapi(
		createRoute({
			method: "delete",
			path: "/auth/account",
			summary: "Erase the account, its records, and the reports that it sent or received",
			security: bearer,
			middleware: [requireAccount] as const,
			request: jsonBody(deleteAccountSchema),
			responses: confirmed,
		}),
		async (c) => {
			await confirmPassword(c.var, c.req.valid("json").password);
			await removeAccount(c.var.db, c.var.account);
			return c.body(null, 204);
		},
	);
