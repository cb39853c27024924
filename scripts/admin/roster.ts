import type { Command } from "commander";
import { type Account, emailSchema } from "@/domain/api/auth";
import { type Role, roles } from "@/domain/school";
import { fromCaller } from "@/scripts/shared/paths";
import { type Place, Problems } from "@/scripts/shared/problems";
import { readCsv, readOption, uniqueRows } from "@/scripts/shared/readCsv";
import { addAccount, listAccounts } from "@/server/accounts/accounts";
import { hashPassword, randomPassword } from "@/server/accounts/passwords";
import type { Database } from "@/server/database/tables";
import { printAccount, withDatabase } from "./support";

const LONGEST_ROSTER = 10_000;

export type Member = { email: string; role: Role };

/** Other columns are ignored, so that an export from the school's own records can be used as it is. */
export function readRoster(file: string, problems: Problems): (Member & { place: Place })[] {
	const { header, columns, rows } = readCsv(file, ["email", "role"], problems);
	if (columns.some((column) => /^password$/i.test(column))) {
		problems.error(header, "remove the password column: each account gets a random password");
	}
	if (columns.length > 0 && rows.length === 0) problems.error(header, "the roster has no rows");
	if (rows.length > LONGEST_ROSTER) {
		problems.error({ file }, `the roster has over ${LONGEST_ROSTER} rows`);
		return [];
	}
	return uniqueRows(rows, "email", problems).flatMap((row) => {
		const { data: email } = emailSchema.safeParse(row.cell("email"));
		if (!email) problems.error(row.place, `"${row.cell("email")}" is not an email address`);
		const role = readOption(row, "role", roles, problems);
		return email && role ? [{ email, role, place: row.place }] : [];
	});
}

/** Makes all of these accounts or none, each with a random password. Taken emails are passed over. */
export async function enrol(
	db: Database,
	members: Member[],
): Promise<(Account & { password: string })[]> {
	const prepared = await Promise.all(
		members.map(async (member) => {
			const password = randomPassword();
			return { ...member, password, passwordHash: await hashPassword(password) };
		}),
	);
	return db.transaction().execute(async (trx) => {
		const made = [];
		for (const member of prepared) {
			const account = await addAccount(trx, member);
			if (account) made.push({ ...account, password: member.password });
		}
		return made;
	});
}

async function importRoster(db: Database, file: string): Promise<void> {
	const problems = new Problems();
	const members = readRoster(file, problems);
	const known = new Map((await listAccounts(db)).map(({ email, role }) => [email, role]));
	for (const { email, role, place } of members) {
		const held = known.get(email) ?? role;
		if (held !== role) problems.error(place, `${email} already has an account as ${held}`);
	}
	if (problems.errors.length > 0) {
		throw new Error([...problems.errors, "No account was made."].join("\n"));
	}
	const newcomers = members.filter(({ email }) => !known.has(email));
	const made = await enrol(db, newcomers);
	for (const account of made) printAccount(account, account.password);
	console.error(`${made.length} made; ${members.length - made.length} already had an account.`);
}

export function addRosterCommand(program: Command): void {
	program
		.command("import-roster")
		.description("make the accounts of a CSV file, and print their random passwords once")
		.argument("<file>", "with the columns email and role")
		.action((file: string) => withDatabase((db) => importRoster(db, fromCaller(file))));
}
