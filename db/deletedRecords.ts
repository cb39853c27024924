import type { SqlReader } from "./connection";

/** The ids of a kind's deleted records, whether they were deleted here or on another device. */
export async function listDeletedIds(sql: SqlReader, kind: { name: string }): Promise<string[]> {
	const rows = await sql.getAllAsync<{ id: string }>(
		"SELECT id FROM records WHERE kind = ? AND deleted",
		[kind.name],
	);
	return rows.map(({ id }) => id);
}
