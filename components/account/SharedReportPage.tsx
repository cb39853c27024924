import ReportView from "@/components/study/ReportView";
import Hero from "@/components/ui/Hero";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import { useSharedReport } from "@/hooks/useSharing";
import { sharingText } from "@/i18n/sharing";
import CallFailure from "./CallFailure";
import { shareDates } from "./reportDates";

export default function SharedReportPage({ id }: { id: string }) {
	const { data, error, isPending, refetch } = useSharedReport(id);
	return (
		<Page>
			{isPending && <Loading />}
			<CallFailure error={error} wording={sharingText.inbox.reportFailures} onRetry={refetch} />
			{data && (
				<>
					<Hero title={data.studentEmail} hint={shareDates(data)} />
					<ReportView report={data.payload} />
				</>
			)}
		</Page>
	);
}
