import { readdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openBundled } from "@/db/openBundled";
import { shareFile } from "@/device/shareFile";
import { openApp } from "./app";
import { databaseFolder } from "./expoSqlite";

test("a new edition replaces the installed copy of the old", async () => {
	for (const edition of ["first", "second"]) {
		const asset = join(databaseFolder, `${edition}.asset`);
		new Sqlite(asset).exec(`CREATE TABLE about AS SELECT '${edition}' AS edition`).close();
		jest.spyOn(Asset, "fromModule").mockReturnValueOnce({ hash: edition });
		const database = await openBundled("guide", asset);
		expect(await database.getAllAsync("SELECT * FROM about", [])).toEqual([{ edition }]);
		const copies = readdirSync(databaseFolder).filter((name) => name.startsWith("guide-"));
		expect(copies).toEqual([`guide-${edition}.db`]);
	}
});

test("a shared file's copy is gone after the next launch", async () => {
	await shareFile({ name: "backup.json", mimeType: "application/json", content: "{}" });
	const copy = new File(shareAsync.mock.lastCall[0]);
	expect(copy.exists).toBe(true);
	await openApp();
	expect(copy.exists).toBe(false);
});
