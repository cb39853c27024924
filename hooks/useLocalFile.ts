import { useQuery } from "@tanstack/react-query";
import { openFile } from "@/device/fileStore";
import { type LocalFile, localFile } from "@/device/localFile";
import { keptName } from "@/domain/documents/references";

async function openKept(id: string): Promise<LocalFile> {
	const kept = await openFile(keptName(id));
	if (!kept) throw new Error(`${id} is not on the device`);
	return localFile(kept.uri).finally(kept.release);
}

/** The file at `uri`, or else the download of the document, which is opened again when its checksum changes. */
export function useLocalFile(
	id: string,
	uri?: string,
	sha256?: string,
): { file?: LocalFile; failed: boolean } {
	const { data, isError } = useQuery({
		queryKey: ["localFile", id, uri, sha256],
		queryFn: () => (uri ? localFile(uri) : openKept(id)),
		gcTime: 0,
	});
	return { file: data, failed: isError };
}
