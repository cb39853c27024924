import type { Airplane } from "@/domain/fleet/types";
import { html, type Markup } from "@/domain/print/html";
import { type Printout, runningLines } from "@/domain/print/printout";
import type { School } from "@/domain/school";
import type { RenderedText } from "@/domain/templates/render";
import { commonText } from "@/i18n/common";
import { procedureText as text } from "@/i18n/procedures";
import { type RenderedProcedure, renderProcedure } from "./render";
import type { Procedure } from "./types";

function line({ segments }: RenderedText): Markup {
	return html`${segments.map((segment) => (typeof segment === "string" ? segment : html`<b>${segment.text}</b>`))}`;
}

function list(title: string, lines: RenderedText[]): Markup | false {
	return (
		lines.length > 0 &&
		html`<h2>${title}</h2><ul>${lines.map((item) => html`<li>${line(item)}</li>`)}</ul>`
	);
}

function sheet({
	procedure,
	placements,
	objective,
	setup,
	steps,
	tolerances,
	errors,
}: RenderedProcedure): Markup {
	const references = [
		...procedure.acs,
		...procedure.handbooks.map(({ book, section, page }) => `${book} ${page}, ${section}`),
		...procedure.rules,
	];
	const items = steps.map(
		(step) =>
			html`<li>${step.memory && html`<b>${text.memoryItem}:</b> `}${line(step)}${step.why && html`<div class="muted">${line(step.why)}</div>`}</li>`,
	);
	return html`<section class="new-page">
		<h1>${procedure.title}</h1>
		<p class="muted">${[text.phases[procedure.phase], ...placements.map(text.placement)].join(" · ")}</p>
		<p>${objective && line(objective)}</p>
		${list(text.setup, setup)}
		<h2>${text.steps}</h2><ol>${items}</ol>
		${tolerances.map(({ certificate, lines }) => list(text.standardsFor(commonText.certificates[certificate]), lines))}
		${list(text.errors, errors)}
		${references.length > 0 && html`<h2>${text.references}</h2><p class="muted">${references.join("; ")}</p>`}
	</section>`;
}

/** Each procedure starts a page. */
export function proceduresPrintout(
	procedures: Procedure[],
	airplane: Airplane,
	school: School,
	now: Date,
): Printout {
	const subject = procedures.length === 1 ? procedures[0]?.title : commonText.tabs.procedures;
	return {
		title: `${subject} ${airplane.model}`,
		runningLines: runningLines(school, `${airplane.model} ${airplane.tail}`, now),
		body: html`${procedures.map((procedure) => sheet(renderProcedure(procedure, airplane, school)))}`,
	};
}
