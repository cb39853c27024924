import { existsSync, writeFileSync } from "node:fs";
import type { Command } from "commander";
import { sql } from "kysely";
import { fromCaller } from "@/scripts/shared/paths";
import { sqliteFile } from "@/server/database/open";
import { readSettings } from "@/server/settings";
import { print, withDatabase } from "./support";

export function addBackupCommand(program: Command): void {
	program
		.command("backup")
		.description("copy the SQLite database to a new file; the server may be running")
		.argument("<file>", "where the copy goes", fromCaller)
		.action((file: string) => {
			const settings = readSettings();
			if (settings.DATABASE_URL) throw new Error("Back up PostgreSQL with pg_dump.");
			const source = sqliteFile(settings);
			if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
			if (existsSync(file)) throw new Error(`${file} already exists.`);
			return withDatabase(async (db) => {
				writeFileSync(file, "", { mode: 0o600 });
				await sql`VACUUM INTO ${file}`.execute(db);
				print({ file }, `Backed up to ${file}.`);
			});
		});
}
