import { listDeletedIds } from "@/db/deletedRecords";
import { listRecords } from "@/db/records";
import { userDatabase } from "@/db/userDatabase";
import { listRecordings, removeRecording } from "@/device/recordings";
import { recitationKind } from "@/domain/stanEval/recitationRecord";
import { ownDraftRecordings } from "@/store/useRecitationDrafts";

/** Erases the recordings of the person whose records are in use, and leaves other accounts'. */
export async function eraseRecordings(): Promise<void> {
	const marked = await (await userDatabase()).read(async (sql) => [
		...(await listRecords(sql, recitationKind)).map(({ id }) => id),
		...(await listDeletedIds(sql, recitationKind)),
	]);
	const own = new Set([...marked, ...(await ownDraftRecordings())]);
	for (const id of await listRecordings()) if (own.has(id)) await removeRecording(id);
}
