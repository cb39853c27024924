import { existsSync } from "node:fs";
import { join, resolve } from "node:path";

export const ROOT = resolve(__dirname, "../..");
export const SAMPLE_SCHOOL_DIR = join(ROOT, "data/school");
export const REFERENCE_DIR = join(ROOT, "data/reference");

/** npm runs scripts in the project's root; a path that the user typed is relative to where they stand. */
export function fromCaller(path: string): string {
	return resolve(process.env.INIT_CWD ?? ".", path);
}

export function schoolDir(): string {
	return process.env.SCHOOL_DIR ? fromCaller(process.env.SCHOOL_DIR) : SAMPLE_SCHOOL_DIR;
}

/** Where built content goes. The app bundles the default; benchmarks build elsewhere. */
export function generatedDir(): string {
	return process.env.GENERATED_DIR
		? fromCaller(process.env.GENERATED_DIR)
		: join(ROOT, "generated");
}

/** The government sources. Undefined when there are none; an empty SOURCES_DIR asks for that. */
export function sourcesDir(): string | undefined {
	const chosen = process.env.SOURCES_DIR;
	if (chosen !== undefined) return chosen === "" ? undefined : fromCaller(chosen);
	return [join(ROOT, "sources"), resolve(ROOT, "../shared/sources")].find(existsSync);
}

/** Where downloads go: never the mirror that `sourcesDir` falls back on. */
export function downloadDir(): string | undefined {
	return process.env.SOURCES_DIR === undefined ? join(ROOT, "sources") : sourcesDir();
}

/** A file or folder of the sources, if it is there. */
export function sourcePath(...parts: string[]): string | undefined {
	const dir = sourcesDir();
	const path = dir && join(dir, ...parts);
	return path && existsSync(path) ? path : undefined;
}
