import { useQuery } from "@tanstack/react-query";
import { deleteRecord, readRecord, saveRecord } from "@/db/records";
import { listChecks } from "@/db/study/checks";
import { userDatabase } from "@/db/userDatabase";
import { knowledgeChecks } from "@/domain/study/checkRecord";
import type { KnowledgeCheck } from "@/domain/study/checks";
import { changeRecords, recordsKey } from "./useRecords";

export function useCheckSummaries() {
	return useQuery({
		queryKey: [...recordsKey(knowledgeChecks), "summaries"],
		queryFn: async () => (await userDatabase()).read(listChecks),
	});
}

/** Its data is null when no check has the id. */
export function useKnowledgeCheck(id: string) {
	return useQuery({
		queryKey: [...recordsKey(knowledgeChecks), "one", id],
		queryFn: async () =>
			(await (await userDatabase()).read((sql) => readRecord(sql, knowledgeChecks, id)))?.data ??
			null,
		gcTime: 0,
	});
}

/** `latest` is called at each try, so that a Retry cannot put back older answers. */
export function saveCheck(id: string, latest: () => KnowledgeCheck): Promise<boolean> {
	return changeRecords([knowledgeChecks], async (sql) => {
		const finished = (await readRecord(sql, knowledgeChecks, id))?.data.result;
		if (!finished) await saveRecord(sql, knowledgeChecks, id, latest());
	});
}

export function discardCheck(id: string): Promise<boolean> {
	return changeRecords([knowledgeChecks], (sql) => deleteRecord(sql, knowledgeChecks, id));
}
