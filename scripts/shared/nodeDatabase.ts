import { renameSync, rmSync } from "node:fs";
import Sqlite from "better-sqlite3";
import type { SqlConnection } from "@/db/connection";

/** The app's database interface on Node, so that commands and tests run the app's own queries. */
export function openNodeDatabase(file: string, options?: Sqlite.Options): SqlConnection {
	const database = new Sqlite(file, options);
	const statements = new Map<string, Sqlite.Statement>();
	const prepare = (sql: string) => {
		const statement = statements.get(sql) ?? database.prepare(sql);
		statements.set(sql, statement);
		return statement;
	};
	return {
		getAllAsync: async <Row>(sql: string, params: unknown[]) => prepare(sql).all(params) as Row[],
		runAsync: async (sql, params) => prepare(sql).run(params),
		execAsync: async (sql) => void database.exec(sql),
	};
}

/** Builds a database beside `file` and moves it into place, so that a failure leaves the old one. */
export function writeDatabase(file: string, fill: (database: Sqlite.Database) => void): void {
	const draft = `${file}.${process.pid}.part`;
	const database = new Sqlite(draft);
	try {
		database.transaction(fill)(database);
		database.exec("VACUUM");
		database.close();
		renameSync(draft, file);
	} finally {
		database.close();
		rmSync(draft, { force: true });
	}
}
