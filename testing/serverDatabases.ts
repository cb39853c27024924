import { scratchPostgres } from "@/scripts/shared/scratchPostgres";
import { openDatabase } from "@/server/database/open";
import { readSettings } from "@/server/settings";
import { startBackend } from "./backend";
import { scratchFolder } from "./scratchFolder";

const cleanUps = [];

/** Runs when the test ends, the last registered first. */
export function afterThisTest(cleanUp) {
	cleanUps.unshift(cleanUp);
}

afterEach(async () => {
	for (const cleanUp of cleanUps.splice(0)) await cleanUp();
});

export async function emptySqlite() {
	return { DATA_DIR: scratchFolder(), DATABASE_URL: "" };
}

async function emptyPostgres() {
	const { url, drop } = await scratchPostgres(process.env.TEST_DATABASE_URL);
	afterThisTest(drop);
	return { DATA_DIR: scratchFolder(), DATABASE_URL: url };
}

/** An instance of the server on the database that these settings name, closed when the test ends. */
export async function backendOn(env) {
	const backend = await startBackend({ db: await openDatabase(readSettings(env)), env });
	afterThisTest(backend.stop);
	return backend;
}

/** `describe` for each database. `body` gets a function that makes an empty one and gives its settings. */
export function describeOnEachDatabase(name, body) {
	describe(`${name}, on SQLite`, () => body(emptySqlite));
	describeOnPostgres(name, body);
}

export function describeOnPostgres(name, body) {
	if (process.env.TEST_DATABASE_URL) describe(`${name}, on PostgreSQL`, () => body(emptyPostgres));
	else {
		process.stderr.write(`Skipped "${name}" on PostgreSQL: TEST_DATABASE_URL is not set.\n`);
		describe(`${name}, on PostgreSQL`, () => test.todo("skipped: needs TEST_DATABASE_URL"));
	}
}
