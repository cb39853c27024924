import { type Migration, Migrator, sql } from "kysely";
import type { Database } from "./tables";

/** Append only. Each statement must be valid in both SQLite and PostgreSQL. */
const steps: Record<string, string[]> = {
	"001-first-release": [
		`CREATE TABLE accounts (
			id text PRIMARY KEY,
			email text NOT NULL UNIQUE,
			role text NOT NULL CHECK (role IN ('student', 'instructor')),
			instructor_code text UNIQUE,
			password_hash text NOT NULL,
			sync_cursor bigint NOT NULL)`,
		`CREATE TABLE sessions (
			token_hash text PRIMARY KEY,
			account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
			expires_at bigint NOT NULL)`,
		"CREATE INDEX sessions_by_account ON sessions (account_id)",
		`CREATE TABLE failures (
			purpose text NOT NULL,
			email text NOT NULL,
			address text NOT NULL,
			count integer NOT NULL,
			expires_at bigint NOT NULL,
			PRIMARY KEY (email, purpose, address))`,
		`CREATE TABLE reports (
			id text PRIMARY KEY,
			student_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
			instructor_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
			fingerprint text NOT NULL,
			range_from text NOT NULL,
			range_to text NOT NULL,
			reviews bigint NOT NULL,
			study_days integer NOT NULL,
			created_at bigint NOT NULL,
			payload text NOT NULL,
			UNIQUE (student_id, instructor_id, fingerprint))`,
		"CREATE INDEX reports_by_inbox ON reports (instructor_id, created_at, id)",
		"CREATE INDEX reports_by_age ON reports (created_at)",
		`CREATE TABLE notices (
			id text PRIMARY KEY,
			title text NOT NULL,
			date text NOT NULL,
			url text NOT NULL,
			source text NOT NULL)`,
		`CREATE TABLE records (
			account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
			kind text NOT NULL,
			id text NOT NULL,
			data text,
			updated_at bigint NOT NULL,
			seq bigint NOT NULL,
			PRIMARY KEY (account_id, id, kind))`,
		"CREATE INDEX records_by_seq ON records (account_id, seq)",
		`CREATE TABLE sync_batches (
			account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
			first_seq bigint NOT NULL,
			last_seq bigint NOT NULL,
			PRIMARY KEY (account_id, last_seq))`,
	],
};

function toMigration(statements: string[]): Migration {
	return {
		async up(db) {
			for (const statement of statements) await sql.raw(statement).execute(db);
		},
	};
}

/** All or nothing, and under a lock, so that instances may start together. */
export async function migrate(db: Database): Promise<void> {
	const migrations = Object.fromEntries(
		Object.entries(steps).map(([name, statements]) => [name, toMigration(statements)]),
	);
	const provider = { getMigrations: async () => migrations };
	const { error } = await new Migrator({ db, provider }).migrateToLatest();
	if (!error) return;
	const isNewer = /previously executed migration .* is missing/.test(String(error));
	throw isNewer ? new Error("it was written by a newer release of this server") : error;
}
