import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";
import type { SqlConnection, SqlValue } from "./connection";

/** expo-sqlite prepares and frees a statement for every call, which is two more trips to its thread. */
export function reuseStatements(database: SQLiteDatabase): SqlConnection {
	const idle = new Map<string, SQLiteStatement>();

	async function getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
		// A statement holds its rows until they are read, so two callers never share one.
		const kept = idle.get(sql);
		idle.delete(sql);
		const statement = kept ?? (await database.prepareAsync(sql));
		try {
			const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
			if (!idle.has(sql)) idle.set(sql, statement);
			return rows;
		} finally {
			if (idle.get(sql) !== statement) await statement.finalizeAsync();
		}
	}

	return { getAllAsync, runAsync: getAllAsync, execAsync: (sql) => database.execAsync(sql) };
}
