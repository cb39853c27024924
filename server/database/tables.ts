import type { Kysely } from "kysely";
import type { RuleNotice } from "@/domain/api/notices";
import type { Role } from "@/domain/school";

/** Times are milliseconds since 1970, and JSON is text, so that both databases behave alike. */
export type Tables = {
	accounts: {
		id: string;
		email: string;
		role: Role;
		instructor_code: string | null;
		password_hash: string;
		sync_cursor: number;
	};
	sessions: { token_hash: string; account_id: string; expires_at: number };
	failures: {
		purpose: string;
		email: string;
		address: string;
		count: number;
		expires_at: number;
	};
	reports: {
		id: string;
		student_id: string;
		instructor_id: string;
		fingerprint: string;
		range_from: string;
		range_to: string;
		reviews: number;
		study_days: number;
		created_at: number;
		payload: string;
	};
	notices: RuleNotice & { source: "school" | "federal-register" };
	records: {
		account_id: string;
		kind: string;
		id: string;
		/** Null for a deleted record. */
		data: string | null;
		updated_at: number;
		seq: number;
	};
	sync_batches: { account_id: string; first_seq: number; last_seq: number };
};

export type Database = Kysely<Tables>;
