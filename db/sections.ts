import type { Section, SectionEntry } from "@/domain/library/types";
import type { SqlReader, SqlValue } from "./connection";

type EntryRow = Omit<SectionEntry, "headings" | "container"> & {
	headings: string;
	container: number;
};
type SectionRow = EntryRow & Pick<Section, "source"> & { parent: string | null; blocks: string };

const ENTRY = "id, kind, title, headings, container";

function toEntry({ id, kind, title, headings, container }: EntryRow): SectionEntry {
	return { id, kind, title, headings: JSON.parse(headings), container: container === 1 };
}

async function entries(
	library: SqlReader,
	where: string,
	params: SqlValue[],
): Promise<SectionEntry[]> {
	const rows = await library.getAllAsync<EntryRow>(
		`SELECT ${ENTRY} FROM sections WHERE ${where}`,
		params,
	);
	return rows.map(toEntry);
}

export async function readSection(library: SqlReader, id: string): Promise<Section | undefined> {
	const [row] = await library.getAllAsync<SectionRow>(
		`SELECT ${ENTRY}, source, parent, blocks FROM sections WHERE id = ?`,
		[id],
	);
	if (!row) return undefined;
	const { source, parent, blocks } = row;
	return { ...toEntry(row), source, parent: parent ?? undefined, blocks: JSON.parse(blocks) };
}

/** What a part or a chapter holds; with no parent, the sources that this build has. */
export function listContents(library: SqlReader, parent?: string): Promise<SectionEntry[]> {
	return entries(library, "parent IS ? ORDER BY position", [parent ?? null]);
}

/** Those of `ids` that exist, in reading order. */
export function listEntries(library: SqlReader, ids: string[]): Promise<SectionEntry[]> {
	return entries(library, "id IN (SELECT value FROM json_each(?)) ORDER BY position", [
		JSON.stringify(ids),
	]);
}

export type Neighbours = { previous?: SectionEntry; next?: SectionEntry };

export async function readNeighbours(library: SqlReader, id: string): Promise<Neighbours> {
	const nearest = (side: "<" | ">", order: "ASC" | "DESC") =>
		entries(
			library,
			`NOT container AND source = (SELECT source FROM sections WHERE id = ?)
				AND position ${side} (SELECT position FROM sections WHERE id = ?) ORDER BY position ${order} LIMIT 1`,
			[id, id],
		);
	const [[previous], [next]] = await Promise.all([nearest("<", "DESC"), nearest(">", "ASC")]);
	return { previous, next };
}
