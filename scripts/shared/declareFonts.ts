import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

/** Puts a web export's fonts in its page, each under its file's name, so that they load beside the script. */
export function declareFonts(site: string): void {
	const urls = readdirSync(join(site, "assets"), { recursive: true, encoding: "utf8" })
		.filter((file) => file.endsWith(".ttf"))
		.map((file) => `/assets/${file.replaceAll("\\", "/")}`);
	const tags = urls.map(
		(url) =>
			`<link rel="preload" as="font" crossorigin href="${url}">` +
			`<style>@font-face{font-family:${basename(url).split(".")[0]};src:url("${url}")}</style>`,
	);
	const page = join(site, "index.html");
	writeFileSync(page, readFileSync(page, "utf8").replace("</head>", `${tags.join("")}</head>`));
}
