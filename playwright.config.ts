import { defineConfig } from "@playwright/test";
import { serverEnvironment } from "./e2e/accounts";
import { chromiumOptions } from "./scripts/shared/chromium";

const port = process.env.E2E_PORT ?? "8790";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	forbidOnly: Boolean(process.env.CI),
	workers: 2,
	timeout: 90_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	// Tests that go offline ask for the service worker; the rest need not wait for it to fill its cache.
	use: { baseURL, launchOptions: chromiumOptions(), serviceWorkers: "block", hasTouch: true },
	projects: [
		{ name: "tablet", use: { viewport: { width: 1194, height: 834 } } },
		{ name: "phone", grep: /@phone/, use: { viewport: { width: 390, height: 844 } } },
	],
	webServer: {
		command: `rm -rf ${serverEnvironment.DATA_DIR} && npm run server`,
		url: `${baseURL}/health`,
		env: { ...serverEnvironment, HOST: "127.0.0.1", PORT: port },
	},
});
