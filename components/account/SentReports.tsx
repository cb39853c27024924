import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { formatDay } from "@/domain/dateText";
import type { UserRecord } from "@/domain/records";
import type { SentReport } from "@/domain/study/sentReports";
import { sharingText } from "@/i18n/sharing";
import { reportDates } from "./reportDates";

const SHOWN = 3;

export default function SentReports({ sent }: { sent: UserRecord<SentReport>[] }) {
	if (sent.length === 0) return null;
	return (
		<RowGroup>
			{sent.slice(0, SHOWN).map(({ id, data }) => (
				<Row
					key={id}
					icon="paper-plane-outline"
					label={reportDates(data)}
					hint={sharingText.earlier(data.instructorCode, formatDay(data.expiresAt))}
				/>
			))}
		</RowGroup>
	);
}
