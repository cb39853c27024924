import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** Has a web export's page ask for its fonts at once, so that the first screen is laid out only once. */
export function preloadFonts(site: string): void {
	const links = readdirSync(join(site, "assets"), { recursive: true, encoding: "utf8" })
		.filter((file) => file.endsWith(".ttf"))
		.map((file) => `<link rel="preload" as="font" crossorigin href="/assets/${file}">`);
	const page = join(site, "index.html");
	writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${links.join("")}</head>`));
}
