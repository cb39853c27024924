import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import type { OpenFile } from "./fileStore";

export type FetchOptions = {
	headers: Record<string, string>;
	signal: AbortSignal;
	onProgress: (bytes: number) => void;
};

let folder: Directory | undefined;

/** Emptied once in a launch, of whatever a killed app left half-written. */
function partialFolder(): Directory {
	if (!folder) {
		folder = new Directory(Paths.cache, "partial");
		if (folder.exists) folder.delete();
	}
	folder.create({ idempotent: true });
	return folder;
}

/** Downloads to a temporary file, which `release` discards unless `keepFile` has taken it. */
export async function fetchFile(
	url: string,
	{ headers, signal, onProgress }: FetchOptions,
): Promise<OpenFile> {
	const file = new File(partialFolder(), randomUUID());
	const release = () => {
		if (file.exists) file.delete();
	};
	try {
		await File.downloadFileAsync(url, file, {
			headers,
			signal,
			onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
		});
	} catch (error) {
		release();
		throw error;
	}
	return { uri: file.uri, release };
}
