import { formatDay } from "@/domain/dateText";
import { formatNumber } from "@/domain/numbers";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import { passes, percentOf } from "./checks";
import type { PracticeReport } from "./report";

const text = studyText.report;

export type ReportLine = { label: string; hint: string; value: string };

function accuracy({ right, total }: PracticeReport["checked"]): string {
	return total === 0 ? text.none : text.share(percentOf(right, total), right, total);
}

export function checkLine(check: PracticeReport["checks"][number]): ReportLine {
	const { date, certificate, airplane, correct, total } = check;
	const { passed, failed, score, tally } = studyText.check;
	return {
		label: `${commonText.certificates[certificate]} · ${airplane}`,
		hint: `${formatDay(date)} · ${tally(correct, total)}`,
		value: `${score(percentOf(correct, total))} · ${passes(correct, total) ? passed : failed}`,
	};
}

/** The words of a report, which the screen and the PDF share. */
export function reportLines(report: PracticeReport) {
	const sections: { title: string; lines: ReportLine[] }[] = [
		{
			title: text.accuracy,
			lines: [
				{ label: text.checked, hint: text.checkedHint, value: accuracy(report.checked) },
				{ label: text.selfGraded, hint: text.selfGradedHint, value: accuracy(report.selfGraded) },
			],
		},
		{
			title: text.weakest,
			lines: report.weakest.map(({ title, airplane, missed, reviews }) => ({
				label: title,
				hint: airplane,
				value: text.missed(missed, reviews),
			})),
		},
		{ title: text.checks, lines: report.checks.map(checkLine) },
	];
	return {
		dates: text.between(formatDay(report.from), formatDay(report.to)),
		stats: [
			{ label: text.studyDays, value: formatNumber(report.days.length) },
			{ label: text.reviews, value: formatNumber(report.reviews) },
			{ label: text.minutes, value: formatNumber(report.minutes) },
			{ label: text.checksShort, value: formatNumber(report.checks.length) },
		],
		sections: sections.filter(({ lines }) => lines.length > 0),
	};
}
