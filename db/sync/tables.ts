/**
 * `synced_at` is the `updated_at` of the version that the server is known to hold, so any local
 * change makes a record unsent. `owners` lists the accounts that have used this device: `records`
 * holds those of the one that is `present`, and `parked_records` those of the others.
 */
export const SYNC_TABLES = `
	ALTER TABLE records ADD COLUMN synced_at INTEGER;
	CREATE INDEX unsent_records ON records (seq) WHERE synced_at IS NOT updated_at;

	CREATE TABLE owners (
		id TEXT PRIMARY KEY,
		present INTEGER NOT NULL,
		cursor INTEGER NOT NULL DEFAULT 0
	);

	CREATE TABLE parked_records (
		owner TEXT NOT NULL,
		kind TEXT NOT NULL,
		id TEXT NOT NULL,
		data TEXT,
		updated_at INTEGER NOT NULL,
		deleted INTEGER NOT NULL,
		synced_at INTEGER
	)`;
