import type { SqlReader } from "./connection";

/** The ids of a kind's live records, with those put away while another account is signed in. */
export async function listHeldIds(sql: SqlReader, kind: { name: string }): Promise<string[]> {
	const rows = await sql.getAllAsync<{ id: string }>(
		`SELECT id FROM records WHERE kind = ? AND NOT deleted
		UNION SELECT id FROM parked_records WHERE kind = ? AND NOT deleted`,
		[kind.name, kind.name],
	);
	return rows.map(({ id }) => id);
}
