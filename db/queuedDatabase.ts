import type { SqlConnection, SqlReader } from "./connection";
import { migrations } from "./migrations";

export type UserDatabase = {
	read: <Result>(work: (sql: SqlReader) => Promise<Result>) => Promise<Result>;
	/** One transaction. It resolves once the change is stored, and stores nothing if `work` throws. */
	write: <Result>(work: (sql: SqlConnection) => Promise<Result>) => Promise<Result>;
};

/** The stored database cannot be used. It is left exactly as it was found. */
export class UnusableDatabase extends Error {
	constructor(
		readonly reason: "damaged" | "newer",
		detail: string,
	) {
		super(detail);
	}
}

const watchers = new Set<() => void>();

/** Calls `watcher` after each stored write, until the function that it returns is called. */
export function watchWrites(watcher: () => void): () => void {
	watchers.add(watcher);
	return () => watchers.delete(watcher);
}

async function storedVersion(sql: SqlConnection): Promise<number> {
	try {
		const [check] = await sql.getAllAsync<{ quick_check: string }>("PRAGMA quick_check(1)", []);
		if (check?.quick_check !== "ok") throw new Error(check?.quick_check);
		const [row] = await sql.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
		return row?.user_version ?? 0;
	} catch (error) {
		throw new UnusableDatabase("damaged", (error as Error).message);
	}
}

/** Migrates a connection and puts all work on it in one queue, since overlapping transactions fail. */
export async function prepareUserDatabase(sql: SqlConnection): Promise<UserDatabase> {
	let last: Promise<unknown> = Promise.resolve();
	const enqueue = <Result>(work: () => Promise<Result>): Promise<Result> => {
		const result = last.then(work);
		last = result.catch(() => undefined);
		return result;
	};
	const database: UserDatabase = {
		read: (work) => enqueue(() => work(sql)),
		write: (work) =>
			enqueue(async () => {
				await sql.execAsync("BEGIN IMMEDIATE");
				try {
					const result = await work(sql);
					await sql.execAsync("COMMIT");
					for (const watcher of watchers) watcher();
					return result;
				} catch (error) {
					// A full disk ends the transaction by itself, and the rollback then fails too.
					await sql.execAsync("ROLLBACK").catch(() => undefined);
					throw error;
				}
			}),
	};

	const version = await storedVersion(sql);
	if (version > migrations.length) {
		throw new UnusableDatabase(
			"newer",
			`format ${version}; this app reads up to ${migrations.length}`,
		);
	}
	for (const [index, migration] of migrations.entries()) {
		if (index < version) continue;
		await database.write((change) =>
			change.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
		);
	}
	return database;
}
