import { useState } from "react";
import SharePanel from "@/components/account/SharePanel";
import Button from "@/components/ui/Button";
import Cluster from "@/components/ui/Cluster";
import Page from "@/components/ui/Page";
import type { School } from "@/domain/school";
import { studyDayAt } from "@/domain/study/days";
import type { PracticeReport } from "@/domain/study/report";
import { lastDays } from "@/domain/study/reportRange";
import { attempt } from "@/hooks/attempt";
import { usePracticeReport } from "@/hooks/usePracticeReport";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { sharingText } from "@/i18n/sharing";
import { currentSession } from "@/store/useSessionStore";
import ReportRangeChoice, { USUAL_SPAN } from "./ReportRangeChoice";
import ReportView from "./ReportView";
import Waiting from "./Waiting";

/** The printing code loads on demand, since it would slow the screen's first opening. */
async function exportReport(report: PracticeReport, school: School): Promise<void> {
	const [{ sharePdf }, { reportPrintout }, session] = await Promise.all([
		import("@/device/sharePdf"),
		import("@/domain/study/reportPrintout"),
		currentSession(),
	]);
	await sharePdf(reportPrintout(report, session?.user.email, school, new Date()));
}

export default function ReportPage() {
	const school = useSchool();
	const [range, setRange] = useState(() => lastDays(USUAL_SPAN, studyDayAt(Date.now())));
	const [sharing, setSharing] = useState(false);
	const query = usePracticeReport(range);
	const report = query.data;
	return (
		<Page>
			<ReportRangeChoice range={range} onChange={setRange} />
			<Cluster>
				<Button
					look="primary"
					icon="paper-plane-outline"
					label={sharingText.share}
					disabled={sharing}
					onPress={() => setSharing(true)}
				/>
				<Button
					icon="mail-outline"
					label={commonText.exportPdf}
					disabled={!report}
					onPress={() => report && attempt(() => exportReport(report, school))}
				/>
			</Cluster>
			{sharing && <SharePanel report={report} onClose={() => setSharing(false)} />}
			{report ? <ReportView report={report} /> : <Waiting on={[query]} />}
		</Page>
	);
}
