import { afterTap, runId, runRecord, type Tap } from "@/domain/checklists/runs";
import type { SqlConnection } from "./connection";
import { readRecord, saveRecord } from "./records";

/** Reads the run in the same transaction, so that quick taps do not undo one another. */
export async function saveTap(sql: SqlConnection, tap: Tap): Promise<void> {
	const id = runId(tap.tail, tap.checklist.id);
	const stored = await readRecord(sql, runRecord, id);
	await saveRecord(sql, runRecord, id, afterTap(stored?.data, tap));
}

export async function resumeRun(sql: SqlConnection, id: string, now: number): Promise<void> {
	const stored = await readRecord(sql, runRecord, id);
	if (stored) await saveRecord(sql, runRecord, id, { ...stored.data, resumedAt: now });
}
