import { createInterface } from "node:readline";
import { newPasswordSchema } from "@/domain/api/auth";
import { checked } from "./support";

/** Asks twice at a terminal, showing nothing; otherwise takes the first line of standard input. */
export async function askPassword(): Promise<string> {
	const terminal = Boolean(process.stdin.isTTY);
	const input = createInterface({ input: process.stdin, terminal, historySize: 0 });
	const lines = input[Symbol.asyncIterator]();
	const ask = async (prompt: string): Promise<string> => {
		if (terminal) process.stderr.write(prompt);
		const { value = "" } = await lines.next();
		if (terminal) process.stderr.write("\n");
		return value;
	};
	try {
		const password = checked("password", newPasswordSchema, await ask("Password: "));
		if (terminal && password !== (await ask("Again: "))) throw new Error("The passwords differ.");
		return password;
	} finally {
		input.close();
	}
}
