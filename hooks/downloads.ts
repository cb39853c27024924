import { fetchDocument } from "@/api/documents";
import { saveRecord } from "@/db/records";
import { isIntact } from "@/device/checkFile";
import { freeBytes, keepFile } from "@/device/fileStore";
import { downloadRecord } from "@/domain/documents/download";
import { keptName } from "@/domain/documents/references";
import type { ShelvedDocument } from "@/domain/documents/shelves";
import { formatBytes, isStorageLow } from "@/domain/documents/storage";
import { commonText } from "@/i18n/common";
import { documentText as text } from "@/i18n/documents";
import { queryClient } from "@/store/queryClient";
import { askToConfirm } from "@/store/useConfirmStore";
import { runningAs, setTransfer } from "@/store/useDocumentStore";
import { currentSession } from "@/store/useSessionStore";
import { attempt } from "./attempt";
import { refreshKeptFiles, removeDownload } from "./keptDownloads";
import { documentListQuery } from "./useDocuments";
import { changeRecords } from "./useRecords";

function fail(message: string): never {
	throw new Error(message);
}

async function agreesToSize(sizeBytes: number): Promise<boolean> {
	const free = await freeBytes();
	if (!isStorageLow(sizeBytes, free)) return true;
	return askToConfirm({
		title: text.lowStorage.title,
		message: text.lowStorage.message(formatBytes(sizeBytes), formatBytes(free ?? 0)),
		confirmLabel: text.lowStorage.confirm,
	});
}

async function receive(id: string, stop: AbortController): Promise<void> {
	const token = (await currentSession())?.token;
	// Asked again each time: a Retry must not hold a new copy against an old checksum.
	const listed = await queryClient
		.fetchQuery(documentListQuery(token))
		.catch(({ message }: Error) => fail(text.failures.unlisted(message)));
	const document = listed.find((candidate) => candidate.id === id);
	if (!document?.file) fail(text.failures.lacking);
	const { title, shelf, file } = document;
	if (runningAs(id) !== stop || !(await agreesToSize(file.sizeBytes))) return;

	const temporary = await fetchDocument(id, token, stop, (receivedBytes) => {
		if (runningAs(id) === stop) setTransfer(id, { status: "downloading", receivedBytes, stop });
	}).catch(() => fail(text.failures.interrupted));
	try {
		if (!(await isIntact(temporary.uri, file))) fail(text.failures.damaged);
		if (runningAs(id) !== stop) return;
		await keepFile(keptName(id), temporary.uri).catch(() => fail(text.failures.unsaved));
	} finally {
		temporary.release();
	}
	const record = { title, shelf, sha256: file.sha256 };
	await changeRecords([downloadRecord], (sql) => saveRecord(sql, downloadRecord, id, record));
	await refreshKeptFiles();
}

/** Only a file of the listed length and checksum is kept, so an earlier copy survives any failure. */
export async function startDownload(id: string): Promise<void> {
	if (runningAs(id)) return;
	const stop = new AbortController();
	setTransfer(id, { status: "downloading", receivedBytes: 0, stop });
	const failure = await receive(id, stop).catch((error: Error) => error);
	if (runningAs(id) === stop)
		setTransfer(id, failure ? { status: "failed", message: failure.message } : undefined);
}

export async function deleteDownload({ id, title }: ShelvedDocument): Promise<void> {
	const agreed = await askToConfirm({
		title: text.remove.title(title),
		message: text.remove.message,
		confirmLabel: commonText.delete,
		destructive: true,
	});
	if (agreed) await attempt(() => removeDownload(id));
}
