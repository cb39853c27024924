import type { SqlConnection } from "@/db/connection";
import { MAX_SYNC_CHANGES } from "@/domain/api/limits";
import type { Change } from "@/domain/api/merge";
import { mergeChanges } from "./merge";
import { absorbReviews, isReset } from "./study";

/** Merges a backup as sync would, and resolves to the number of records that it added or changed. */
export async function restoreRecords(sql: SqlConnection, backup: Change[]): Promise<number> {
	// The file already lacks the reviews that its resets voided, and they have no say over those here.
	const records = backup.filter((change) => !isReset(change));
	const restored: Change[] = [];
	for (let start = 0; start < records.length; start += MAX_SYNC_CHANGES) {
		const merged = await mergeChanges(sql, records.slice(start, start + MAX_SYNC_CHANGES));
		restored.push(...merged);
	}
	await absorbReviews(sql, restored);
	return restored.length;
}
