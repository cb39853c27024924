export type SqlValue = string | number | null;

/** The part of expo-sqlite that queries use. The web worker and Node's driver offer the same. */
export type SqlReader = {
	getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
};

/** For a file that never changes: it is locked once, not for each query, and read in place. */
export const BUNDLED_SETTINGS = "PRAGMA locking_mode = EXCLUSIVE; PRAGMA mmap_size = 268435456";

export type SqlConnection = SqlReader & {
	runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
	execAsync: (sql: string) => Promise<void>;
};
