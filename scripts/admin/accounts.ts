import { type Command, Option } from "commander";
import { type Account, emailSchema } from "@/domain/api/auth";
import { type Role, roles } from "@/domain/school";
import {
	addAccount,
	findAccount,
	listAccounts,
	removeAccount,
	setPassword,
} from "@/server/accounts/accounts";
import { hashPassword } from "@/server/accounts/passwords";
import type { Database } from "@/server/database/tables";
import { askPassword } from "./askPassword";
import { checked, printAccount, withDatabase } from "./support";

function toEmail(typed: string): string {
	return checked(`"${typed}"`, emailSchema, typed);
}

async function existing(db: Database, email: string): Promise<Account> {
	const account = await findAccount(db, email);
	if (!account) throw new Error(`${email} has no account.`);
	return account;
}

export function addAccountCommands(program: Command): void {
	program
		.command("add-user")
		.description("make an account; the password comes from a prompt or standard input")
		.argument("<email>", "the address to sign in with", toEmail)
		.addOption(new Option("--role <role>").choices(roles).makeOptionMandatory())
		.action((email: string, { role }: { role: Role }) =>
			withDatabase(async (db) => {
				const passwordHash = await hashPassword(await askPassword());
				const account = await addAccount(db, { email, role, passwordHash });
				if (!account) throw new Error(`${email} already has an account.`);
				printAccount(account);
			}),
		);

	program
		.command("reset-password")
		.description("set a new password, and sign the account out everywhere")
		.argument("<email>", "the account", toEmail)
		.action((email: string) =>
			withDatabase(async (db) => {
				const account = await existing(db, email);
				await setPassword(db, account, await hashPassword(await askPassword()));
				printAccount(account);
			}),
		);

	program
		.command("remove-user")
		.description("erase an account, its synced records, and the reports it sent or received")
		.argument("<email>", "the account", toEmail)
		.action((email: string) =>
			withDatabase(async (db) => {
				const account = await existing(db, email);
				await removeAccount(db, account);
				printAccount(account);
			}),
		);

	program
		.command("list-users")
		.description("show every account, with the instructors' codes")
		.action(() =>
			withDatabase(async (db) => {
				for (const account of await listAccounts(db)) printAccount(account);
			}),
		);
}
