import Cluster from "@/components/ui/Cluster";
import EmptyState from "@/components/ui/EmptyState";
import Section from "@/components/ui/Section";
import StatStrip from "@/components/ui/StatStrip";
import type { PracticeReport } from "@/domain/study/report";
import { reportLines } from "@/domain/study/reportLines";
import { calendarOf } from "@/domain/study/reportRange";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { studyText } from "@/i18n/study";
import MonthGrid from "./MonthGrid";
import ReportLines from "./ReportLines";

const text = studyText.report;
const AT_FIRST = { lines: 4, months: 2 };

/** Draws any student's report from the value alone. Put it in a `Page`. */
export default function ReportView({ report }: { report: PracticeReport }) {
	const { dates, stats, sections } = reportLines(report);
	const studied = new Map(report.days.map(({ date, reviews }) => [date, reviews]));
	// What lies below the first screenful follows a frame later.
	const painted = useAfterPaint(true, false);
	const lineCount = sections.reduce((count, { lines }) => count + lines.length, 0);
	const firstMonths = lineCount < AT_FIRST.lines ? AT_FIRST.months : 0;
	return (
		<>
			<Section title={dates}>
				<StatStrip stats={stats} />
			</Section>
			{report.days.length === 0 ? (
				<EmptyState icon="calendar-outline" title={text.empty} hint={text.emptyHint} />
			) : (
				<>
					{sections.map(({ title, lines }) => (
						<ReportLines
							key={title}
							title={title}
							lines={painted ? lines : lines.slice(0, AT_FIRST.lines)}
						/>
					))}
					<Section title={text.calendar} hint={text.calendarHint}>
						<Cluster style={{ alignItems: "stretch" }}>
							{calendarOf(report)
								.slice(0, painted ? undefined : firstMonths)
								.map((month) => (
									<MonthGrid key={month.first} {...month} studied={studied} />
								))}
						</Cluster>
					</Section>
				</>
			)}
		</>
	);
}
