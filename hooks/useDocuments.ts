import { useQuery } from "@tanstack/react-query";
import { listDocuments } from "@/api/documents";
import { downloadRecord } from "@/domain/documents/download";
import { keptId } from "@/domain/documents/references";
import { type ShelvedDocument, shelve } from "@/domain/documents/shelves";
import { documentText } from "@/i18n/documents";
import { ACCOUNT_KEY } from "@/store/signedIn";
import { useSessionStore } from "@/store/useSessionStore";
import { useKeptFiles } from "./useKeptFiles";
import { useOnline } from "./useOnline";
import { useRecords } from "./useRecords";

export function documentListQuery(token: string | undefined) {
	return {
		queryKey: [ACCOUNT_KEY, "documents", token],
		queryFn: () => listDocuments(token),
		staleTime: 0,
	};
}

export type Documents = {
	/** Undefined until the device's own files are known. It never waits for the server. */
	documents: ShelvedDocument[] | undefined;
	online: boolean;
	signedIn: boolean;
	listing: boolean;
	listError: Error | null;
	listAgain: () => void;
};

export function useDocuments(): Documents {
	const online = useOnline();
	const token = useSessionStore(({ session }) => session?.token);
	const list = useQuery({ ...documentListQuery(token), enabled: online });
	const files = useKeptFiles();
	const { records } = useRecords(downloadRecord);
	const kept = files?.map(({ name, sizeBytes }) => {
		const id = keptId(name);
		return { id, sizeBytes, ...records.find((record) => record.id === id)?.data };
	});
	return {
		documents: kept && shelve(list.data ?? [], kept, documentText.title),
		online,
		signedIn: token !== undefined,
		listing: list.isFetching && !list.data,
		listError: list.isFetching ? null : list.error,
		listAgain: list.refetch,
	};
}
