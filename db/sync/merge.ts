import type { SqlConnection } from "@/db/connection";
import { type Change, supersedes } from "@/domain/api/merge";
import { LOCAL_PREFIX } from "@/domain/records";
import { LAST_SEQ, type StoredRow, toChange } from "./rows";
import { absorbResets, withoutVoided } from "./study";

const NAMED = "records.kind = given.value ->> 0 AND records.id = given.value ->> 1";

const HELD = `SELECT records.* FROM json_each(?) AS given CROSS JOIN records ON ${NAMED}`;

/** Each gets a fresh `seq`, by which the study tables know that it is new to them. */
const STORE = `
	INSERT OR REPLACE INTO records (kind, id, updated_at, data, deleted, seq)
	SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 3 IS NULL, ${LAST_SEQ} + key + 1
	FROM json_each(?)`;

const MARK_SYNCED = `
	UPDATE records SET synced_at = updated_at WHERE rowid IN (
		SELECT records.rowid FROM json_each(?) AS given
		CROSS JOIN records ON ${NAMED} AND updated_at = given.value ->> 2)`;

const keyOf = ({ kind, id }: Change) => JSON.stringify([kind, id]);

const versionsOf = (changes: Change[]) =>
	JSON.stringify(changes.map(({ kind, id, updatedAt }) => [kind, id, updatedAt]));

/** Notes that the server holds these versions. A record that has changed since stays unsent. */
export async function markSynced(sql: SqlConnection, changes: Change[]): Promise<void> {
	if (changes.length > 0) await sql.runAsync(MARK_SYNCED, [versionsOf(changes)]);
}

/** Stores the changes that supersede what is held, and returns those. Call it in a transaction. */
export async function mergeChanges(sql: SqlConnection, incoming: Change[]): Promise<Change[]> {
	const personal = incoming.filter(({ kind }) => !kind.startsWith(LOCAL_PREFIX));
	if (personal.length === 0) return [];
	const rows = await sql.getAllAsync<StoredRow>(HELD, [versionsOf(personal)]);
	const held = new Map(rows.map(toChange).map((change) => [keyOf(change), change]));
	const winners = new Map<string, Change>();
	for (const change of personal) {
		const key = keyOf(change);
		if (supersedes(change, winners.get(key) ?? held.get(key))) winners.set(key, change);
	}
	const merged = await withoutVoided(sql, [...winners.values()]);
	const values = merged.map(({ kind, id, updatedAt, data }) => [
		kind,
		id,
		updatedAt,
		data && JSON.stringify(data),
	]);
	await sql.runAsync(STORE, [JSON.stringify(values)]);
	await absorbResets(sql, merged);
	return merged;
}
