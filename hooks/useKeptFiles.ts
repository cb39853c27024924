import { useQuery } from "@tanstack/react-query";
import { type KeptFile, listFiles } from "@/device/fileStore";
import { KEPT_FOLDER } from "@/domain/documents/references";

/** Any query whose key starts so is read again when a download is added or deleted. */
export const KEPT_FILES_KEY = ["keptDocuments"];

/** The downloaded documents' files; undefined while they are being listed. */
export function useKeptFiles(): KeptFile[] | undefined {
	const { data, isError } = useQuery({
		queryKey: KEPT_FILES_KEY,
		queryFn: () => listFiles(KEPT_FOLDER),
	});
	return isError ? [] : data;
}
