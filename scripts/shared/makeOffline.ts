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
		clientsClaim: true,
		skipWaiting: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
	});
}
