import { program } from "commander";
import type { ZodType } from "zod";
import type { Account } from "@/domain/api/auth";
import { openDatabase } from "@/server/database/open";
import type { Database } from "@/server/database/tables";
import { readSettings } from "@/server/settings";

export async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
	const db = await openDatabase(readSettings());
	await work(db).finally(() => db.destroy());
}

export function checked<Value>(name: string, schema: ZodType<Value>, input: unknown): Value {
	const result = schema.safeParse(input);
	if (result.success) return result.data;
	throw new Error(`${name}: ${result.error.issues[0]?.message}`);
}

export function print(value: object, text: string): void {
	console.log(program.opts().json ? JSON.stringify(value) : text);
}

export function printAccount({ email, role, instructorCode }: Account, password?: string): void {
	const words = [email, role, instructorCode && `code ${instructorCode}`];
	print(
		{ email, role, instructorCode, password },
		[...words, password && `password ${password}`].filter(Boolean).join("  "),
	);
}
