import { useQuery } from "@tanstack/react-query";
import { readReport } from "@/db/study/report";
import { userDatabase } from "@/db/userDatabase";
import { LOG_KIND } from "@/domain/study/cards";
import type { DateRange } from "@/domain/study/reportRange";
import { recordsKey } from "./useRecords";
import { useGuide } from "./useSchool";

/** Never kept after its screen closes, since it also depends on the Knowledge Checks. */
export function usePracticeReport(range: DateRange) {
	const guide = useGuide();
	return useQuery({
		queryKey: [...recordsKey(LOG_KIND), "report", range],
		queryFn: async () => readReport(await userDatabase(), range, guide),
		gcTime: 0,
	});
}
