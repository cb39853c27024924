import type { Database } from "./database/tables";
import { REPORT_LIFE_MS } from "./reports/reports";

/** Erases what has expired. Every query already ignores it. */
export async function sweep(db: Database, now: number): Promise<void> {
	await db
		.deleteFrom("reports")
		.where("created_at", "<=", now - REPORT_LIFE_MS)
		.execute();
	await db.deleteFrom("sessions").where("expires_at", "<=", now).execute();
	await db.deleteFrom("failures").where("expires_at", "<=", now).execute();
}
