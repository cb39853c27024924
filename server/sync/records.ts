import { MAX_SYNC_CHANGES } from "@/domain/api/limits";
import { type Change, supersedes } from "@/domain/api/merge";
import { firstBatch, type SyncReply, type SyncRequest } from "@/domain/api/sync";
import type { Database, Tables } from "@/server/database/tables";

/** Numbers of the counter to a millisecond of the clock; more than a batch takes. */
const SEQS_PER_MS = 1000;

function keyOf({ kind, id }: Change): string {
	return JSON.stringify([kind, id]);
}

function toChange({ kind, id, data, updated_at }: Tables["records"]): Change {
	return { kind, id, data: data && JSON.parse(data), updatedAt: updated_at, deleted: !data };
}

function recordsOf(db: Database, accountId: string) {
	return db.selectFrom("records").selectAll().where("account_id", "=", accountId);
}

/** The changes that beat both what is stored and the others of their batch. */
async function winners(db: Database, accountId: string, changes: Change[]): Promise<Change[]> {
	const ids = changes.map(({ id }) => id);
	const rows = await recordsOf(db, accountId).where("id", "in", ids).execute();
	const held = new Map(rows.map(toChange).map((change) => [keyOf(change), change]));
	const won = new Map<string, Change>();
	for (const change of changes) {
		const key = keyOf(change);
		if (supersedes(change, won.get(key) ?? held.get(key))) won.set(key, change);
	}
	return [...won.values()];
}

/**
 * The account's row stays locked until the commit, so its changes become visible in the order of
 * their numbers and no reader can pass one by. The counter jumps ahead to the clock, so that a
 * database restored from backup never gives out a lost cursor again.
 */
function store(db: Database, account_id: string, changes: Change[], now: number): Promise<void> {
	return db.transaction().execute(async (trx) => {
		const account = trx.updateTable("accounts").where("id", "=", account_id);
		const { sync_cursor } = await account
			.set((eb) => ({ sync_cursor: eb.ref("sync_cursor") }))
			.returning("sync_cursor")
			.executeTakeFirstOrThrow();
		const won = await winners(trx, account_id, changes);
		if (won.length === 0) return;
		const first_seq = Math.max(sync_cursor + 1, now * SEQS_PER_MS);
		const last_seq = first_seq + won.length - 1;
		const rows = won.map(({ kind, id, data, updatedAt }, index) => ({
			account_id,
			kind,
			id,
			data: data && JSON.stringify(data),
			updated_at: updatedAt,
			seq: first_seq + index,
		}));
		await trx
			.insertInto("records")
			.values(rows)
			.onConflict((conflict) =>
				conflict.columns(["account_id", "id", "kind"]).doUpdateSet((eb) => ({
					data: eb.ref("excluded.data"),
					updated_at: eb.ref("excluded.updated_at"),
					seq: eb.ref("excluded.seq"),
				})),
			)
			.execute();
		await trx.insertInto("sync_batches").values({ account_id, first_seq, last_seq }).execute();
		await account.set("sync_cursor", last_seq).execute();
	});
}

async function wasIssued(db: Database, accountId: string, cursor: number): Promise<boolean> {
	const batch = await db
		.selectFrom("sync_batches")
		.select("first_seq")
		.where("account_id", "=", accountId)
		.where("last_seq", ">=", cursor)
		.orderBy("last_seq")
		.limit(1)
		.executeTakeFirst();
	return batch !== undefined && batch.first_seq <= cursor;
}

export async function exchange(
	db: Database,
	accountId: string,
	{ since, changes }: SyncRequest,
	now: number,
): Promise<SyncReply> {
	const resend = since > 0 && !(await wasIssued(db, accountId, since));
	const from = resend ? 0 : since;
	if (changes.length > 0) await store(db, accountId, changes, now);

	const rows = await recordsOf(db, accountId)
		.where("seq", ">", from)
		.orderBy("seq")
		.limit(MAX_SYNC_CHANGES + 1)
		.execute();
	const page = firstBatch(rows.map(toChange));
	const sent = new Map(changes.map((change) => [keyOf(change), change]));
	return {
		cursor: rows[page.length - 1]?.seq ?? from,
		changes: page.filter((change) => supersedes(change, sent.get(keyOf(change)))),
		more: page.length < rows.length,
		resend,
	};
}
