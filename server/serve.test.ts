import { once } from "node:events";
import { request } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { MAX_BODY_BYTES } from "@/domain/api/limits";
import { spawnServer } from "@/scripts/shared/spawnServer";
import { changeOf, shareOf } from "@/testing/backend";
import {
	afterThisTest,
	backendOn,
	describeOnEachDatabase,
	describeOnPostgres,
} from "@/testing/serverDatabases";

async function serverOn(env) {
	const server = await spawnServer(env);
	afterThisTest(() => server.stop("SIGKILL"));
	return server;
}

/** A request that the server has begun to handle, with its body still to be sent. */
async function beginSync({ origin }, token, length) {
	const headers = {
		Authorization: `Bearer ${token}`,
		"Content-Type": "application/json",
		"Content-Length": length,
		Expect: "100-continue",
	};
	const sending = request(`${origin}/sync`, { method: "POST", headers });
	afterThisTest(() => sending.on("error", () => {}).destroy());
	const status = once(sending, "response").then(([response]) => response.resume().statusCode);
	await once(sending, "continue");
	return { sending, status };
}

describeOnEachDatabase("the server's process", (emptyDatabase) => {
	test("killed in mid-write, it keeps every report that it acknowledged, and no half of a sync", async () => {
		const env = await emptyDatabase();
		const setUp = await backendOn(env);
		const [student, instructor] = [
			await setUp.addUser("student"),
			await setUp.addUser("instructor"),
		];
		await setUp.stop();

		const server = await serverOn(env);
		const [reports, batches] = [[], []];
		let serial = 0;
		async function writeUntilKilled() {
			for (;;) {
				const turn = serial++;
				const share = shareOf(instructor.instructorCode, turn);
				reports.push((await server.call("/reports", student.token, share)).id);
				if (reports.length === 60) server.stop("SIGKILL");
				const changes = Array.from({ length: 20 }, (_, index) => changeOf(`${turn}-${index}`));
				await server.call("/sync", student.token, { since: 0, changes });
				batches.push(`${turn}-0`);
			}
		}
		await Promise.allSettled(Array.from({ length: 8 }, writeUntilKilled));

		const { db } = await backendOn(env);
		const ids = async (table) =>
			(await db.selectFrom(table).select("id").execute()).map(({ id }) => id);
		expect(reports.length).toBeGreaterThanOrEqual(60);
		expect(await ids("reports")).toEqual(expect.arrayContaining(reports));
		const records = await ids("records");
		expect(records).toEqual(expect.arrayContaining(batches));
		expect(records.length % 20).toBe(0);
	});

	test("refuses a huge body before it is sent, and finishes a request before it stops", async () => {
		const env = await emptyDatabase();
		const { token } = await (await backendOn(env)).addUser("student");
		const server = await serverOn(env);
		const huge = await beginSync(server, token, MAX_BODY_BYTES + 1);
		expect(await huge.status).toBe(413);
		huge.sending.on("error", () => {}).destroy();

		const body = JSON.stringify({ since: 0, changes: [changeOf("a")] });
		const { sending, status } = await beginSync(server, token, body.length);
		const exitCode = server.stop("SIGTERM");
		while (await server.call("/health", "").catch(() => false)) await sleep(20);
		sending.end(body);
		expect([await status, await exitCode]).toEqual([200, 0]);
	});
});

describeOnPostgres("several instances", (emptyDatabase) => {
	test("start together on an empty database, and outlive the loss of their connections", async () => {
		const env = await emptyDatabase();
		const [server, ...backends] = await Promise.all([
			serverOn(env),
			...[1, 2, 3].map(() => backendOn(env)),
		]);
		const { token, email } = await backends[0].addUser("student");
		expect((await server.call("/auth/session", token)).email).toBe(email);

		await sql`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
			WHERE datname = current_database() AND pid <> pg_backend_pid()`.execute(backends[0].db);
		expect((await server.call("/auth/session", token)).email).toBe(email);
	});
});
