import { exampleShare } from "@/domain/api/reports";
import { addAccount } from "@/server/accounts/accounts";
import { hashPassword } from "@/server/accounts/passwords";
import { startSession } from "@/server/accounts/sessions";
import { createApp } from "@/server/app";
import { openSqlite } from "@/server/database/open";
import { readSettings } from "@/server/settings";

export const PASSWORD = "a test passphrase";

let passwordHash = "";
let people = 0;

/**
 * The real server, with no socket, on in-memory SQLite unless `db` is given. `env` holds settings,
 * `clock.now` can be moved, and `fetch` stands in for the global one at any origin.
 */
export async function startBackend({ db: given, env = {} } = {}) {
	const db = given ?? (await openSqlite(":memory:"));
	const clock = { now: Date.now() };
	const logged = [];
	const app = createApp({
		db,
		settings: readSettings(env),
		clock: () => clock.now,
		log: (line) => logged.push(line),
	});

	/** `call("POST /sync", account, body)` gives `{status, body, headers}`. */
	async function call(route, account, body, headers = {}) {
		const [method, path] = route.split(" ");
		const response = await app.request(path, {
			method,
			body: typeof body === "string" ? body : JSON.stringify(body),
			headers: {
				"Content-Type": "application/json",
				...(account && { Authorization: `Bearer ${account.token}` }),
				...headers,
			},
		});
		const isJson = response.headers.get("Content-Type")?.includes("json");
		const content = await (isJson ? response.json() : response.text());
		return { status: response.status, body: content, headers: response.headers };
	}

	/** A new account, signed in: `{id, email, role, instructorCode, password, token}`. */
	async function addUser(role, email = `${role}${++people}@example.com`) {
		passwordHash ||= await hashPassword(PASSWORD);
		const account = await addAccount(db, { email, role, passwordHash });
		return { ...account, password: PASSWORD, ...(await startSession(db, account.id, clock.now)) };
	}

	const fetch = async (url, init) => app.request(url, init);
	return { app, db, clock, logged, call, addUser, fetch, stop: () => db.destroy() };
}

/** A valid body for `POST /reports`. */
export function shareOf(instructorCode, reviews = 12) {
	return { ...exampleShare, instructorCode, payload: { ...exampleShare.payload, reviews } };
}

/** A change for `POST /sync`; null data makes it a deletion. */
export function changeOf(id, updatedAt = 1, data = { id }, kind = "note") {
	return { kind, id, data, updatedAt, deleted: data === null };
}
