import type { SqlReader } from "@/db/connection";
import type { UserDatabase } from "@/db/queuedDatabase";
import { MAX_SYNC_CHANGES } from "@/domain/api/limits";
import type { Change } from "@/domain/api/merge";
import { changeSchema, firstBatch, type SyncReply, type SyncRequest } from "@/domain/api/sync";
import { markSynced, mergeChanges } from "./merge";
import { presentOwner } from "./owners";
import { PERSONAL, type StoredRow, toChange } from "./rows";
import { absorbReviews } from "./study";

const UNSENT = `
	SELECT * FROM records WHERE synced_at IS NOT updated_at AND seq > ? AND ${PERSONAL}
	ORDER BY seq LIMIT ${MAX_SYNC_CHANGES}`;

type Unsent = { changes: Change[]; oversized: number };

/** The next batch to send. A record that the server would refuse is passed over, and counted. */
export async function readUnsent(sql: SqlReader, after = 0): Promise<Unsent> {
	const rows = await sql.getAllAsync<StoredRow & { seq: number }>(UNSENT, [after]);
	const changes = rows.map(toChange).filter((change) => changeSchema.safeParse(change).success);
	const last = rows.at(-1);
	if (!last || changes.length > 0) return { changes: firstBatch(changes), oversized: 0 };
	const rest = await readUnsent(sql, last.seq);
	return { ...rest, oversized: rest.oversized + rows.length };
}

type Peer = {
	account: string;
	send: (request: SyncRequest) => Promise<SyncReply>;
	/** Told of the changes stored from the server, once it has no more or the exchange stops. */
	onMerged?: (changes: Change[]) => void;
};

/**
 * Trades changes with the server until neither has any that the other lacks, and resolves to the
 * number of records too large to send. It stops as soon as another account's records are in use.
 */
export async function exchange(
	database: UserDatabase,
	{ account, send, onMerged }: Peer,
): Promise<number> {
	let last: SyncReply | undefined;
	const untold: Change[] = [];
	const tell = () => untold.length > 0 && onMerged?.(untold.splice(0));
	try {
		for (;;) {
			const { owner, unsent } = await database.read(async (sql) => ({
				owner: await presentOwner(sql),
				unsent: last?.more ? { changes: [], oversized: 0 } : await readUnsent(sql),
			}));
			if (owner?.id !== account) return 0;
			if (last && !last.more && unsent.changes.length === 0) return unsent.oversized;

			const reply = await send({ since: owner.cursor, changes: unsent.changes });
			const merged = await database.write(async (sql) => {
				if ((await presentOwner(sql))?.id !== account) return [];
				if (reply.resend) await sql.execAsync("UPDATE records SET synced_at = NULL");
				// Only a cursor that lies past them can show later that the server has lost them.
				if (!reply.more) await markSynced(sql, unsent.changes);
				const stored = await mergeChanges(sql, reply.changes);
				await markSynced(sql, stored);
				if (!reply.more) await absorbReviews(sql, [...untold, ...stored]);
				await sql.runAsync("UPDATE owners SET cursor = ? WHERE present", [reply.cursor]);
				return stored;
			});
			untold.push(...merged);
			if (!reply.more) tell();
			last = reply;
		}
	} finally {
		tell();
	}
}
