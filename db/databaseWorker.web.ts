// A worker of its own, bundled outside Metro: it holds one read-only database in memory and searches it.
import loadSqlite, { type Database, type PreparedStatement } from "@sqlite.org/sqlite-wasm";
import { expose } from "comlink";
import type { SqlReader, SqlValue } from "./connection";
import { searchesOf } from "./searches";

const loading = loadSqlite();
const statements = new Map<string, PreparedStatement>();
let database: Database;

async function open(url: string): Promise<void> {
	const [{ capi, oo1, wasm }, response] = await Promise.all([loading, fetch(url)]);
	if (!response.ok) throw new Error(`${url} answered ${response.status}`);
	const bytes = new Uint8Array(await response.arrayBuffer());
	database = new oo1.DB();
	const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
	const pointer = wasm.allocFromTypedArray(bytes);
	database.checkRc(
		capi.sqlite3_deserialize(database, "main", pointer, bytes.length, bytes.length, flags),
	);
}

const reader: SqlReader = {
	async getAllAsync<Row>(sql: string, params: SqlValue[]) {
		const statement = statements.get(sql) ?? database.prepare(sql);
		statements.set(sql, statement);
		const rows: Row[] = [];
		try {
			if (params.length > 0) statement.bind(params);
			while (statement.step()) rows.push(statement.get({}) as Row);
		} finally {
			statement.reset(true);
		}
		return rows;
	},
};

const offered = { open, ...reader, search: searchesOf(reader) };
export type DatabaseWorker = typeof offered;
expose(offered);
