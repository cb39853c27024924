import { studyDayAt } from "@/domain/study/days";
import { lastDays } from "@/domain/study/reportRange";
import { usePracticeReport } from "@/hooks/usePracticeReport";
import { USUAL_SPAN } from "./ReportRangeChoice";

/** Holds the usual report for as long as it is mounted, so that the report's screen opens with it. */
export default function ReportAhead({ now }: { now: number }) {
	usePracticeReport(lastDays(USUAL_SPAN, studyDayAt(now)));
	return null;
}
