import type { SqlConnection } from "@/db/connection";
import { deleteRecord, saveRecord } from "@/db/records";
import type { CardChanges } from "@/domain/study/cards";
import { type Review, studyLog } from "@/domain/study/log";
import { catchUp } from "./catchUp";

export async function addReview(
	sql: SqlConnection,
	id: string,
	review: Review,
): Promise<CardChanges> {
	await saveRecord(sql, studyLog, id, review);
	return catchUp(sql);
}

export async function removeReview(sql: SqlConnection, id: string): Promise<CardChanges> {
	await deleteRecord(sql, studyLog, id);
	return catchUp(sql);
}

export async function resetProgress(sql: SqlConnection, id: string, now: number): Promise<void> {
	await catchUp(sql);
	const [last] = await sql.getAllAsync<{ position: number }>(
		"SELECT max(cleared, coalesce((SELECT max(position) FROM study_reviews), 0)) AS position FROM study_cursor",
		[],
	);
	await saveRecord(sql, studyLog, id, {
		reset: true,
		position: Math.max(now, last?.position ?? 0),
	});
	// The one reset speaks for them all, so they need no deletion marks of their own.
	await sql.runAsync(
		"DELETE FROM records WHERE kind = ? AND id IN (SELECT id FROM study_reviews)",
		[studyLog.name],
	);
	await catchUp(sql);
}
