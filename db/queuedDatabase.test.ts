import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";
import { openUserDatabase } from "@/testing/databases";
import { scratchFolder } from "@/testing/scratchFolder";
import { deleteRecord, listRecords, readRecord, saveRecord } from "./records";

const note = defineRecord("note", () => z.object({ text: z.string() }));

afterEach(() => jest.restoreAllMocks());

test("of 20 writes at once, the one that throws is the only one lost", async () => {
	const database = await openUserDatabase();
	const results = await Promise.allSettled(
		Array.from({ length: 20 }, (_, index) =>
			database.write(async (sql) => {
				await saveRecord(sql, note, `n${index}`, { text: "kept" });
				if (index === 7) throw new Error("refused");
			}),
		),
	);
	expect(results.filter(({ status }) => status === "rejected")).toHaveLength(1);
	expect(await database.read((sql) => listRecords(sql, note))).toHaveLength(19);
	expect(await database.read((sql) => readRecord(sql, note, "n7"))).toBeUndefined();
});

test("a deletion leaves a mark that is later than the record, even with the clock set back", async () => {
	const database = await openUserDatabase();
	jest.spyOn(Date, "now").mockReturnValue(5000);
	await database.write((sql) => saveRecord(sql, note, "a", { text: "private" }));
	jest.spyOn(Date, "now").mockReturnValue(1000);
	await database.write((sql) => deleteRecord(sql, note, "a"));
	expect(await database.read((sql) => listRecords(sql, note))).toEqual([]);
	expect(
		await database.read((sql) =>
			sql.getAllAsync("SELECT data, deleted, updated_at FROM records", []),
		),
	).toEqual([{ data: null, deleted: 1, updated_at: 5001 }]);
});

test("records are there when the file is opened again", async () => {
	const file = join(scratchFolder(), "user.db");
	await (await openUserDatabase(file)).write((sql) => saveRecord(sql, note, "a", { text: "kept" }));
	const again = await openUserDatabase(file);
	expect(await again.read((sql) => readRecord(sql, note, "a"))).toMatchObject({
		data: { text: "kept" },
	});
});

test.each([
	["newer", (file) => openNodeDatabase(file).execAsync("PRAGMA user_version = 999")],
	["damaged", (file) => writeFileSync(file, readFileSync(file).fill(0xff, 4096))],
	["damaged", (file) => writeFileSync(file, "not a database".repeat(500))],
])("a %s database is reported and left as it is", async (reason, spoil) => {
	const file = join(scratchFolder(), "user.db");
	await (await openUserDatabase(file)).write((sql) => saveRecord(sql, note, "a", { text: "kept" }));
	await spoil(file);
	const before = readFileSync(file);
	await expect(openUserDatabase(file)).rejects.toMatchObject({ reason });
	expect(readFileSync(file).equals(before)).toBe(true);
});
