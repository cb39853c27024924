import { formatDay } from "@/domain/dateText";
import type { School } from "@/domain/school";
import { commonText } from "@/i18n/common";
import { html, type Markup } from "./html";

export type Printout = {
	title: string;
	/** Printed on every page. */
	runningLines: string[];
	body: Markup;
};

/** The school, `subject` (an airplane, say), the revision, the date and the sample mark. */
export function runningLines(school: School, subject: string, now: Date): string[] {
	const revision = commonText.revision(school.revision, formatDay(school.revisedOn));
	return [
		[school.name, subject, revision, commonText.printedOn(formatDay(now))].join(" · "),
		school.sample ? commonText.sampleNotice : commonText.shortDisclaimer,
	];
}

const styles = html`
	@page { margin: 15mm }
	body { font: 10pt/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #11181c; margin: 0 }
	h1 { font-size: 18pt; margin: 0 0 4pt }
	h2 { font-size: 12pt; margin: 9pt 0 2pt; break-after: avoid }
	p, ol, ul { margin: 3pt 0 }
	li, tr, svg { break-inside: avoid }
	li { margin: 2pt 0 }
	table { width: 100%; border-collapse: collapse }
	.sheet, .sheet > tbody > tr { break-inside: auto }
	.running { font-size: 8pt; color: #444; padding-bottom: 8pt }
	.muted { color: #444; font-size: 9.5pt }
	.new-page + .new-page { break-before: page }
	.grid td, .grid th { border: 0.5pt solid #888; padding: 3pt 5pt; text-align: left; font-size: 9.5pt }
`;

/** One layout for every platform. Bodies may use the classes `muted`, `grid` and `new-page`. */
export function printoutHtml(
	{ title, runningLines: lines, body }: Printout,
	{ runningHead }: { runningHead: boolean },
): string {
	const head = html`<thead><tr><td class="running">${lines.map((line) => html`<div>${line}</div>`)}</td></tr></thead>`;
	const content = runningHead
		? html`<table class="sheet">${head}<tbody><tr><td>${body}</td></tr></tbody></table>`
		: body;
	return html`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${styles}</style></head><body>${content}</body></html>`
		.markup;
}
