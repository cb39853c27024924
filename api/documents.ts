import { type FetchOptions, fetchFile } from "@/device/fetchFile";
import type { OpenFile } from "@/device/fileStore";
import { documentListSchema, type ListedDocument } from "@/domain/api/documents";
import { authorization, callServer, serverUrl } from "./client";

/** A large file may take any time, as long as it keeps arriving. */
const STALL_MS = 30_000;

export function listDocuments(token: string | undefined): Promise<ListedDocument[]> {
	return callServer("/documents", { token, reply: documentListSchema });
}

export async function fetchDocument(
	id: string,
	token: string | undefined,
	stop: AbortController,
	onProgress: FetchOptions["onProgress"],
): Promise<OpenFile> {
	const abortSoon = () => setTimeout(() => stop.abort(), STALL_MS);
	let stall = abortSoon();
	try {
		return await fetchFile(serverUrl(`/documents/${id}`), {
			headers: authorization(token),
			signal: stop.signal,
			onProgress: (bytes) => {
				clearTimeout(stall);
				stall = abortSoon();
				onProgress(bytes);
			},
		});
	} finally {
		clearTimeout(stall);
	}
}
