import { join } from "node:path";
import { generateSW } from "workbox-build";
import { API_PATH } from "@/domain/api/paths";

/** Adds the service worker that keeps a whole web export in the browser. */
export function makeOffline(site: string): Promise<{ count: number; size: number }> {
	return generateSW({
		globDirectory: site,
		swDest: join(site, "sw.js"),
		globPatterns: ["**/*"],
		// Expo puts fonts and wasm under assets/node_modules, which workbox would leave out.
		globIgnores: [],
		maximumFileSizeToCacheInBytes: 100e6,
		navigateFallback: "/index.html",
		navigateFallbackDenylist: [/\.json$/, API_PATH],
		// Stored under its own address, a script keeps its compiled code beside it.
		dontCacheBustURLsMatching: /[0-9a-f]{32}/,
		clientsClaim: true,
		// Taking over drops the last build's files, which an open tab still needs: see `watchForUpdate`.
		skipWaiting: false,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
}
