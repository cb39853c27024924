import type { RecordKind, UserRecord } from "@/domain/records";
import type { SqlConnection, SqlReader } from "./connection";

type Row = { id: string; data: string; updated_at: number };

/** A change is always later than the one it replaces, even when the clock has been set back. */
const UPSERT = `
	INSERT INTO records (kind, id, data, updated_at, deleted, seq)
	VALUES (?, ?, ?, ?, ?, (SELECT coalesce(max(seq), 0) + 1 FROM records))
	ON CONFLICT (kind, id) DO UPDATE SET
		data = excluded.data,
		updated_at = max(excluded.updated_at, updated_at + 1),
		deleted = excluded.deleted,
		seq = excluded.seq`;

/** The live records of a kind, last changed first. One that this release cannot read stays stored. */
export async function listRecords<Data>(
	sql: SqlReader,
	kind: RecordKind<Data>,
): Promise<UserRecord<Data>[]> {
	const rows = await sql.getAllAsync<Row>(
		"SELECT id, data, updated_at FROM records WHERE kind = ? AND NOT deleted ORDER BY updated_at DESC, seq DESC",
		[kind.name],
	);
	return rows.flatMap((row) => toRecord(kind, row) ?? []);
}

export async function listRecordIds(sql: SqlReader, kind: { name: string }): Promise<string[]> {
	const rows = await sql.getAllAsync<{ id: string }>(
		"SELECT id FROM records WHERE kind = ? AND NOT deleted",
		[kind.name],
	);
	return rows.map(({ id }) => id);
}

export async function readRecord<Data>(
	sql: SqlReader,
	kind: RecordKind<Data>,
	id: string,
): Promise<UserRecord<Data> | undefined> {
	const [row] = await sql.getAllAsync<Row>(
		"SELECT id, data, updated_at FROM records WHERE kind = ? AND id = ? AND NOT deleted",
		[kind.name, id],
	);
	return row && toRecord(kind, row);
}

export async function saveRecord<Data>(
	sql: SqlConnection,
	kind: RecordKind<Data>,
	id: string,
	data: Data,
): Promise<void> {
	await sql.runAsync(UPSERT, [
		kind.name,
		id,
		JSON.stringify(kind.schema().parse(data)),
		Date.now(),
		0,
	]);
}

/** Erases the data and leaves a mark, so that the deletion can reach the user's other devices. */
export async function deleteRecord<Data>(
	sql: SqlConnection,
	kind: RecordKind<Data>,
	id: string,
): Promise<void> {
	await sql.runAsync(UPSERT, [kind.name, id, null, Date.now(), 1]);
}

function toRecord<Data>(kind: RecordKind<Data>, row: Row): UserRecord<Data> | undefined {
	const parsed = kind.schema().safeParse(JSON.parse(row.data));
	return parsed.success ? { id: row.id, data: parsed.data, updatedAt: row.updated_at } : undefined;
}
