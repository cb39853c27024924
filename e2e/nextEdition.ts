import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import Sqlite from "better-sqlite3";
import { makeOffline } from "../scripts/shared/makeOffline";

const HASHED = /[0-9a-f]{32}(?=\.(js|db)$)/;

/**
 * Turns a copy of the web build into a later one, far quicker than a second export: the school's
 * words change, and every script and school.db takes a new name.
 */
export async function publishNextEdition(site, { from, to }) {
	const files = readdirSync(site, { recursive: true }).map((name) => join(site, name));
	const scripts = files.filter((file) => file.includes("_expo") && file.endsWith(".js"));
	const school = files.find((file) => basename(file).startsWith("school."));
	const database = new Sqlite(school);
	database.prepare("UPDATE documents SET json = replace(json, ?, ?)").run(from, to);
	database.close();

	const renamed = [...scripts, school];
	const hashes = new RegExp(renamed.map((file) => HASHED.exec(file)[0]).join("|"), "g");
	const rehash = (text) => text.replace(hashes, (hash) => [...hash].reverse().join(""));
	for (const file of [...scripts, join(site, "index.html")])
		writeFileSync(file, rehash(readFileSync(file, "utf8")).replaceAll(from, to));
	for (const file of renamed) renameSync(file, rehash(file));
	rmSync(join(site, "sw.js"));
	await makeOffline(site);
}
