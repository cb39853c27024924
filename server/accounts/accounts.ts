import { randomUUID } from "node:crypto";
import type { Account } from "@/domain/api/auth";
import { CODE_LENGTH, canonicalCode } from "@/domain/api/instructorCode";
import type { Role } from "@/domain/school";
import type { Database } from "@/server/database/tables";
import { randomLetters } from "./passwords";

export const accountColumns = ["id", "email", "role", "instructor_code as instructorCode"] as const;

export type NewAccount = { email: string; role: Role; passwordHash: string };

export function findAccount(db: Database, email: string): Promise<Account | undefined> {
	return db
		.selectFrom("accounts")
		.select(accountColumns)
		.where("email", "=", email)
		.executeTakeFirst();
}

export function listAccounts(db: Database): Promise<Account[]> {
	return db.selectFrom("accounts").select(accountColumns).orderBy("email").execute();
}

/** Undefined when the email already has an account. */
export async function addAccount(db: Database, wanted: NewAccount): Promise<Account | undefined> {
	const { email, role, passwordHash } = wanted;
	const added = await db
		.insertInto("accounts")
		.values({
			id: randomUUID(),
			email,
			role,
			instructor_code: role === "instructor" ? canonicalCode(randomLetters(CODE_LENGTH)) : null,
			password_hash: passwordHash,
			sync_cursor: 0,
		})
		.onConflict((conflict) => conflict.doNothing())
		.returning(accountColumns)
		.executeTakeFirst();
	const codeWasTaken = !added && !(await findAccount(db, email));
	return codeWasTaken ? addAccount(db, wanted) : added;
}

/** Also ends the account's sessions, but for the one that asked, and lifts a lock-out. */
export function setPassword(
	db: Database,
	{ id, email }: Account,
	passwordHash: string,
	keptSession = "",
): Promise<void> {
	return db.transaction().execute(async (trx) => {
		await trx
			.updateTable("accounts")
			.set("password_hash", passwordHash)
			.where("id", "=", id)
			.execute();
		await trx
			.deleteFrom("sessions")
			.where("account_id", "=", id)
			.where("token_hash", "!=", keptSession)
			.execute();
		await trx
			.deleteFrom("failures")
			.where("email", "=", email)
			.where("purpose", "=", "password")
			.execute();
	});
}

/** Sessions, records, and reports sent or received go with it. */
export async function removeAccount(db: Database, { id, email }: Account): Promise<void> {
	await db.deleteFrom("accounts").where("id", "=", id).execute();
	await db.deleteFrom("failures").where("email", "=", email).execute();
}
