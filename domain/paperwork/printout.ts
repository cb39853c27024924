import { html } from "@/domain/print/html";
import { type Printout, runningLines } from "@/domain/print/printout";
import type { School } from "@/domain/school";
import { instructorToolText } from "@/i18n/instructorTools";
import { paperworkText as text } from "@/i18n/paperwork";
import { groupsOf } from "./checklists";
import { dateLines, noteOf, sourceOf, summaryOf } from "./describe";
import type { Requirement } from "./requirement";
import type { Sheet } from "./sheet";
import { formatAmount, progressOf, standingOf } from "./standing";

export function sheetPrintout(sheet: Sheet, school: School, now: Date): Printout {
	const { title } = instructorToolText[sheet.form];
	const { done, total } = progressOf(sheet);
	const measured = sheet.form === "stageCheck";
	const dates = dateLines(sheet);
	const row = (requirement: Requirement) => {
		const { status, value } = standingOf(sheet, requirement);
		const figures = [requirement.minimum?.least, value].map(
			(amount) => html`<td>${amount !== undefined && formatAmount(amount, requirement)}</td>`,
		);
		return html`<tr><td>${requirement.label}</td><td width="24%">${sourceOf(requirement)}</td>${measured && figures}<td width="15%"><b>${status}</b></td></tr>`;
	};
	return {
		title: [title, sheet.student.trim()].filter(Boolean).join(" - "),
		runningLines: runningLines(school, sheet.student.trim() || title, now),
		body: html`<h1>${title}</h1>
			<p><b>${sheet.student}</b></p>
			<p>${summaryOf(sheet)} · ${text.done(done, total)}</p>
			<p class="muted">${noteOf(sheet)}</p>
			${groupsOf(sheet).map(
				(group) =>
					html`<h2>${group.title}</h2><table class="grid">${measured && html`<tr>${text.columns.map((name) => html`<th>${name}</th>`)}</tr>`}${group.requirements.map(row)}</table>`,
			)}
			${dates.length > 0 && html`<h2>${text.dates}</h2>${dates.map(({ label, hint, value }) => html`<p>${label} <b>${value}</b> <span class="muted">${hint}</span></p>`)}`}
			${sheet.remarks.trim() && html`<h2>${text.remarks}</h2><p style="white-space: pre-wrap; overflow-wrap: anywhere">${sheet.remarks}</p>`}
			<table class="grid" style="margin-top: 14pt"><tr>${text.signatures.map((name) => html`<td height="44" valign="top">${name}</td>`)}</tr></table>`,
	};
}
