import { recitationKind } from "@/domain/stanEval/recitationRecord";
import { openUserDatabase } from "@/testing/databases";
import { listHeldIds } from "./heldRecords";
import { deleteRecord, saveRecord } from "./records";

test("another account's recitation is still held, and a deleted one is not", async () => {
	const database = await openUserDatabase();
	const subject = { sheetId: "pre-solo", maneuverId: "taxi", airplane: "C172S" };
	const data = { ...subject, mode: "spoken", seconds: 3, complete: true, at: 1 };
	await database.write(async (sql) => {
		await saveRecord(sql, recitationKind, "live", data);
		await deleteRecord(sql, recitationKind, "deleted");
		await sql.runAsync(
			"INSERT INTO parked_records (owner, kind, id, data, updated_at, deleted) VALUES ('other', ?, 'parked', '{}', 1, 0)",
			[recitationKind.name],
		);
	});
	const held = await database.read((sql) => listHeldIds(sql, recitationKind));
	expect(held.sort()).toEqual(["live", "parked"]);
});
