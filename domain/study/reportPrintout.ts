import { formatDay } from "@/domain/dateText";
import { html } from "@/domain/print/html";
import { type Printout, runningLines } from "@/domain/print/printout";
import type { School } from "@/domain/school";
import { studyText } from "@/i18n/study";
import type { PracticeReport } from "./report";
import { reportLines } from "./reportLines";
import { calendarOf } from "./reportRange";

const text = studyText.report;

/** Without a `student`, it leaves a line for a name. */
export function reportPrintout(
	report: PracticeReport,
	student: string | undefined,
	school: School,
	now: Date,
): Printout {
	const { dates, stats, sections } = reportLines(report);
	const studied = new Map(report.days.map(({ date, reviews }) => [date, reviews]));
	const mark = (reviews?: number) => html` <b>✓ ${reviews ? text.times(reviews) : ""}</b>`;
	const cell = (date?: string) =>
		html`<td>${date && Number(date.slice(8))}${date && studied.has(date) && mark(studied.get(date))}</td>`;
	return {
		title: text.title,
		runningLines: runningLines(school, text.title, now),
		body: html`<h1>${text.title}</h1>
			<p>${text.student(student)}</p>
			<p>${dates}</p>
			<p>${stats.map(({ label, value }) => `${label}: ${value}`).join(" · ")}</p>
			${sections.map(
				({ title, lines }) =>
					html`<h2>${title}</h2><table class="grid">${lines.map(
						({ label, hint, value }) =>
							html`<tr><td width="36%">${label}</td><td class="muted">${hint}</td><td width="20%"><b>${value}</b></td></tr>`,
					)}</table>`,
			)}
			<h2>${text.calendar}</h2>
			<p class="muted">${text.calendarHint}</p>
			${calendarOf(report).map(
				({ first, weeks }) =>
					html`<h2>${formatDay(first, "MMMM yyyy")}</h2>
					<table class="grid" style="table-layout: fixed; break-inside: avoid">
						<tr>${text.weekdays.map((weekday) => html`<th>${weekday}</th>`)}</tr>
						${weeks.map((week) => html`<tr>${week.map(cell)}</tr>`)}
					</table>`,
			)}`,
	};
}
