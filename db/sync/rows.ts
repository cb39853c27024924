import type { SqlReader } from "@/db/connection";
import type { Change } from "@/domain/api/merge";
import { LOCAL_PREFIX } from "@/domain/records";

export type StoredRow = {
	kind: string;
	id: string;
	data: string | null;
	updated_at: number;
	deleted: number;
};

/** Holds for the records that belong to a person, as against those that describe this device. */
export const PERSONAL = `kind NOT GLOB '${LOCAL_PREFIX}*'`;

export const LAST_SEQ = "(SELECT coalesce(max(seq), 0) FROM records)";

export function toChange({ kind, id, data, updated_at, deleted }: StoredRow): Change {
	return {
		kind,
		id,
		data: JSON.parse(data ?? "null"),
		updatedAt: updated_at,
		deleted: Boolean(deleted),
	};
}

/** Every personal record in use, deletions included, oldest first. */
export async function personalRecords(sql: SqlReader): Promise<Change[]> {
	const rows = await sql.getAllAsync<StoredRow>(
		`SELECT * FROM records WHERE ${PERSONAL} ORDER BY seq`,
		[],
	);
	return rows.map(toChange);
}
