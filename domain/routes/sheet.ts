import type { Airplane } from "@/domain/fleet/types";
import { html, type Markup } from "@/domain/print/html";
import { type Printout, runningLines } from "@/domain/print/printout";
import type { School } from "@/domain/school";
import { routePlanText as planText } from "@/i18n/routePlan";
import { routeRuleText } from "@/i18n/routeRules";
import { routeText as text } from "@/i18n/routes";
import { legNote } from "./airspace";
import { arithmetic, judgeAll, type Verdict } from "./credit";
import {
	airportFacts,
	citation,
	type Fact,
	flownAs,
	policyFacts,
	routeFacts,
	standingOf,
	verdictWord,
} from "./describe";
import { measureRoute } from "./measure";
import { altitudeLine, basisLine, fuelLines, legFigures, type Plan, totalLine } from "./plan";
import { requirements } from "./requirements";
import { drawSketch, type Sketch } from "./sketch";
import { LABEL_SIZE } from "./sketchMarks";
import type { Airport, Outline, Route, RouteBook } from "./types";
import { warningsFor } from "./warnings";

const [WIDTH, HEIGHT] = [660, 320];
const LOG_ROWS = 18;

export type SheetInput = {
	/** Absent for a route that the user typed. */
	route?: Route;
	plan: Plan;
	airports: Airport[];
	book: RouteBook;
	outlines: Outline[];
	airplane: Airplane;
	school: School;
};

/** The name under which a route leaves the app: it carries any lack of approval. */
export function exportName(route: Route | undefined, { flight }: Plan): string {
	const stops = measureRoute(flight.points).stops.join(" ");
	if (!route) return `${text.notApproved} ${stops}`;
	return route.suspended ? `${text.suspended} ${stops}` : stops;
}

function table(head: string[], rows: (string | Markup)[][]): Markup {
	const body = rows.map((row) => html`<tr>${row.map((cell) => html`<td>${cell}</td>`)}</tr>`);
	return html`<table class="grid"><thead><tr>${head.map((cell) => html`<th>${cell}</th>`)}</tr></thead>${body}</table>`;
}

function factLines(facts: Fact[]): Markup[] {
	return facts.map((fact) => html`<p><b>${fact.label}:</b> ${fact.text}</p>`);
}

function drawing({ borders, rings, areas, track, arrows, marks, labels, bar }: Sketch): Markup {
	return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" style="border:0.5pt solid #888" font-size="${LABEL_SIZE}">
<g fill="none"><path d="${borders}" stroke="#aaa"/><path d="${rings}" stroke="#777" stroke-dasharray="2 4"/>
${areas.map(({ path, kind }) => html`<path d="${path}" stroke="#555" stroke-dasharray="7 4" fill="${kind === "keep-out" ? "#ddd" : "none"}"/>`)}
<path d="${track}" stroke="#000" stroke-width="2"/><path d="M12 ${HEIGHT - 16}v6h${bar.pixels}v-6" stroke="#000"/></g><path d="${arrows}"/>
${marks.map(({ x, y, stop }) => html`<circle cx="${x}" cy="${y}" r="4" stroke="#000" fill="${stop ? "#000" : "#fff"}"/>`)}
${labels.map((label) => html`<text x="${label.x}" y="${label.y + 4}" text-anchor="middle" stroke="#fff" stroke-width="3" paint-order="stroke">${label.text}</text>`)}
<text x="${bar.pixels + 18}" y="${HEIGHT - 10}">${text.nm(bar.nm)}</text>
<text x="${WIDTH - 12}" y="${HEIGHT - 10}" text-anchor="end" font-weight="bold">${text.notForNavigation}</text></svg>`;
}

function legTable(plan: Plan): Markup {
	const [first] = plan.legs;
	const head = first ? legFigures(first, plan).map(({ label }) => label) : [];
	const rows = plan.legs.map((leg) => [
		planText.path([leg.from, leg.to]),
		...legFigures(leg, plan).map(({ value }) => value),
		html`${[altitudeLine(leg, plan), ...leg.encounters.map(legNote)].map((line) => html`<div>${line}</div>`)}`,
	]);
	return table([planText.leg, ...head, planText.altitudeAndAirspace], rows);
}

function fuelFacts(plan: Plan): Fact[] {
	return plan.fuel.map((span) => {
		const { verdict, sum } = fuelLines(span, plan);
		const label = `${text.fromTo(span.from, span.to)}, ${span.enough ? planText.enough : planText.notEnough}`;
		return { label, text: `${verdict}. ${sum}` };
	});
}

function creditFact(verdict: Verdict, route?: Route): Fact {
	const { id, met, results } = verdict;
	const unapproved =
		met && !route?.approvedFor.includes(id) ? ` ${routeRuleText.notApprovedFor}.` : "";
	const sums = results.map(arithmetic).join("; ");
	return {
		label: `${routeRuleText.names[id]}, ${requirements[id].links.map(citation).join(", ")}`,
		text: `${verdictWord(verdict)}.${unapproved} ${sums}. ${routeRuleText.cannotCheck} ${routeRuleText.conditions[id]}`,
	};
}

function airportFact(airport: Airport): Fact {
	const { elevation, tower, fuel, runways } = airportFacts(airport);
	const details = [elevation, tower, fuel, ...runways, airport.restrictions];
	return { label: `${airport.code} ${airport.name}`, text: details.filter(Boolean).join(" · ") };
}

export function routeSheet(input: SheetInput, now: Date): Printout {
	const { route, plan, airports, book, outlines, airplane, school } = input;
	const { points } = plan.flight;
	const verdicts = judgeAll(measureRoute(points));
	const sketch = drawSketch({ tracks: [{ points }], areas: book.areas, outlines }, WIDTH, HEIGHT);
	const standing = standingOf(route, verdicts).map((item) => ({
		...item,
		text: `${item.answer}. ${item.text}`,
	}));
	const touched = book.areas.filter((area) =>
		plan.legs.some(({ encounters }) => encounters.some((encounter) => encounter.area === area)),
	);
	const blankRow = planText.logColumns.map(() => html`<div style="height:22pt"></div>`);
	const name = exportName(route, plan);
	const body = html`<section class="new-page"><h1>${route?.name ?? name}</h1>
<p>${planText.path(points)}${route && ` · ${flownAs(route)}`}</p>
${warningsFor(route, plan, airplane.model).map((line) => html`<p><b>${line}</b></p>`)}
${factLines(standing)}${sketch && drawing(sketch)}<p class="muted">${text.notChecked}</p>
<h2>${planText.legs}</h2><p class="muted">${basisLine(plan, airplane)} ${planText.legsHint}</p>${legTable(plan)}<p>${totalLine(plan)}</p>
<h2>${planText.fuel}</h2><p class="muted">${planText.fuelHint}</p>${factLines(fuelFacts(plan))}
<h2>${routeRuleText.title}</h2>${factLines(verdicts.filter(({ met, marginal }) => met || marginal).map((verdict) => creditFact(verdict, route)))}
<h2>${text.fromSchool}</h2>${route && factLines(routeFacts(route, book.airports))}${book.policy && factLines(policyFacts(book.policy))}
${factLines(touched.flatMap(({ name, note }) => (note ? [{ label: name, text: note }] : [])))}
<h2>${text.airports}</h2>${factLines(airports.map(airportFact))}</section>
<section class="new-page"><h1>${planText.log}</h1>${table(planText.logColumns, Array(LOG_ROWS).fill(blankRow))}</section>`;
	return {
		title: name,
		runningLines: runningLines(school, `${name} · ${airplane.model} ${airplane.tail}`, now),
		body,
	};
}
