import type { Airplane } from "@/domain/fleet/types";
import { html, type Markup } from "@/domain/print/html";
import { type Printout, runningLines } from "@/domain/print/printout";
import type { School } from "@/domain/school";
import { checklistText as text } from "@/i18n/checklists";
import type { RenderedChecklist, RenderedItem } from "./render";

function row({ challenge, response, note, memory }: RenderedItem): Markup {
	return html`<tr>
		<td width="42%">${memory ? html`<b>${text.fromMemory(challenge)}</b>` : challenge}</td>
		<td><b>${response}</b>${note && html`<div class="muted">${note}</div>`}</td>
	</tr>`;
}

function sheet({ title, kind, sections }: RenderedChecklist): Markup {
	return html`<section class="new-page">
		<p class="muted">${text.kinds[kind]}</p>
		<h1>${title}</h1>
		${sections.map((section) => html`<h2>${section.title}</h2><table class="grid">${section.items.map(row)}</table>`)}
	</section>`;
}

/** Each checklist starts a page. */
export function checklistsPrintout(
	checklists: RenderedChecklist[],
	airplane: Airplane,
	school: School,
	now: Date,
): Printout {
	return {
		title: text.exportName(airplane, school.sample),
		runningLines: runningLines(school, text.airplane(airplane), now),
		body: html`${checklists.map(sheet)}`,
	};
}
