import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { errorSchema } from "@/domain/api/errors";
import { MAX_BODY_BYTES, MAX_RECORD_LENGTH } from "@/domain/api/limits";
import { API_PATH } from "@/domain/api/paths";
import { changeOf, PASSWORD, shareOf, startBackend } from "@/testing/backend";
import { scratchFolder } from "@/testing/scratchFolder";
import { backendOn, describeOnEachDatabase } from "@/testing/serverDatabases";
import { startSession } from "./accounts/sessions";
import { readSettings } from "./settings";

async function operations({ call }) {
	const { paths } = (await call("GET /openapi.json")).body;
	return Object.entries(paths).flatMap(([path, methods]) =>
		Object.entries(methods).map(([method, operation]) => ({
			...operation,
			path,
			route: `${method.toUpperCase()} ${path}`,
			example: operation.requestBody?.content["application/json"].schema.example,
		})),
	);
}

describeOnEachDatabase("the API", (emptyDatabase) => {
	test("answers each route by who calls it", async () => {
		const backend = await backendOn(await emptyDatabase());
		const { call, addUser, db, clock } = backend;
		const [student, addressee] = [await addUser("student"), await addUser("instructor")];
		const callers = [
			undefined,
			{ token: "made-up" },
			student,
			addressee,
			await addUser("instructor"),
		];
		const share = shareOf(addressee.instructorCode);
		const { id } = (await call("POST /reports", student, share)).body;
		const inboxOf = async (caller) => (await call("GET /reports?inbox=me", caller)).body;
		expect([await inboxOf(addressee), await inboxOf(callers[4])]).toMatchObject([[{ id }], []]);

		const password = PASSWORD;
		// Signed out, a made-up token, the student, the report's instructor, another instructor.
		const table = [
			["GET /health", [200, 200, 200, 200, 200]],
			["GET /notices", [200, 200, 200, 200, 200]],
			["POST /auth/session", [200, 200, 200, 200, 200], { email: student.email, password }],
			["GET /auth/session", [401, 401, 200, 200, 200]],
			["GET /reports?inbox=me", [401, 401, 403, 200, 200]],
			["GET /reports/{id}", [401, 401, 403, 200, 404]],
			["POST /reports", [401, 401, 201, 201, 201], share],
			["POST /sync", [401, 401, 200, 200, 200], { since: 0, changes: [] }],
			["POST /auth/password", [401, 401, 204, 204, 204], { password, newPassword: password }],
			["DELETE /auth/session", [401, 401, 204, 204, 204]],
			["DELETE /auth/account", [401, 401, 204, 204, 204], { password }],
		];
		for (const [route, expected, body] of table) {
			const statuses = [];
			for (const caller of callers) {
				const session = caller?.id ? await startSession(db, caller.id, clock.now) : caller;
				statuses.push((await call(route.replace("{id}", id), session, body)).status);
			}
			expect([route, statuses]).toEqual([route, expected]);
		}
		// The documents' routes have a table of their own.
		const published = (await operations(backend)).filter(({ path }) => !/^\/documents/.test(path));
		expect(published.map(({ route }) => route).sort()).toEqual(
			table.map(([route]) => route.split("?")[0]).sort(),
		);
	});

	test("answers bad input with a 400 that names the field, and stores none of it", async () => {
		const { call, addUser } = await backendOn(await emptyDatabase());
		const user = await addUser("instructor");
		const share = shareOf(user.instructorCode);
		const syncing = (change) => ({ since: 0, changes: [changeOf("good"), change] });
		const nested = `${"[".repeat(100_000)}${"]".repeat(100_000)}`;
		const cases = [
			["POST /auth/session", "{", "body"],
			["POST /auth/session", "", "body"],
			["POST /auth/session", [], "body"],
			["POST /auth/session", { email: "a\u0000@example.com", password: "x" }, "email"],
			["POST /auth/session", { email: user.email, password: 1 }, "password"],
			["POST /auth/session", { email: user.email, password: "x".repeat(201) }, "password"],
			["POST /reports", { ...share, instructorCode: " " }, "instructorCode"],
			["POST /reports", { ...share, rangeFrom: "2026-02-30" }, "rangeFrom"],
			["POST /reports", { ...share, rangeTo: "2026-03-09" }, "rangeTo"],
			["POST /reports", { ...share, payload: null }, "payload"],
			["POST /reports", shareOf(user.instructorCode, -1), "payload.reviews"],
			["GET /reports", undefined, "inbox"],
			[`GET /reports?inbox=${user.instructorCode}`, undefined, "inbox"],
			["GET /reports?inbox=me&before=x", undefined, "before"],
			["POST /sync", { since: 1e300, changes: [] }, "since"],
			["POST /sync", { since: 0, changes: Array(501).fill(changeOf("a")) }, "changes"],
			["POST /sync", { since: 0, changes: Array(1e6).fill(0) }, "changes"],
			["POST /sync", syncing(changeOf("a\u0000")), "changes.1.id"],
			["POST /sync", syncing(changeOf("\ud800")), "changes.1.id"],
			["POST /sync", syncing(changeOf("a", 1.5)), "changes.1.updatedAt"],
			["POST /sync", syncing({ ...changeOf("a"), deleted: true }), "changes.1.data"],
			[
				"POST /sync",
				syncing(changeOf("a", 1, { a: "x".repeat(MAX_RECORD_LENGTH) })),
				"changes.1.data",
			],
			[
				"POST /sync",
				JSON.stringify(syncing(changeOf("a", 1, { a: "@" }))).replace('"@"', nested),
				"changes.1.data",
			],
		];
		for (const [route, sent, field] of cases) {
			const { status, body } = await call(route, user, sent);
			expect([route, status, errorSchema.parse(body).field]).toEqual([route, 400, field]);
		}
		const asText = await call("POST /sync", user, syncing(changeOf("a")), {
			"Content-Type": "text/plain",
		});
		expect(asText).toMatchObject({ status: 400, body: { code: "invalid_input" } });
		const huge = await call("POST /sync", user, " ".repeat(MAX_BODY_BYTES + 1));
		expect(huge).toMatchObject({ status: 413, body: { code: "too_large" } });
		expect((await call("POST /sync", user, { since: 0, changes: [] })).body.changes).toEqual([]);
	});

	test("stores the longest keys", async () => {
		const { call, addUser } = await backendOn(await emptyDatabase());
		const user = await addUser("student");
		const key = (length) =>
			String.fromCharCode(...Array.from({ length }, (_, n) => 0x4e00 + n * 37));
		const changes = [changeOf(key(500), Number.MAX_SAFE_INTEGER, {}, key(64))];
		await call("POST /sync", user, { since: 0, changes });
		expect((await call("POST /sync", user, { since: 0, changes: [] })).body.changes).toEqual(
			changes,
		);
	});

	test("fails its health check without its database, and tells only the log why", async () => {
		const { call, stop, logged } = await backendOn(await emptyDatabase());
		await stop();
		const { status, body } = await call("GET /health");
		expect([status, body.code]).toEqual([500, "server_fault"]);
		expect(logged.join()).toContain("destroyed");
		expect(body.message).not.toContain("destroyed");
	});
});

test("every published request body has an example that passes validation", async () => {
	const backend = await startBackend();
	const user = await backend.addUser("student");
	const published = await operations(backend);
	const withBodies = published.filter(({ requestBody }) => requestBody);
	expect(withBodies.length).toBeGreaterThanOrEqual(5);
	for (const { route, example, responses } of withBodies) {
		const { status } = await backend.call(route, user, example);
		expect(status).not.toBe(400);
		expect(responses).toHaveProperty(String(status));
	}
	expect(published.filter(({ path }) => !API_PATH.test(path))).toEqual([]);
});

test("the app's routes get its page, and the API's addresses never do", async () => {
	const WEB_DIR = scratchFolder();
	mkdirSync(join(WEB_DIR, "_expo"));
	writeFileSync(join(WEB_DIR, "index.html"), "the app");
	writeFileSync(join(WEB_DIR, "_expo/entry-1.js"), "its code");
	const { call } = await startBackend({ env: { WEB_DIR } });
	for (const path of ["/", "/inbox", "/report", "/document/afh-6", "/reg/14%20CFR%2091.155"]) {
		const { body, headers } = await call(`GET ${path}`);
		expect([path, body, headers.get("Cache-Control")]).toEqual([path, "the app", "no-cache"]);
	}
	expect((await call("GET /_expo/entry-1.js")).body).toBe("its code");
	for (const route of ["GET /_expo/entry-0.js", "GET /sync", "GET /auth/x", "POST /inbox"]) {
		expect(await call(route)).toMatchObject({ status: 404, body: { code: "not_found" } });
	}
});

test("only the listed origins may call from a browser", async () => {
	const ALLOWED_ORIGINS = "https://app.example, http://localhost:*";
	const { call } = await startBackend({ env: { ALLOWED_ORIGINS } });
	const allows = async (Origin) => {
		const { headers } = await call("POST /sync", undefined, {}, { Origin });
		return headers.get("Access-Control-Allow-Origin") === Origin;
	};
	expect([await allows("https://app.example"), await allows("http://localhost:8081")]).toEqual([
		true,
		true,
	]);
	expect(await allows("http://localhost.example:8081")).toBe(false);
});

test("a bad setting is named", () => {
	expect(() => readSettings({ PORT: "eighty" })).toThrow(/^PORT: /);
	expect(() => readSettings({ DATABASE_URL: "mysql://x" })).toThrow(/^DATABASE_URL: /);
	expect(readSettings({ PORT: "" })).toMatchObject({ PORT: 8787, HOST: "127.0.0.1" });
});
