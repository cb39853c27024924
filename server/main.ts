import { isIPv6 } from "node:net";
import { startServer } from "./serve";
import { readSettings } from "./settings";

function log(line: string): void {
	console.log(`${new Date().toISOString()} ${line}`);
}

async function main(): Promise<void> {
	const settings = readSettings();
	const { port, stop } = await startServer(settings, log);
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.on(signal, () => stop().then(() => log("Stopped")));
	}
	const host = isIPv6(settings.HOST) ? `[${settings.HOST}]` : settings.HOST;
	console.log(`Listening on http://${host}:${port}`);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
