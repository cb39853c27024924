import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { ROOT } from "./paths";

/** `npm run server` as a process of its own, on a free loopback port. */
export async function spawnServer(env: Record<string, string>) {
	const child = spawn(process.execPath, ["--import", "tsx", "server/main.ts"], {
		cwd: ROOT,
		env: { ...process.env, DATABASE_URL: "", HOST: "127.0.0.1", PORT: "0", ...env },
		stdio: ["ignore", "pipe", "inherit"],
	});
	const exited = once(child, "exit");
	const [greeting] = await Promise.race([once(createInterface(child.stdout), "line"), exited]);
	const origin = /http:\S+/.exec(greeting)?.[0];
	if (!origin) throw new Error("The server did not start.");

	return {
		origin,
		/** Gives the reply's body, and throws unless the call succeeded. */
		async call<Reply>(path: string, token: string, body?: unknown): Promise<Reply> {
			const response = await fetch(origin + path, {
				method: body ? "POST" : "GET",
				headers: { "Content-Type": "application/json", Authorization: `Bearer ${token}` },
				body: JSON.stringify(body),
			});
			if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
			return response.json();
		},
		/** Gives the exit code. */
		async stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
			child.kill(signal);
			return (await exited)[0];
		},
	};
}

export type SpawnedServer = Awaited<ReturnType<typeof spawnServer>>;
