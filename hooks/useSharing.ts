import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchInbox, fetchSharedReport, sendReport } from "@/api/reports";
import { nextInboxPage } from "@/domain/api/reports";
import type { PracticeReport } from "@/domain/study/report";
import { sentReportRecord } from "@/domain/study/sentReports";
import { ACCOUNT_KEY, withToken } from "@/store/signedIn";
import { useAccountCall } from "./useAccount";
import { useRecords } from "./useRecords";

/** Never kept after its screen closes, so that an expired report cannot be read from the cache. */
const FRESH = { staleTime: 0, gcTime: 0 };

type Share = { code: string; report: PracticeReport };

export function useShareReport() {
	const { records: sent, save } = useRecords(sentReportRecord);
	const sharing = useAccountCall(async ({ code, report }: Share) => {
		const receipt = await withToken((token) => sendReport(token, code, report));
		await save(receipt.id, {
			instructorCode: receipt.code,
			rangeFrom: report.from,
			rangeTo: report.to,
			expiresAt: receipt.expiresAt,
		});
		return receipt;
	});
	return { sharing, sent };
}

export function useInbox() {
	return useInfiniteQuery({
		queryKey: [ACCOUNT_KEY, "inbox"],
		queryFn: ({ pageParam }) => withToken((token) => fetchInbox(token, pageParam)),
		initialPageParam: undefined as string | undefined,
		getNextPageParam: nextInboxPage,
		...FRESH,
	});
}

export function useSharedReport(id: string) {
	return useQuery({
		queryKey: [ACCOUNT_KEY, "report", id],
		queryFn: () => withToken((token) => fetchSharedReport(token, id)),
		...FRESH,
	});
}
