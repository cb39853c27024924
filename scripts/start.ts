import { spawn } from "node:child_process";
import { buildContent } from "./buildContent";
import { fetchIfAbsent } from "./fetch/fetchIfAbsent";
import { copyVendorFiles, EXPO_CLI, expoEnvironment } from "./shared/expo";
import { ROOT } from "./shared/paths";
import { runCommand } from "./shared/runCommand";

runCommand(async () => {
	await fetchIfAbsent();
	await buildContent();
	copyVendorFiles();
	const app = spawn(process.execPath, [EXPO_CLI, "start", "--go", ...process.argv.slice(2)], {
		cwd: ROOT,
		env: expoEnvironment,
		stdio: "inherit",
	});
	for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => app.kill(signal));
	app.on("exit", (code) => process.exit(code ?? 0));
});
