import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Client } from "pg";
import { exampleShare } from "@/domain/api/reports";
import { ROOT } from "@/scripts/shared/paths";
import { PASSWORD } from "@/testing/backend";
import { backendOn, describeOnEachDatabase, emptySqlite } from "@/testing/serverDatabases";

const firstRelease = readFileSync(join(ROOT, "testing/firstServerDatabase.sql"), "utf8");

async function load({ DATA_DIR, DATABASE_URL }, script) {
	if (!DATABASE_URL) return new Sqlite(join(DATA_DIR, "server.db")).exec(script).close();
	const client = new Client(DATABASE_URL);
	await client.connect();
	await client.query(script).finally(() => client.end());
}

describeOnEachDatabase("migrations", (emptyDatabase) => {
	test("open the first release's database, with its passwords, reports, records and cursors", async () => {
		const env = await emptyDatabase();
		await load(env, firstRelease);
		const { call, clock } = await backendOn(env);
		clock.now = Date.parse("2026-03-09");
		const signIn = async (email) =>
			(await call("POST /auth/session", undefined, { email, password: PASSWORD })).body;

		const instructor = await signIn("instructor@example.com");
		const [{ id }] = (await call("GET /reports?inbox=me", instructor)).body;
		expect((await call(`GET /reports/${id}`, instructor)).body.payload).toEqual(
			exampleShare.payload,
		);
		const student = await signIn("student@example.com");
		const since = Date.parse("2026-03-08T12:00:00Z") * 1000;
		expect((await call("POST /sync", student, { since, changes: [] })).body).toMatchObject({
			resend: false,
			changes: [{ kind: "highlight", id: "taxi", deleted: true }],
		});
		expect((await call("GET /notices")).body).toMatchObject([{ title: "Fuel reserve policy" }]);
	});

	test("refuse a newer release's database", async () => {
		const env = await emptyDatabase();
		await load(
			env,
			`${firstRelease} INSERT INTO kysely_migration VALUES ('999-later', '2099-01-01');`,
		);
		await expect(backendOn(env)).rejects.toThrow("written by a newer release");
	});

	test("leave nothing half made when one fails", async () => {
		const env = await emptyDatabase();
		await load(env, "CREATE TABLE records (other text)");
		await expect(backendOn(env)).rejects.toThrow(/records.* already exists/);
		await load(env, "DROP TABLE records");
		expect((await (await backendOn(env)).call("GET /health")).status).toBe(200);
	});
});

test("a damaged file is named and left as it is", async () => {
	const env = await emptySqlite();
	const file = join(env.DATA_DIR, "server.db");
	writeFileSync(file, "not a database");
	await expect(backendOn(env)).rejects.toThrow(`${file} cannot be opened`);
	expect(readFileSync(file, "utf8")).toBe("not a database");
});
