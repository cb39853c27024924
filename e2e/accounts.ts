import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";

/** Outside test-results/, which Playwright empties. */
export const serverEnvironment = {
	DATA_DIR: `generated/e2e-server-${process.env.E2E_PORT ?? "default"}`,
	DATABASE_URL: "",
	INIT_CWD: process.cwd(),
};

/** Runs `npm run admin` on the database of the server under test, and gives its one JSON line. */
export async function admin(args: string[], input = "") {
	const command = ["--import", "tsx", "scripts/admin.ts", ...args, "--json"];
	const running = promisify(execFile)(process.execPath, command, {
		env: { ...process.env, ...serverEnvironment },
	});
	running.child.stdin?.end(input);
	return JSON.parse((await running).stdout);
}

/** A new account that no other test shares: `{email, password, role, instructorCode}`. */
export async function makeAccount(role: "student" | "instructor") {
	const [email, password] = [`${role}-${randomUUID().slice(0, 8)}@example.com`, randomUUID()];
	return { ...(await admin(["add-user", email, "--role", role], password)), password };
}
