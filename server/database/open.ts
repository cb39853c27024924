import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import {
	type Dialect,
	Kysely,
	type MigrationLockOptions,
	PostgresDialect,
	SqliteAdapter,
	SqliteDialect,
	sql,
} from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import type { Settings } from "@/server/settings";
import { migrate } from "./migrations";
import type { Database, Tables } from "./tables";

const CONNECT_TIMEOUT_MS = 10_000;

/** Kysely migrates SQLite with no transaction and no lock, but the admin command is a second process. */
class LockingSqliteAdapter extends SqliteAdapter {
	override get supportsTransactionalDdl(): boolean {
		return true;
	}

	override async acquireMigrationLock(
		db: Kysely<unknown>,
		{ lockTable }: MigrationLockOptions,
	): Promise<void> {
		await sql`UPDATE ${sql.table(lockTable)} SET is_locked = 0`.execute(db);
	}
}

class LockingSqliteDialect extends SqliteDialect {
	override createAdapter(): SqliteAdapter {
		return new LockingSqliteAdapter();
	}
}

async function open(dialect: Dialect, name: string): Promise<Database> {
	const db = new Kysely<Tables>({ dialect });
	try {
		await migrate(db);
		return db;
	} catch (error) {
		await db.destroy();
		const { message, code } = error as NodeJS.ErrnoException;
		throw new Error(`${name} cannot be opened: ${message || code}`, { cause: error });
	}
}

export function openSqlite(file: string): Promise<Database> {
	const connect = async () => {
		const database = new Sqlite(file);
		database.pragma("journal_mode = WAL");
		// What the server has acknowledged must outlast a power cut.
		database.pragma("synchronous = FULL");
		database.pragma("foreign_keys = ON");
		return database;
	};
	return open(new LockingSqliteDialect({ database: connect }), file);
}

function openPostgres(connectionString: string): Promise<Database> {
	const numbers = new TypeOverrides();
	numbers.setTypeParser(types.builtins.INT8, Number);
	const pool = new Pool({
		connectionString,
		types: numbers,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
	});
	// A lost connection fails its query and is replaced. Unheard, its event would end the process.
	pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));
	return open(new PostgresDialect({ pool }), "The database at DATABASE_URL");
}

export function sqliteFile({ DATA_DIR }: Settings): string {
	return join(DATA_DIR, "server.db");
}

export function openDatabase(settings: Settings): Promise<Database> {
	if (settings.DATABASE_URL) return openPostgres(settings.DATABASE_URL);
	mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
	return openSqlite(sqliteFile(settings));
}
