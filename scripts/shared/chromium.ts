import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { LaunchOptions } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** The browser for tests and benchmarks: CHROMIUM_PATH, or the first one on PATH. */
export function chromiumOptions(): LaunchOptions {
	const onPath = (process.env.PATH ?? "")
		.split(delimiter)
		.flatMap((dir: string) => NAMES.map((name) => join(dir, name)));
	const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
	if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH.");
	return { executablePath, args: ["--disable-quic", "--use-fake-device-for-media-stream"] };
}
