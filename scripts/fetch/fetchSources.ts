import {
	cpSync,
	existsSync,
	readdirSync,
	readFileSync,
	realpathSync,
	renameSync,
	rmSync,
} from "node:fs";
import { join } from "node:path";
import type { SourceEdition } from "@/domain/school";
import { writeWhole } from "@/scripts/shared/writeWhole";
import { anyAnswers, type Client, makeClient, NotFound, type Pace } from "./client";
import { type Addresses, manifest } from "./manifest";
import { sourceSets } from "./sourceSets";
import type { Download, SourceSet } from "./types";

type Options = {
	dir: string;
	addresses?: Addresses;
	only?: string[];
	skipLarge?: boolean;
	force?: boolean;
	today?: Date;
	pace?: Pace;
	log?: (line: string) => void;
};

type Run = Required<Omit<Options, "only" | "skipLarge" | "pace">> & { get: Client };

const namesIn = (dir: string) => (existsSync(dir) ? readdirSync(dir) : []);
const remove = (path: string) => rmSync(path, { recursive: true, force: true });
const holds = (dir: string, { names }: Download) =>
	names.every((name) => existsSync(join(dir, name)));

function readEditions(dir: string): SourceEdition[] {
	const file = join(dir, "editions.json");
	return existsSync(file) ? JSON.parse(readFileSync(file, "utf8")) : [];
}

function isMirror(dir: string): boolean {
	const real = existsSync(dir) ? realpathSync(dir) : dir;
	return [dir, real].some((path) => /[\\/]shared[\\/]sources([\\/]|$)/.test(path));
}

async function stage(download: Download, staged: string, { get, log }: Run): Promise<void> {
	try {
		const contents = await get(download.url, download.read);
		for (const [index, name] of download.names.entries())
			writeWhole(join(staged, name), contents[index] as Uint8Array);
	} catch (error) {
		if (!(download.optional && error instanceof NotFound)) throw error;
		log("  not in this edition");
	}
}

function swapIn(staged: string, live: string, owns: RegExp): void {
	for (const name of namesIn(live).filter((other) => !owns.test(other)))
		cpSync(join(live, name), join(staged, name), { recursive: true });
	if (existsSync(live)) renameSync(live, `${staged}.replaced`);
	renameSync(staged, live);
}

async function fetchSet(set: SourceSet, run: Run): Promise<void> {
	const { dir, force, log } = run;
	const { edition, note, downloads } = await set.plan(run);
	const live = join(dir, set.folder);
	const others = readEditions(dir).filter(({ id }) => id !== set.id);
	const current = readEditions(dir).some((one) => one.id === set.id && one.edition === edition);
	if (current && !force && downloads.every((one) => one.optional || holds(live, one)))
		return log(`${set.title}: edition ${edition} is already here.`);

	// Staged by edition, so that a resumed download never mixes two.
	const work = join(dir, ".partial", set.id);
	const staged = join(work, edition);
	for (const name of namesIn(work)) if (force || name !== edition) remove(join(work, name));
	for (const [index, download] of downloads.entries()) {
		if (holds(staged, download)) continue;
		log(`${set.title} ${index + 1}/${downloads.length}: ${download.names.join(", ")}`);
		await stage(download, staged, run);
	}
	try {
		await set.check?.(staged);
		swapIn(staged, live, set.owns);
	} finally {
		remove(work);
	}
	const editions = [...others, { id: set.id, edition, note }];
	writeWhole(join(dir, "editions.json"), `${JSON.stringify(editions, null, "\t")}\n`);
	log(`${set.title}: edition ${edition} is ready.`);
}

/** Downloads each source that has a new edition. One that fails keeps its last good copy and stops no other. */
export async function fetchSources({
	only = [],
	skipLarge,
	pace,
	...options
}: Options): Promise<void> {
	const { dir, addresses = manifest, force = false, today = new Date() } = options;
	const log = options.log ?? console.error;
	const ids = sourceSets.map(({ id }) => id);
	const unknown = only.find((id) => !ids.includes(id));
	if (unknown) throw new Error(`"${unknown}" is not a source. Choose from: ${ids.join(", ")}.`);
	if (isMirror(dir))
		throw new Error(
			`${dir} is a shared mirror, which is only read. Unset SOURCES_DIR or change it.`,
		);
	if (!(await anyAnswers([`${addresses.ecfr}titles.json`, `${addresses.aim}index.html`])))
		throw new Error("The publishers cannot be reached. Run npm run content:fetch when online.");

	const run = { dir, addresses, force, today, log, get: makeClient(log, pace) };
	const failed: string[] = [];
	for (const set of sourceSets.filter(({ id }) => only.length === 0 || only.includes(id))) {
		if (set.large && skipLarge) continue;
		await fetchSet(set, run).catch((error: Error) => {
			log(`${set.title} was not downloaded: ${error.message}`);
			failed.push(set.title);
		});
	}
	if (failed.length > 0)
		throw new Error(
			`Not downloaded: ${failed.join(", ")}. Earlier copies are kept; run npm run content:fetch to resume.`,
		);
}
