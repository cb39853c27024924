import { openDatabaseAsync } from "@/testing/tablet/expoSqlite";
import { reuseStatements } from "./reuseStatements";

const ECHO = "SELECT ? AS value";

test("a statement is prepared once, and callers at the same time each get their own rows", async () => {
	const database = await openDatabaseAsync("reused.db");
	const prepare = jest.spyOn(database, "prepareAsync");
	const sql = reuseStatements(database);
	await sql.getAllAsync(ECHO, [0]);
	await sql.getAllAsync(ECHO, [0]);
	expect(prepare).toHaveBeenCalledTimes(1);
	expect(await Promise.all([1, 2, 3].map((value) => sql.getAllAsync(ECHO, [value])))).toEqual([
		[{ value: 1 }],
		[{ value: 2 }],
		[{ value: 3 }],
	]);
});
