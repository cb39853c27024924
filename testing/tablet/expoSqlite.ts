// Stands in for the part of expo-sqlite that the app calls, with real SQLite files in a scratch folder.
import { copyFileSync, existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import Sqlite from "better-sqlite3";

export const databaseFolder = mkdtempSync(join(tmpdir(), "flight-training-"));

export async function importDatabaseFromAssetAsync(name, { assetId, forceOverwrite }) {
	const file = join(databaseFolder, name);
	if (forceOverwrite || !existsSync(file)) copyFileSync(assetId, file);
}

/** As in expo-sqlite, a statement has one cursor, which its next run takes over. */
function statementOf(statement) {
	let rows = [];
	return {
		executeAsync: async (params) => {
			rows = statement.reader ? statement.all(params) : statement.run(params) && [];
			return { getAllAsync: async () => rows };
		},
		finalizeAsync: async () => undefined,
	};
}

export async function openDatabaseAsync(name) {
	const database = new Sqlite(join(databaseFolder, name));
	return {
		execAsync: async (sql) => void database.exec(sql),
		prepareAsync: async (sql) => statementOf(database.prepare(sql)),
	};
}

export async function deleteDatabaseAsync(name) {
	rmSync(join(databaseFolder, name));
}
