import { createHash, randomUUID } from "node:crypto";
import { millisecondsInDay } from "date-fns/constants";
import { sql } from "kysely";
import { INBOX_PAGE_SIZE, REPORT_LIFE_DAYS } from "@/domain/api/limits";
import type { ReportSummary, SharedReport } from "@/domain/api/reports";
import type { PracticeReport } from "@/domain/study/report";
import type { Database, Tables } from "@/server/database/tables";

export const REPORT_LIFE_MS = REPORT_LIFE_DAYS * millisecondsInDay;

/** The same report within this time is a retry; later it is shared anew, for another 30 days. */
const RETRY_WINDOW_MS = millisecondsInDay;

export type Parties = { student_id: string; instructor_id: string };

function expiry(createdAt: number): string {
	return new Date(createdAt + REPORT_LIFE_MS).toISOString();
}

export function reportRow(
	parties: Parties,
	report: PracticeReport,
	now: number,
): Tables["reports"] {
	const payload = JSON.stringify(report);
	return {
		id: randomUUID(),
		...parties,
		fingerprint: createHash("sha256").update(payload).digest("base64url"),
		range_from: report.from,
		range_to: report.to,
		reviews: report.reviews,
		study_days: report.days.length,
		created_at: now,
		payload,
	};
}

export async function storeReport(db: Database, row: Tables["reports"]) {
	const stored = await db
		.insertInto("reports")
		.values(row)
		.onConflict((conflict) =>
			conflict.columns(["student_id", "instructor_id", "fingerprint"]).doUpdateSet({
				created_at: sql`CASE WHEN reports.created_at > ${row.created_at - RETRY_WINDOW_MS}
					THEN reports.created_at ELSE excluded.created_at END`,
			}),
		)
		.returning(["id", "created_at"])
		.executeTakeFirstOrThrow();
	return { id: stored.id, expiresAt: expiry(stored.created_at) };
}

function inbox(db: Database, instructorId: string, now: number) {
	return db
		.selectFrom("reports")
		.innerJoin("accounts", "accounts.id", "reports.student_id")
		.select([
			"reports.id",
			"student_id as studentId",
			"email as studentEmail",
			"range_from as rangeFrom",
			"range_to as rangeTo",
			"reviews",
			"study_days as studyDays",
			"created_at",
		])
		.where("instructor_id", "=", instructorId)
		.where("created_at", ">", now - REPORT_LIFE_MS);
}

function withTimes<Row extends { id: string; created_at: number }>({ created_at, ...row }: Row) {
	return {
		...row,
		position: `${created_at}_${row.id}`,
		createdAt: new Date(created_at).toISOString(),
		expiresAt: expiry(created_at),
	};
}

export async function inboxPage(
	db: Database,
	instructorId: string,
	now: number,
	before?: string,
): Promise<ReportSummary[]> {
	const [time, id] = before?.split("_") ?? [];
	const rows = await inbox(db, instructorId, now)
		.$if(before !== undefined, (query) =>
			query.where(sql<boolean>`(created_at, reports.id) < (${Number(time)}, ${id})`),
		)
		.orderBy("created_at", "desc")
		.orderBy("reports.id", "desc")
		.limit(INBOX_PAGE_SIZE)
		.execute();
	return rows.map(withTimes);
}

export async function readReport(
	db: Database,
	instructorId: string,
	now: number,
	id: string,
): Promise<SharedReport | undefined> {
	const row = await inbox(db, instructorId, now)
		.select("payload")
		.where("reports.id", "=", id)
		.executeTakeFirst();
	return row && { ...withTimes(row), payload: JSON.parse(row.payload) };
}
