import { deleteRecord } from "@/db/records";
import { listFiles, removeFile } from "@/device/fileStore";
import { downloadRecord } from "@/domain/documents/download";
import { KEPT_FOLDER, keptId, keptName, SCHOOL_PREFIX } from "@/domain/documents/references";
import { queryClient } from "@/store/queryClient";
import { cancelDownload, useDocumentStore } from "@/store/useDocumentStore";
import { attempt } from "./attempt";
import { KEPT_FILES_KEY } from "./useKeptFiles";
import { changeRecords } from "./useRecords";

export function refreshKeptFiles(): Promise<void> {
	return queryClient.invalidateQueries({ queryKey: KEPT_FILES_KEY });
}

export async function removeDownload(id: string): Promise<void> {
	cancelDownload(id);
	await removeFile(keptName(id));
	await refreshKeptFiles();
	await changeRecords([downloadRecord], (sql) => deleteRecord(sql, downloadRecord, id));
}

/** The school's own documents leave the device with the person who signed in for them. */
export function removeSchoolDownloads(): Promise<boolean> {
	const isSchools = (id: string) => id.startsWith(SCHOOL_PREFIX);
	return attempt(async () => {
		const running = Object.keys(useDocumentStore.getState().transfers);
		for (const id of running.filter(isSchools)) cancelDownload(id);
		const kept = (await listFiles(KEPT_FOLDER)).map(({ name }) => keptId(name));
		for (const id of kept.filter(isSchools)) await removeDownload(id);
	});
}
