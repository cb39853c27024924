import { createHash } from "node:crypto";
import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";

const FOLDER = "/_expo/static/js/web/";
const SCRIPT_TAG = /<script src="[^"]*\/([^"/]+)" defer><\/script>/g;
/** The ids that a module with lazy imports depends on, and the files that hold them. */
const DEPENDENCIES = /\{"0":[^{}]*"paths":\{[^{}]*\}\}/g;

const isWorker = (path: string) => basename(path).startsWith("worker-");

function pointAt(url: string, json: string): string {
	const { paths, ...ids }: { paths: Record<string, string> } = JSON.parse(json);
	const moved = Object.values<number>(ids).map((id) => [
		id,
		isWorker(paths[id] ?? "") ? paths[id] : url,
	]);
	return JSON.stringify({ ...ids, paths: Object.fromEntries(moved) });
}

/**
 * Leaves a web export with two scripts: the first screen's, and one for everything else. Metro makes a
 * file of each lazy import, and has the page load whatever two of them share before anything is drawn.
 */
export function joinChunks(site: string): void {
	const pageFile = join(site, "index.html");
	const page = readFileSync(pageFile, "utf8");
	const first = Array.from(page.matchAll(SCRIPT_TAG), ([, name = ""]) => name).filter(
		(name) => !name.startsWith("__common-"),
	);
	const later = readdirSync(join(site, FOLDER)).filter(
		(name) => name.endsWith(".js") && !first.includes(name) && !isWorker(name),
	);

	const take = (name: string) => {
		const code = readFileSync(join(site, FOLDER, name), "utf8");
		rmSync(join(site, FOLDER, name));
		return code;
	};
	const write = (name: string, code: string) => {
		const url = `${FOLDER}${name}-${createHash("md5").update(code).digest("hex")}.js`;
		writeFileSync(join(site, url), code);
		return url;
	};

	// What the later script imports is in itself, so only the first one's addresses are ever fetched.
	const laterUrl = write("later", later.map(take).join("\n"));
	const firstCode = first
		.map(take)
		.join("\n")
		.replace(DEPENDENCIES, (json) => pointAt(laterUrl, json));
	const tag = `<script src="${write("first", firstCode)}" defer></script>`;
	writeFileSync(pageFile, page.replace(SCRIPT_TAG, "").replace("</body>", `${tag}</body>`));
}
