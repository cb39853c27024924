import type { SqlConnection } from "@/db/connection";
import { catchUp } from "@/db/study/catchUp";
import type { Change } from "@/domain/api/merge";
import { LOG_KIND } from "@/domain/study/cards";
import { LAST_SEQ } from "./rows";

const IN_LOG = `kind = '${LOG_KIND.name}'`;

/** Erasing the newest row frees its `seq`, and the next review must not be taken for one already seen. */
const REWIND = `UPDATE study_cursor SET seq = ${LAST_SEQ}`;

const isEntry = ({ kind }: Change) => kind === LOG_KIND.name;

export const isReset = (change: Change): boolean => isEntry(change) && Boolean(change.data?.reset);

/** Leaves out the reviews that a reset on this device has voided. */
export async function withoutVoided(sql: SqlConnection, changes: Change[]): Promise<Change[]> {
	const [state] = await sql.getAllAsync<{ cleared: number }>(
		"SELECT cleared FROM study_cursor",
		[],
	);
	const isVoid = ({ data }: Change) =>
		!data?.reset && Number(data?.position) <= (state?.cleared ?? 0);
	return changes.filter((change) => !(isEntry(change) && isVoid(change)));
}

/** Erases the reviews that a merged reset voids. */
export async function absorbResets(sql: SqlConnection, merged: Change[]): Promise<void> {
	if (!merged.some(isReset)) return;
	await catchUp(sql);
	await sql.execAsync(`
		DELETE FROM records WHERE ${IN_LOG} AND data ->> 'reset' IS NULL
			AND data ->> 'position' <= (SELECT cleared FROM study_cursor);
		${REWIND}`);
}

/** Rebuilds the cards that merged reviews touch. Each replays its whole history, so call it after the last batch. */
export async function absorbReviews(sql: SqlConnection, merged: Change[]): Promise<void> {
	if (merged.some(isEntry)) await catchUp(sql);
}

/** The reviews that they voided here are gone already. */
export async function dropResets(sql: SqlConnection): Promise<void> {
	await catchUp(sql);
	await sql.execAsync(`
		DELETE FROM records WHERE ${IN_LOG} AND data ->> 'reset';
		UPDATE study_cursor SET cleared = 0;
		${REWIND}`);
}

/** Derives the cards and totals again, after the records were exchanged for another person's. */
export async function rebuildStudy(sql: SqlConnection): Promise<void> {
	await sql.execAsync(`
		DELETE FROM study_cards;
		DELETE FROM study_totals;
		DELETE FROM study_reviews;
		UPDATE study_cursor SET seq = 0, cleared = 0`);
	await catchUp(sql);
}
