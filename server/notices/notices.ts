import { randomUUID } from "node:crypto";
import type { RuleNotice } from "@/domain/api/notices";
import type { Database } from "@/server/database/tables";

export function listNotices(db: Database): Promise<RuleNotice[]> {
	return db
		.selectFrom("notices")
		.select(["id", "title", "date", "url"])
		.orderBy("date", "desc")
		.orderBy("id", "desc")
		.execute();
}

export async function addSchoolNotice(
	db: Database,
	wording: Omit<RuleNotice, "id">,
): Promise<RuleNotice> {
	const notice = { id: `school-${randomUUID().slice(0, 8)}`, ...wording };
	await db
		.insertInto("notices")
		.values({ ...notice, source: "school" })
		.execute();
	return notice;
}

/** Whether there was such a notice. */
export async function removeNotice(db: Database, id: string): Promise<boolean> {
	const { numDeletedRows } = await db.deleteFrom("notices").where("id", "=", id).executeTakeFirst();
	return numDeletedRows > 0;
}

/** The school's own notices stay. */
export function replaceFederalNotices(db: Database, notices: RuleNotice[]): Promise<void> {
	const source = "federal-register" as const;
	return db.transaction().execute(async (trx) => {
		await trx.deleteFrom("notices").where("source", "=", source).execute();
		await trx
			.insertInto("notices")
			.values(notices.map((notice) => ({ ...notice, source })))
			.onConflict((conflict) => conflict.doNothing())
			.execute();
	});
}
