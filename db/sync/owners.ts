import type { SqlConnection, SqlReader } from "@/db/connection";
import type { UserDatabase } from "@/db/queuedDatabase";
import { mergeChanges } from "./merge";
import { LAST_SEQ, PERSONAL, personalRecords } from "./rows";
import { dropResets, rebuildStudy } from "./study";

const COLUMNS = "kind, id, data, updated_at, deleted, synced_at";

type Owner = { id: string; cursor: number };

/**
 * A device knows a person by email address, which outlasts an account that the school removes and
 * makes again. The server does not know the old cursor then, and so asks for every record.
 */
export function ownerId({ email }: { email: string }): string {
	return email;
}

/** Whose records are in use. Signing out does not change it. Undefined before any sign-in. */
export async function presentOwner(sql: SqlReader): Promise<Owner | undefined> {
	const [owner] = await sql.getAllAsync<Owner>("SELECT id, cursor FROM owners WHERE present", []);
	return owner;
}

async function park(sql: SqlConnection, owner: string): Promise<void> {
	await sql.runAsync(
		`INSERT INTO parked_records (owner, ${COLUMNS})
		SELECT ?, ${COLUMNS} FROM records WHERE ${PERSONAL} ORDER BY seq`,
		[owner],
	);
	await sql.execAsync("UPDATE owners SET present = 0");
}

async function unpark(sql: SqlConnection, owner: string): Promise<void> {
	await sql.runAsync(
		`INSERT INTO records (${COLUMNS}, seq)
		SELECT ${COLUMNS}, ${LAST_SEQ} + row_number() OVER (ORDER BY rowid)
		FROM parked_records WHERE owner = ?`,
		[owner],
	);
	await sql.runAsync("DELETE FROM parked_records WHERE owner = ?", [owner]);
}

/**
 * Puts an account's records in use, and resolves to the account whose records it parked, if any.
 * Records that have no owner yet become this account's.
 */
export function takeOver(database: UserDatabase, account: string): Promise<string | undefined> {
	return database.write(async (sql) => {
		const previous = await presentOwner(sql);
		if (previous?.id === account) return undefined;
		// A reset made while trying the app out must not erase the history that the account brings.
		if (!previous) await dropResets(sql);
		const parked = await sql.getAllAsync("SELECT 1 FROM parked_records WHERE owner = ? LIMIT 1", [
			account,
		]);
		if (previous || parked.length > 0) {
			const unowned = previous ? [] : await personalRecords(sql);
			if (previous) await park(sql, previous.id);
			await sql.execAsync(`DELETE FROM records WHERE ${PERSONAL}`);
			await unpark(sql, account);
			await rebuildStudy(sql);
			await mergeChanges(sql, unowned);
		}
		await sql.runAsync(
			"INSERT INTO owners (id, present) VALUES (?, 1) ON CONFLICT DO UPDATE SET present = 1",
			[account],
		);
		return previous?.id;
	});
}

/** Erases a deleted account's records. If they were in use, what is made next has no owner. */
export function eraseOwner(database: UserDatabase, account: string): Promise<void> {
	return database.write(async (sql) => {
		if ((await presentOwner(sql))?.id === account) {
			await sql.execAsync(`DELETE FROM records WHERE ${PERSONAL}`);
			await rebuildStudy(sql);
		}
		await sql.runAsync("DELETE FROM parked_records WHERE owner = ?", [account]);
		await sql.runAsync("DELETE FROM owners WHERE id = ?", [account]);
	});
}
