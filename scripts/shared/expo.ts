import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { ROOT } from "./paths";

export const EXPO_CLI = join(ROOT, "node_modules/expo/bin/cli");

/** The app takes no hosted service, so Expo's command line needs none either. */
export const expoEnvironment = {
	EXPO_NO_TELEMETRY: "1",
	EXPO_OFFLINE: "1",
	EXPO_NO_DEPENDENCY_VALIDATION: "1",
	...process.env,
};

export function runExpo(args: string[], cwd = ROOT): void {
	execFileSync(process.execPath, [EXPO_CLI, ...args], {
		cwd,
		env: expoEnvironment,
		stdio: "inherit",
	});
}
