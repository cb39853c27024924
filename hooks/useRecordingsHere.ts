import { useQuery } from "@tanstack/react-query";
import { listDeletedIds } from "@/db/deletedRecords";
import { userDatabase } from "@/db/userDatabase";
import { listRecordings, removeRecording } from "@/device/recordings";
import { recitationKind } from "@/domain/stanEval/recitationRecord";
import { queryClient } from "@/store/queryClient";
import { recordsKey } from "./useRecords";

const recordingsKey = [...recordsKey(recitationKind), "files"];

/** A recitation deleted on another device leaves its recording here, until this runs. */
async function sweepRecordings(): Promise<string[]> {
	const deleted = await (await userDatabase()).read((sql) => listDeletedIds(sql, recitationKind));
	for (const id of await listRecordings()) if (deleted.includes(id)) await removeRecording(id);
	return listRecordings();
}

/** The ids of the recordings on this device. Undefined until that is known. */
export function useRecordingsHere(): string[] | undefined {
	return useQuery({ queryKey: recordingsKey, queryFn: sweepRecordings }).data;
}

export function refreshRecordingsHere(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: recordingsKey });
}
