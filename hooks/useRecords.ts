import { useQuery } from "@tanstack/react-query";
import type { SqlConnection } from "@/db/connection";
import { deleteRecord, listRecords, saveRecord } from "@/db/records";
import { userDatabase } from "@/db/userDatabase";
import type { RecordKind, UserRecord } from "@/domain/records";
import { commonText } from "@/i18n/common";
import { queryClient } from "@/store/queryClient";
import { attempt } from "./attempt";

const NONE: never[] = [];

export const ALL_RECORDS = { queryKey: ["records"] };

/** Any query whose key starts so is read again when records of that kind change. */
export function recordsKey({ name }: { name: string }): string[] {
	return [...ALL_RECORDS.queryKey, name];
}

/**
 * Runs `work` as one transaction and refreshes what shows those kinds. A failure is shown with
 * Retry and resolves to false, so that a form can stay open with what was typed. `onStored` runs
 * straight after the commit, that of a Retry too.
 */
export function changeRecords(
	kinds: { name: string }[],
	work: (sql: SqlConnection) => Promise<unknown>,
	onStored?: () => void,
): Promise<boolean> {
	return attempt(async () => {
		await (await userDatabase()).write(work);
		onStored?.();
		await Promise.all(
			kinds.map((kind) => queryClient.invalidateQueries({ queryKey: recordsKey(kind) })),
		);
	}, commonText.notSaved);
}

export type Records<Data> = {
	/** Last changed first; empty until `loaded`. */
	records: UserRecord<Data>[];
	loaded: boolean;
	save: (id: string, data: Data) => Promise<boolean>;
	remove: (id: string) => Promise<boolean>;
};

export function useRecords<Data>(kind: RecordKind<Data>): Records<Data> {
	const { data, isPending } = useQuery({
		queryKey: recordsKey(kind),
		queryFn: async () => (await userDatabase()).read((sql) => listRecords(sql, kind)),
	});
	return {
		records: data ?? NONE,
		loaded: !isPending,
		save: (id, value) => changeRecords([kind], (sql) => saveRecord(sql, kind, id, value)),
		remove: (id) => changeRecords([kind], (sql) => deleteRecord(sql, kind, id)),
	};
}
