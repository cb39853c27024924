import { execFileSync } from "node:child_process";
import { cpSync } from "node:fs";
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

/** Files that run outside the Metro bundle, by their name under public/vendor. */
const vendorFiles = {
	"sqlite3.mjs": "@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.mjs",
	"sqlite3.wasm": "@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm",
	// Named .js, since a tablet's web view takes a local file's type from its name.
	"pdf/pdf.js": "pdfjs-dist/legacy/build/pdf.min.mjs",
	"pdf/worker.js": "pdfjs-dist/legacy/build/pdf.worker.min.mjs",
	"pdf/fonts": "pdfjs-dist/standard_fonts",
	"pdf/wasm": "pdfjs-dist/wasm",
};

export function copyVendorFiles(): void {
	for (const [name, from] of Object.entries(vendorFiles)) {
		cpSync(join(ROOT, "node_modules", from), join(ROOT, "public/vendor", name), {
			recursive: true,
		});
	}
}

export function runExpo(args: string[], cwd = ROOT): void {
	execFileSync(process.execPath, [EXPO_CLI, ...args], {
		cwd,
		env: expoEnvironment,
		stdio: "inherit",
	});
}
