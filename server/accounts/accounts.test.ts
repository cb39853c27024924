import { sessionSchema } from "@/domain/api/auth";
import { changeOf, shareOf } from "@/testing/backend";
import { backendOn, describeOnEachDatabase } from "@/testing/serverDatabases";
import { setPassword } from "./accounts";
import { limitGuesses } from "./guesses";
import { hashPassword } from "./passwords";

const MINUTE = 60_000;

const signIn = ({ call }, { email, password }, headers) =>
	call("POST /auth/session", undefined, { email, password }, headers);

const statusOf = async ({ call }, account) => (await call("GET /auth/session", account)).status;

/** Counts wrong passwords without the wait for each one's hash. */
async function guessWrong({ db, clock }, email, address, times) {
	for (let guess = 0; guess < times; guess++) {
		await limitGuesses({ db, now: clock.now, address }, "password", email, async () => undefined);
	}
}

describeOnEachDatabase("accounts", (emptyDatabase) => {
	let env = {};
	let backend = {};
	let student = {};
	beforeEach(async () => {
		env = { ...(await emptyDatabase()), PROXY_HOPS: "1" };
		backend = await backendOn(env);
		student = await backend.addUser("student");
	});

	test("signs in with the email in any case, and keeps no secret in the database or log", async () => {
		const { id, email, password, instructorCode } = await backend.addUser("instructor");
		const { body } = await signIn(backend, { email: ` ${email.toUpperCase()} `, password });
		expect(sessionSchema.strict().parse(body)).toMatchObject({ id, email, instructorCode });
		expect(instructorCode).toMatch(/^\w{3}-\w{3}$/);
		const again = await backend.call(`GET /auth/session?token=${body.token}`, body);
		expect(again.body).toEqual({ id, email, role: "instructor", instructorCode });

		const rows = (table) => backend.db.selectFrom(table).selectAll().execute();
		const kept = JSON.stringify([await rows("accounts"), await rows("sessions"), backend.logged]);
		expect(kept).toContain("POST /auth/session 200");
		expect(kept).not.toContain(body.token);
		expect(kept).not.toContain(password);
	});

	test("refuses a wrong password and an unknown email alike", async () => {
		const wrong = await signIn(backend, { ...student, password: "not it" });
		const unknown = await signIn(backend, { ...student, email: "nobody@example.com" });
		expect(wrong).toMatchObject({ status: 401, body: { code: "wrong_credentials" } });
		expect(unknown.body).toEqual(wrong.body);
	});

	test("a token dies at sign-out, and at 90 days", async () => {
		const { body: other } = await signIn(backend, student);
		await backend.call("DELETE /auth/session", student);
		expect(await statusOf(backend, student)).toBe(401);
		backend.clock.now += 90 * 24 * 60 * MINUTE - 1;
		expect(await statusOf(backend, other)).toBe(200);
		backend.clock.now += 1;
		expect(await statusOf(backend, other)).toBe(401);
	});

	test("a new password needs the old one, and ends the other sessions", async () => {
		const { body: other } = await signIn(backend, student);
		const change = (password, newPassword) =>
			backend.call("POST /auth/password", student, { password, newPassword });
		expect((await change("not it", "a new passphrase")).body.code).toBe("wrong_password");
		expect((await change(student.password, "short")).body.field).toBe("newPassword");
		expect((await change(student.password, "caf\u00e9 au lait")).status).toBe(204);
		expect([await statusOf(backend, student), await statusOf(backend, other)]).toEqual([200, 401]);
		expect((await signIn(backend, student)).status).toBe(401);
		expect((await signIn(backend, { ...student, password: "cafe\u0301 au lait" })).status).toBe(
			200,
		);
	});

	test("deleting an account erases all that is its own and nothing else", async () => {
		const [instructor, other] = [
			await backend.addUser("instructor"),
			await backend.addUser("student"),
		];
		for (const account of [student, other]) {
			await backend.call("POST /reports", account, shareOf(instructor.instructorCode));
			await backend.call("POST /sync", account, { since: 0, changes: [changeOf("a")] });
		}
		const erase = (password) => backend.call("DELETE /auth/account", student, { password });
		expect((await erase("not it")).status).toBe(403);
		expect((await erase(student.password)).status).toBe(204);

		const tables = await backend.db.introspection.getTables();
		const left = JSON.stringify(
			await Promise.all(
				tables.map(({ name }) => backend.db.selectFrom(name).selectAll().execute()),
			),
		);
		expect(left).not.toContain(student.id);
		expect(left).not.toContain(student.email);
		expect((await backend.call("GET /reports?inbox=me", instructor)).body).toHaveLength(1);
		const pulled = await backend.call("POST /sync", other, { since: 0, changes: [] });
		expect(pulled.body.changes).toHaveLength(1);
	});

	test("ten wrong passwords, even at once, stop that person on every instance for 15 minutes", async () => {
		const burst = await Promise.all(
			Array.from({ length: 13 }, () => signIn(backend, { ...student, password: "not it" })),
		);
		expect(burst.filter(({ status }) => status === 401)).toHaveLength(10);
		expect(burst.filter(({ status }) => status === 429)).toHaveLength(3);

		const second = await backendOn(env);
		second.clock.now = backend.clock.now + 15 * MINUTE - 1000;
		const refused = await signIn(second, student);
		expect(refused.body.code).toBe("too_many_attempts");
		expect(refused.headers.get("Retry-After")).toBe("1");
		second.clock.now += 1000;
		expect((await signIn(second, { ...student, password: "not it" })).status).toBe(401);
		expect((await signIn(second, student)).status).toBe(200);
	});

	test("a classroom's typing errors lock out nobody else, and a reset lifts a lock-out", async () => {
		const room = { "X-Forwarded-For": "claimed, 192.0.2.1" };
		for (let seat = 0; seat < 40; seat++) {
			await guessWrong(backend, `seat${seat}@example.com`, "192.0.2.1", 5);
		}
		expect((await signIn(backend, student, room)).status).toBe(200);

		await guessWrong(backend, student.email, "192.0.2.1", 10);
		expect((await signIn(backend, student, room)).status).toBe(429);
		expect((await signIn(backend, student, { "X-Forwarded-For": "192.0.2.2" })).status).toBe(200);
		await setPassword(backend.db, student, await hashPassword(student.password));
		expect((await signIn(backend, student, room)).status).toBe(200);
	});

	test("guesses spread over many addresses, or over many emails, are stopped too", async () => {
		for (let place = 0; place < 10; place++) {
			await guessWrong(backend, student.email, `192.0.2.${place}`, 10);
		}
		expect((await signIn(backend, student)).status).toBe(429);

		const other = await backend.addUser("student");
		await backend.db.updateTable("failures").set("count", 1000).where("email", "=", "").execute();
		expect((await signIn(backend, other, { "X-Forwarded-For": "192.0.2.1" })).status).toBe(429);
		expect((await signIn(backend, other)).status).toBe(200);
	});
});
