import { execFile } from "node:child_process";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { makeClient } from "@/scripts/fetch/client";
import { ROOT } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";
import { startPublisher } from "@/testing/publisher";
import { scratchFolder } from "@/testing/scratchFolder";
import {
	afterThisTest,
	backendOn,
	describeOnEachDatabase,
	emptySqlite,
} from "@/testing/serverDatabases";
import { startDevelopmentServer } from "./developmentServer";
import { fetchRules } from "./federalRegister";
import { readRoster } from "./roster";

function admin(env, args, input = "") {
	return new Promise((resolve) => {
		const command = ["--import", "tsx", "scripts/admin.ts", ...args, "--json"];
		const options = { cwd: ROOT, env: { ...process.env, ...env } };
		execFile(process.execPath, command, options, (error, stdout, stderr) => {
			const lines = stdout.split("\n").filter(Boolean);
			resolve({ failed: Boolean(error), stderr, lines: lines.map((line) => JSON.parse(line)) });
		}).stdin.end(input);
	});
}

function rosterOf(text) {
	const file = join(scratchFolder(), "roster.csv");
	writeFileSync(file, text);
	return file;
}

const rule = (number, date) => ({
	document_number: number,
	title: `Rule ${number}`,
	publication_date: date,
	html_url: `https://register.example/d/${number}`,
});

/** `rulesOf(part)` gives that part's rules, or a status or text to answer with. */
async function startRegister(rulesOf) {
	const register = await startPublisher((path) => {
		const { pathname, searchParams } = new URL(path, "http://register.example");
		if (pathname !== "/api/v1/documents.json") return undefined;
		const results = rulesOf(Number(searchParams.get("conditions[cfr][part]"))) ?? [];
		if (!Array.isArray(results)) return results;
		return JSON.stringify(results.length > 0 ? { count: results.length, results } : { count: 0 });
	});
	afterThisTest(register.stop);
	return register;
}

describeOnEachDatabase("npm run admin", (emptyDatabase) => {
	test("adds an account, resets its password and removes it", async () => {
		const env = await emptyDatabase();
		const email = "cfi@example.com";
		const add = (password) =>
			admin(env, ["add-user", "CFI@Example.com", "--role", "instructor"], password);
		const { lines } = await add("first passphrase\r\n");
		expect(lines).toEqual([{ email, role: "instructor", instructorCode: expect.any(String) }]);
		expect(await add("second passphrase")).toMatchObject({
			failed: true,
			stderr: `${email} already has an account.\n`,
		});

		const { call } = await backendOn(env);
		const signIn = (password) => call("POST /auth/session", undefined, { email, password });
		const session = (await signIn("first passphrase")).body;
		expect(session).toMatchObject(lines[0]);
		expect((await admin(env, ["reset-password", email])).stderr).toMatch(/^password: Use at least/);
		await admin(env, ["reset-password", email], "second passphrase");
		expect((await call("GET /auth/session", session)).status).toBe(401);
		expect((await signIn("second passphrase")).body).toMatchObject(lines[0]);
		await admin(env, ["remove-user", email]);
		expect((await signIn("second passphrase")).status).toBe(401);
	});

	test("imports a whole roster or none of it, and leaves existing accounts alone", async () => {
		const env = await emptyDatabase();
		const { call, addUser } = await backendOn(env);
		const old = await addUser("student");
		const roster = (role) =>
			rosterOf(`email,role\nnew@example.com,student\n${old.email},${role}\n`);
		const refused = await admin(env, ["import-roster", roster("instructor")]);
		expect(refused.stderr).toContain(`roster.csv:3: error: ${old.email} already has an account`);

		const { lines } = await admin(env, ["import-roster", roster("student")]);
		expect(lines).toMatchObject([{ email: "new@example.com" }]);
		for (const account of [old, lines[0]]) {
			expect((await call("POST /auth/session", undefined, account)).status).toBe(200);
		}
	});

	test("refreshes the FAA's notices beside the school's, and keeps them when a refresh fails", async () => {
		const env = await emptyDatabase();
		const { call, db } = await backendOn(env);
		const stale = { id: "old", title: "Old", date: "2020-01-01", url: "https://register.example" };
		await db
			.insertInto("notices")
			.values({ ...stale, source: "federal-register" })
			.execute();
		const [both, newer] = [rule("2026-1", "2026-01-05"), rule("2026-2", "2026-03-01")];
		let parts = { 61: [both], 91: [newer, both] };
		const { origin } = await startRegister((part) => parts[part]);
		const wording = [
			"--title",
			"Fuel rule",
			"--url",
			"https://school.example/fuel",
			"--date",
			"2026-02-01",
		];
		const [own] = (await admin(env, ["add-notice", ...wording])).lines;

		await admin(env, ["refresh-notices", "--from", origin]);
		parts = { 1: [both], 43: 403 };
		expect((await admin(env, ["refresh-notices", "--from", origin])).failed).toBe(true);
		expect((await call("GET /notices")).body).toEqual([
			{ id: "2026-2", title: "Rule 2026-2", date: "2026-03-01", url: newer.html_url },
			{ id: own.id, title: "Fuel rule", date: "2026-02-01", url: "https://school.example/fuel" },
			expect.objectContaining({ id: "2026-1" }),
		]);
		await admin(env, ["remove-notice", own.id]);
		expect((await call("GET /notices")).body).toHaveLength(2);
	});
});

test.each([
	["<html>Request access</html>", /cannot be read/],
	[[{ ...rule("1", "2026-01-01"), html_url: "javascript:alert(1)" }], /html_url/],
	[[], /listed no rules/],
])("the Federal Register's reply %j is refused", async (reply, message) => {
	const { origin } = await startRegister(() => reply);
	const get = makeClient(() => {}, { requestsPerSecond: 1000, firstRetryMs: 1 });
	await expect(fetchRules(get, origin)).rejects.toThrow(message);
});

test("a roster is read as a spreadsheet saves it, and each bad row is named", () => {
	const problems = new Problems();
	const rows = [
		"\ufeffSpring intake",
		"Name;E-mail;Role",
		"A; A@Example.com ;Student",
		"B;b;student",
		"C;c@example.com;pilot",
		"D;a@example.com;student",
	];
	expect(readRoster(rosterOf(rows.join("\r\n")), problems)).toMatchObject([
		{ email: "a@example.com", role: "student" },
	]);
	expect(problems.errors.map((error) => error.split("roster.csv:")[1]).sort()).toEqual([
		'4: error: "b" is not an email address',
		'5: error: role is "pilot"; use one of: student, instructor',
		'6: error: email "a@example.com" appears twice',
	]);
});

test("a backup made while the server runs is a database that it opens", async () => {
	const [live, restored] = [await emptySqlite(), await emptySqlite()];
	const student = await (await backendOn(live)).addUser("student");
	const backUp = () => admin(live, ["backup", join(restored.DATA_DIR, "server.db")]);
	expect((await backUp()).failed).toBe(false);
	expect((await backUp()).stderr).toContain("already exists");
	const { call } = await backendOn(restored);
	expect((await call("GET /auth/session", student)).body.email).toBe(student.email);
});

test("npm start's backend prints two accounts once, and lets Expo's page call it", async () => {
	const env = { ...(await emptySqlite()), PORT: "0" };
	const start = async () => {
		const lines = [];
		const server = await startDevelopmentServer({
			lan: false,
			env,
			log: (line) => lines.push(line),
		});
		afterThisTest(server.stop);
		return { ...server, accounts: [...lines.join("\n").matchAll(/(\S+) {2}password (\S+)/g)] };
	};
	const first = await start();
	await first.stop();
	const { url, accounts } = await start();
	expect(accounts).toEqual([]);

	const roles = [];
	for (const [, email, password] of first.accounts) {
		const response = await fetch(`${url}/auth/session`, {
			method: "POST",
			headers: { "Content-Type": "application/json", Origin: "http://localhost:8081" },
			body: JSON.stringify({ email, password }),
		});
		expect(response.headers.get("Access-Control-Allow-Origin")).toBe("http://localhost:8081");
		roles.push((await response.json()).role);
	}
	expect(roles).toEqual(["student", "instructor"]);
});
