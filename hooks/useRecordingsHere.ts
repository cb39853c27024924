import { useQuery } from "@tanstack/react-query";
import { listHeldIds } from "@/db/heldRecords";
import { userDatabase } from "@/db/userDatabase";
import { listRecordings, removeRecording } from "@/device/recordings";
import { recitationKind } from "@/domain/stanEval/recitationRecord";
import { queryClient } from "@/store/queryClient";
import { allDraftRecordings } from "@/store/useRecitationDrafts";
import { recordsKey } from "./useRecords";

const recordingsKey = [...recordsKey(recitationKind), "files"];

/** A recitation deleted on another device, or with its account, leaves its recording until this runs. */
async function sweepRecordings(): Promise<string[]> {
	const files = await listRecordings();
	// A recording becomes a draft and then a record, and may take either step while this reads.
	const wanted = new Set([
		...(await allDraftRecordings()),
		...(await (await userDatabase()).read((sql) => listHeldIds(sql, recitationKind))),
		...(await allDraftRecordings()),
	]);
	for (const id of files) if (!wanted.has(id)) await removeRecording(id);
	return files.filter((id) => wanted.has(id));
}

/** The ids of the recordings on this device. Undefined until that is known. */
export function useRecordingsHere(): string[] | undefined {
	return useQuery({ queryKey: recordingsKey, queryFn: sweepRecordings }).data;
}

export function refreshRecordingsHere(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: recordingsKey });
}
