import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { ROOT } from "@/scripts/shared/paths";
import { openUserDatabase } from "@/testing/databases";
import { scratchFolder } from "@/testing/scratchFolder";
import { listRecords } from "./records";
import { readProgress } from "./study/progress";
import { readUnsent } from "./sync/exchange";
import { presentOwner, takeOver } from "./sync/owners";

const DOMAIN = join(ROOT, "domain");

/** Found in the source, so that a new kind cannot be forgotten. */
const kinds = readdirSync(DOMAIN, { recursive: true })
	.filter((name) => /(?<!\.test)\.ts$/.test(name))
	.map((name) => join(DOMAIN, name))
	.filter((file) => /=\s+define(Local)?Record\b/.test(readFileSync(file, "utf8")))
	.flatMap((file) => Object.values(require(file)))
	.filter((exported) => typeof exported?.schema === "function");

/** `before` holds the live records as that release stored them. */
async function openFirstRelease() {
	const file = join(scratchFolder(), "user.db");
	const old = new Sqlite(file).exec(
		readFileSync(join(ROOT, "testing/firstUserDatabase.sql"), "utf8"),
	);
	const before = old.prepare("SELECT * FROM records WHERE NOT deleted").all();
	old.close();
	return { before, database: await openUserDatabase(file) };
}

test("the first release's database has a record of every kind, and of no other", async () => {
	const { before } = await openFirstRelease();
	const names = [...new Set(before.map(({ kind }) => kind))];
	expect(names.sort()).toEqual(kinds.map(({ name }) => name).sort());
});

test.each(kinds)("its $name records read back whole", async (kind) => {
	const { before, database } = await openFirstRelease();
	const expected = before
		.filter((row) => row.kind === kind.name)
		.map(({ id, data, updated_at }) => ({ id, data: JSON.parse(data), updatedAt: updated_at }));
	const read = await database.read((sql) => listRecords(sql, kind));
	expect(new Set(read)).toEqual(new Set(expected));
});

test("its cards, its unsent changes and another account's records are kept", async () => {
	const { database } = await openFirstRelease();
	expect([...(await readProgress(database)).cards]).toMatchObject([
		["normal-takeoff/vr=55 KIAS", { reps: 1 }],
	]);
	expect(await database.read(presentOwner)).toEqual({ id: "instructor@example.com", cursor: 7 });
	expect((await database.read(readUnsent)).changes).toMatchObject([{ id: "taxi", deleted: true }]);
	await takeOver(database, "student@example.com");
	expect((await database.read(readUnsent)).changes).toMatchObject([{ id: "steep-turns" }]);
});
