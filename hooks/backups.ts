import { restoreRecords } from "@/db/sync/restore";
import { personalRecords } from "@/db/sync/rows";
import { userDatabase } from "@/db/userDatabase";
import { chooseTextFile } from "@/device/chooseTextFile";
import { shareFile } from "@/device/shareFile";
import { readBackup, writeBackup } from "@/domain/backup/backupFile";
import { formatDay } from "@/domain/dateText";
import { fileName } from "@/domain/print/files";
import { backupText } from "@/i18n/backup";
import { queryClient } from "@/store/queryClient";
import { askToConfirm } from "@/store/useConfirmStore";
import { ALL_RECORDS } from "./useRecords";

export async function backUp(): Promise<void> {
	const now = new Date();
	const records = await (await userDatabase()).read(personalRecords);
	await shareFile({
		name: fileName(backupText.fileTitle(formatDay(now)), "json"),
		mimeType: "application/json",
		content: writeBackup(records, now),
	});
}

/** Resolves to what was done, in words, or to null when the user backs out. */
export async function restore(): Promise<string | null> {
	const file = await chooseTextFile();
	if (!file) return null;
	const { records, unreadable } = await readBackup(file);
	const agreed = await askToConfirm({
		title: backupText.confirmTitle,
		message: backupText.confirmMessage,
		confirmLabel: backupText.restore,
	});
	if (!agreed) return null;
	const count = await (await userDatabase()).write((sql) => restoreRecords(sql, records));
	await queryClient.invalidateQueries(ALL_RECORDS);
	const outcome = backupText.restored(count);
	return unreadable > 0 ? `${outcome} ${backupText.unreadable(unreadable)}` : outcome;
}
