import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { buildSync } from "esbuild";
import { highlightRecord } from "@/domain/procedures/highlights";
import { studyLog } from "@/domain/study/log";
import { ROOT } from "@/scripts/shared/paths";
import { openUserDatabase } from "@/testing/databases";
import { scratchFolder } from "@/testing/scratchFolder";
import { listRecords } from "./records";

const KILLS = 100;

/** Resolves to the ids that the writer had acknowledged when it died. */
async function killMidway(writer, file, round) {
	const child = spawn(process.execPath, [writer, file, `round${round}`], {
		env: { NODE_PATH: join(ROOT, "node_modules") },
		stdio: ["ignore", "pipe", "inherit"],
	});
	let printed = "";
	child.stdout.on("data", (chunk) => {
		printed += chunk;
	});
	child.stdout.once("data", () => setTimeout(() => child.kill("SIGKILL"), round % 13));
	expect(await once(child, "close")).toEqual([null, "SIGKILL"]);
	return printed.split("\n").slice(0, -1);
}

test(`after ${KILLS} kills every acknowledged record is there, and no transaction in part`, async () => {
	const folder = scratchFolder();
	const [writer, file] = [join(folder, "writer.js"), join(folder, "user.db")];
	// One file starts several times faster than the sources do through tsx.
	buildSync({
		entryPoints: [join(ROOT, "testing/endlessWriter.ts")],
		outfile: writer,
		bundle: true,
		platform: "node",
		external: ["better-sqlite3"],
	});

	const acknowledged = [];
	let cutShort = 0;
	for (let round = 0; round < KILLS; round++) {
		acknowledged.push(...(await killMidway(writer, file, round)));
		if (existsSync(`${file}-journal`)) cutShort++;
	}
	expect(cutShort).toBeGreaterThan(0);

	const database = await openUserDatabase(file);
	const idsOf = async (kind) =>
		(await database.read((sql) => listRecords(sql, kind))).map(({ id }) => id).sort();
	const reviews = await idsOf(studyLog);
	const stored = new Set(reviews);
	expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
	expect(await idsOf(highlightRecord)).toEqual(reviews);
	const totals = await database.read((sql) =>
		sql.getAllAsync("SELECT reviews FROM study_totals", []),
	);
	expect(totals).toEqual([{ reviews: reviews.length }]);
}, 240_000);
