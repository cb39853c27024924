import type { SqlConnection, SqlReader } from "@/db/connection";
import type { UserDatabase } from "@/db/queuedDatabase";
import { type CardChanges, LOG_KIND } from "@/domain/study/cards";

const CARDS_AT_A_TIME = 100;

/** The plus keeps SQLite on the index of `seq`, and off the one that holds every review. */
const UNSEEN = `records.seq > (SELECT seq FROM study_cursor) AND +kind = '${LOG_KIND.name}'`;

const hasType = (type: string, fields: string[]) =>
	fields.map((field) => `json_type(data, '$.${field}') = '${type}'`).join(" AND ");

const UNSEEN_RESET = `${UNSEEN} AND data ->> 'reset' AND ${hasType("integer", ["position"])}`;

/** The triggers keep the totals, and blank each card that this touches. Unreadable records are skipped. */
const ABSORB = `
	DELETE FROM study_reviews WHERE id IN (SELECT id FROM records WHERE ${UNSEEN});
	DELETE FROM study_reviews WHERE rowid IN (
		SELECT study_reviews.rowid FROM records CROSS JOIN study_reviews
		WHERE ${UNSEEN_RESET} AND position <= data ->> 'position');
	UPDATE study_cursor SET cleared = max(cleared,
		coalesce((SELECT max(data ->> 'position') FROM records WHERE ${UNSEEN_RESET}), 0));
	INSERT INTO study_reviews
	SELECT id, data ->> 'card', data ->> 'position', data ->> 'rating', data ->> 'at', data ->> 'day',
		data ->> 'procedureId', data ->> 'airplane', data ->> 'correct' IS NOT NULL,
		coalesce(data ->> 'correct', data ->> 'rating' > 1), data ->> 'elapsedMs'
	FROM records
	WHERE ${UNSEEN} AND NOT deleted
		AND ${hasType("text", ["card", "procedureId", "airplane"])}
		AND ${hasType("integer", ["position", "at", "day", "elapsedMs"])}
		AND data ->> 'rating' IN (1, 2, 3, 4)
		AND data ->> 'day' BETWEEN 0 AND 1000000
		AND data ->> 'position' > (SELECT cleared FROM study_cursor);
	UPDATE study_cursor SET seq = (SELECT coalesce(max(seq), 0) FROM records)`;

const STALE_CARDS = `
	SELECT card, (
		SELECT json_group_array(
			json_object('rating', rating, 'at', at, 'day', day, 'position', position) ORDER BY position, id)
		FROM study_reviews WHERE study_reviews.card = study_cards.card) AS grades
	FROM study_cards WHERE data IS NULL LIMIT ${CARDS_AT_A_TIME}`;

/** A script takes one trip to the database, where each statement with parameters takes three. */
function storeCards(cards: CardChanges): string {
	const rows = `json_each('${JSON.stringify(cards).replaceAll("'", "''")}')`;
	return `
		INSERT OR REPLACE INTO study_cards SELECT key, value FROM ${rows};
		DELETE FROM study_cards WHERE card IN (SELECT key FROM ${rows} WHERE value IS NULL)`;
}

/** Brings the cards and totals level with the records, whoever wrote those. Call it in a transaction. */
export async function catchUp(sql: SqlConnection): Promise<CardChanges> {
	// Loaded here so that it stays out of the app's start.
	const { replay } = await import("@/domain/study/scheduler");
	await sql.execAsync(ABSORB);
	const changes: CardChanges = {};
	let stale: { card: string; grades: string }[];
	do {
		stale = await sql.getAllAsync(STALE_CARDS, []);
		const rebuilt = stale.map(({ card, grades }) => [card, replay(JSON.parse(grades)) ?? null]);
		const batch: CardChanges = Object.fromEntries(rebuilt);
		await sql.execAsync(storeCards(batch));
		Object.assign(changes, batch);
	} while (stale.length === CARDS_AT_A_TIME);
	return changes;
}

/** Reads the cards or totals. It writes only when they are behind, so that a full disk can still be read. */
export async function readCaughtUp<Result>(
	database: UserDatabase,
	work: (sql: SqlReader) => Promise<Result>,
): Promise<Result> {
	const [unseen, result] = await database.read((sql) =>
		Promise.all([sql.getAllAsync(`SELECT 1 FROM records WHERE ${UNSEEN} LIMIT 1`, []), work(sql)]),
	);
	if (unseen.length === 0) return result;
	await database.write(catchUp);
	return database.read(work);
}
