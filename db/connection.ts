export type SqlValue = string | number | null;

/** The part of expo-sqlite that queries use. The web worker and Node's driver offer the same. */
export type SqlReader = {
	getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
};

export type SqlConnection = SqlReader & {
	runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
	execAsync: (sql: string) => Promise<void>;
};
