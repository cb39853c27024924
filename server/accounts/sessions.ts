import { createHash, randomBytes } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import type { Account } from "@/domain/api/auth";
import type { Database } from "@/server/database/tables";
import { accountColumns } from "./accounts";

const SESSION_LIFE_MS = 90 * millisecondsInDay;

export function hashToken(token: string): string {
	return createHash("sha256").update(token).digest("hex");
}

export async function startSession(db: Database, accountId: string, now: number) {
	const token = randomBytes(32).toString("base64url");
	const expiry = now + SESSION_LIFE_MS;
	await db
		.insertInto("sessions")
		.values({ token_hash: hashToken(token), account_id: accountId, expires_at: expiry })
		.execute();
	return { token, expiresAt: new Date(expiry).toISOString() };
}

export function sessionAccount(
	db: Database,
	tokenHash: string,
	now: number,
): Promise<Account | undefined> {
	return db
		.selectFrom("sessions")
		.innerJoin("accounts", "accounts.id", "sessions.account_id")
		.select(accountColumns)
		.where("token_hash", "=", tokenHash)
		.where("expires_at", ">", now)
		.executeTakeFirst();
}

export async function endSession(db: Database, tokenHash: string): Promise<void> {
	await db.deleteFrom("sessions").where("token_hash", "=", tokenHash).execute();
}
