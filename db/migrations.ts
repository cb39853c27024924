import { STUDY_TABLES } from "./study/tables";
import { SYNC_TABLES } from "./sync/tables";

/** Applied in order, each in one transaction; `user_version` counts those done. Only ever append. */
export const migrations: string[] = [
	// `seq` numbers the changes made on this device, so that a reader can ask for what is new to it.
	`CREATE TABLE records (
		kind TEXT NOT NULL,
		id TEXT NOT NULL,
		data TEXT,
		updated_at INTEGER NOT NULL,
		deleted INTEGER NOT NULL DEFAULT 0,
		seq INTEGER NOT NULL UNIQUE,
		PRIMARY KEY (kind, id)
	)`,
	STUDY_TABLES,
	SYNC_TABLES,
	"CREATE INDEX study_totals_by_procedure ON study_totals (procedure_id, airplane, day, reviews, passed)",
];
