import { join } from "node:path";
import { createInterface } from "node:readline";
import { program } from "commander";
import { BUNDLED_SETTINGS, type SqlReader } from "@/db/connection";
import { readSchoolDocument, type SchoolDocuments } from "@/db/schoolDocuments";
import { findAirplane, listAirplanes } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import type { School } from "@/domain/school";
import { buildContent } from "@/scripts/buildContent";
import { openNodeDatabase } from "@/scripts/shared/nodeDatabase";
import { generatedDir } from "@/scripts/shared/paths";

let built: Promise<void> | undefined;

/** Opens a built database, after bringing the content up to date. */
export async function openBuilt(name: string): Promise<SqlReader> {
	built ??= buildContent();
	await built;
	const database = openNodeDatabase(join(generatedDir(), name), { readonly: true });
	await database.execAsync(BUNDLED_SETTINGS);
	return database;
}

export async function builtDocument<Name extends keyof SchoolDocuments>(
	name: Name,
): Promise<SchoolDocuments[Name]> {
	return readSchoolDocument(await openBuilt("school.db"), name);
}

export function requireAirplane(school: School, tailOrModel: string): Airplane {
	const airplane = findAirplane(listAirplanes(school.fleet), tailOrModel);
	if (airplane) return airplane;
	const models = new Set(school.fleet.tails.map(({ model }) => model));
	throw new Error(
		`The fleet has no "${tailOrModel}". Give a tail or one of: ${[...models].join(", ")}.`,
	);
}

/** The words on the command line as one input, or else each line of standard input. */
export function inputLines(words: string[]): AsyncIterable<string> | string[] {
	return words.length > 0 ? [words.join(" ")] : createInterface({ input: process.stdin });
}

export function print(value: unknown, readable: () => string): void {
	console.log(program.opts().json ? JSON.stringify(value) : readable());
}
