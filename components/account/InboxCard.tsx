import { router } from "expo-router";
import Cluster from "@/components/ui/Cluster";
import ListCard from "@/components/ui/ListCard";
import Pill from "@/components/ui/Pill";
import type { ReportSummary } from "@/domain/api/reports";
import { sharingText } from "@/i18n/sharing";
import { reportDates, shareDates } from "./reportDates";

const text = sharingText.inbox;

export default function InboxCard({ report }: { report: ReportSummary }) {
	return (
		<ListCard
			eyebrow={reportDates(report)}
			title={report.studentEmail}
			hint={shareDates(report)}
			onPress={() => router.push(`/shared-report/${report.id}`)}
		>
			<Cluster>
				<Pill label={text.reviews(report.reviews)} />
				<Pill label={text.studyDays(report.studyDays)} />
			</Cluster>
		</ListCard>
	);
}
