import { spawn } from "node:child_process";
import { startDevelopmentServer } from "./admin/developmentServer";
import { buildContent } from "./buildContent";
import { fetchIfAbsent } from "./fetch/fetchIfAbsent";
import { EXPO_CLI, expoEnvironment } from "./shared/expo";
import { ROOT } from "./shared/paths";
import { runCommand } from "./shared/runCommand";
import { writeVendorFiles } from "./shared/writeVendorFiles";

runCommand(async () => {
	await fetchIfAbsent();
	await buildContent();
	writeVendorFiles();
	const args = process.argv.slice(2);
	const backend = await startDevelopmentServer({
		lan: args.includes("--lan"),
		env: process.env,
		log: console.log,
	});
	const app = spawn(process.execPath, [EXPO_CLI, "start", "--go", ...args], {
		cwd: ROOT,
		env: { EXPO_PUBLIC_SERVER_URL: backend.url, ...expoEnvironment },
		stdio: "inherit",
	});
	for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => app.kill(signal));
	app.on("exit", (code) => backend.stop().finally(() => process.exit(code ?? 0)));
});
