import { z } from "zod";
import type { Change } from "@/domain/api/merge";
import { changeSchema } from "@/domain/api/sync";
import { backupText } from "@/i18n/backup";

const FORMAT = "flight-training-reference-backup";
const VERSION = 1;
const LARGEST_MB = 100;

const fileSchema = z.object({
	format: z.literal(FORMAT),
	version: z.int(),
	records: z.array(z.unknown()),
});

export function writeBackup(records: Change[], now: Date): string {
	return JSON.stringify({ format: FORMAT, version: VERSION, madeAt: now.toISOString(), records });
}

export type ChosenFile = { size: number; text: () => Promise<string> };

/** `unreadable` counts the entries of the file that are not records. */
export type Backup = { records: Change[]; unreadable: number };

function parseFile(text: string): z.infer<typeof fileSchema> {
	try {
		return fileSchema.parse(JSON.parse(text));
	} catch {
		throw new Error(backupText.notABackup);
	}
}

/** Rejects with a message for the user. A file that is too large is not read. */
export async function readBackup(file: ChosenFile): Promise<Backup> {
	if (file.size > LARGEST_MB * 1e6) throw new Error(backupText.tooLarge(LARGEST_MB));
	const { version, records: entries } = parseFile(await file.text());
	if (version > VERSION) throw new Error(backupText.newer);
	const records = entries.flatMap((entry) => changeSchema.safeParse(entry).data ?? []);
	return { records, unreadable: entries.length - records.length };
}
