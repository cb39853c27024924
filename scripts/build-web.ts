import { join } from "node:path";
import { generateSW } from "workbox-build";
import { buildContent } from "./buildContent";
import { copyVendorFiles, runExpo } from "./shared/expo";
import { ROOT } from "./shared/paths";
import { runCommand } from "./shared/runCommand";

const DIST = join(ROOT, "dist");

runCommand(async () => {
	await buildContent({ release: process.argv.includes("--release") });
	copyVendorFiles();
	runExpo(["export", "--platform", "web", "--output-dir", DIST]);
	const { count, size } = await generateSW({
		globDirectory: DIST,
		swDest: join(DIST, "sw.js"),
		globPatterns: ["**/*"],
		// Expo puts fonts and wasm under assets/node_modules, which workbox would leave out.
		globIgnores: [],
		maximumFileSizeToCacheInBytes: 100e6,
		navigateFallback: "/index.html",
		navigateFallbackDenylist: [/\.json$/],
		clientsClaim: true,
		skipWaiting: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
	console.log(`dist/ works offline: ${count} files, ${(size / 1e6).toFixed(1)} MB.`);
});
