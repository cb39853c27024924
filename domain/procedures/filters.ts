import { type Certificate, certificates, type School } from "@/domain/school";
import { type StudyState, studyStates } from "@/domain/study/states";
import { coversCheck } from "./checks";
import { type Phase, type Placement, type Procedure, phases } from "./types";

/** "private-2": the check that ends that stage. */
export type CheckId = `${Certificate}-${number}`;

/** OR within a group, AND between groups. An empty group does not filter. */
export type Facets = {
	certificates: Certificate[];
	stages: number[];
	checks: CheckId[];
	phases: Phase[];
	states: StudyState[];
};
export type FacetName = keyof Facets;
export type FacetValue = Facets[FacetName][number];

export type Filters = Facets & { highlightedOnly: boolean; query: string };

export const noFilters: Filters = {
	certificates: [],
	stages: [],
	checks: [],
	phases: [],
	states: [],
	highlightedOnly: false,
	query: "",
};

/** A procedure as the chosen airplane and this user see it. */
export type Listing = {
	procedure: Procedure;
	placements: Placement[];
	highlighted: boolean;
	state: StudyState;
	/** How well it answers the query: 0 is not at all. */
	score: number;
};

export function readCheck(id: CheckId): Placement {
	const [certificate, stage] = id.split("-");
	return { certificate: certificate as Certificate, stage: Number(stage) };
}

/** The chips of each group. Stages and checks follow the chosen certificates. */
export function facetOptions(chosen: Certificate[], { courses }: School): Facets {
	const taught = certificates.filter((certificate) => courses[certificate]);
	const followed = taught.filter((certificate) => chosen.includes(certificate));
	const checks = (followed.length > 0 ? followed : taught).flatMap(
		(certificate) =>
			courses[certificate]?.checks.map((_, index): CheckId => `${certificate}-${index + 1}`) ?? [],
	);
	const stages = [...new Set(checks.map((check) => readCheck(check).stage))];
	return { certificates: taught, stages, checks, phases: [...phases], states: [...studyStates] };
}

/** Drops choices that have no chip, so that nothing unseen filters the list. */
export function withoutStaleChoices(filters: Filters, school: School): Filters {
	const options = facetOptions(filters.certificates, school);
	const kept = <Name extends FacetName>(name: Name) =>
		(options[name] as FacetValue[]).filter((option) =>
			(filters[name] as FacetValue[]).includes(option),
		) as Facets[Name];
	return {
		...filters,
		certificates: kept("certificates"),
		stages: kept("stages"),
		checks: kept("checks"),
		phases: kept("phases"),
		states: kept("states"),
	};
}

export function toggleFacet(
	filters: Filters,
	name: FacetName,
	value: FacetValue,
	school: School,
): Filters {
	const chosen: FacetValue[] = filters[name];
	const next = chosen.includes(value)
		? chosen.filter((other) => other !== value)
		: [...chosen, value];
	return withoutStaleChoices({ ...filters, [name]: next }, school);
}

function matcher(filters: Filters): (listing: Listing) => boolean {
	const allows = <Value>(chosen: Value[], value: Value) =>
		chosen.length === 0 || chosen.includes(value);
	const checks = filters.checks.map(readCheck);
	// Certificate, stage and check must all hold for one placement: P1 with C2 is not Private stage 2.
	const placed = (placement: Placement) =>
		allows(filters.certificates, placement.certificate) &&
		allows(filters.stages, placement.stage) &&
		(checks.length === 0 ||
			checks.some(({ certificate, stage }) => coversCheck([placement], certificate, stage)));
	return ({ procedure, placements, highlighted, state, score }) =>
		(score > 0 || filters.query === "") &&
		(highlighted || !filters.highlightedOnly) &&
		allows(filters.phases, procedure.phase) &&
		allows(filters.states, state) &&
		placements.some(placed);
}

/** Best match first, and otherwise in the guide's order. */
export function applyFilters(listings: Listing[], filters: Filters): Listing[] {
	const found = listings.filter(matcher(filters));
	return filters.query === "" ? found : found.sort((a, b) => b.score - a.score);
}

export function countMatches(listings: Listing[], filters: Filters): number {
	return listings.filter(matcher(filters)).length;
}

/** The number on a chip: what the list would hold with that chip alone in its group. */
export function facetCount(
	listings: Listing[],
	filters: Filters,
	name: FacetName,
	value: FacetValue,
	school: School,
): number {
	return countMatches(listings, withoutStaleChoices({ ...filters, [name]: [value] }, school));
}

export function activeFilters(filters: Filters): (keyof Filters)[] {
	return (Object.keys(noFilters) as (keyof Filters)[]).filter(
		(name) => String(filters[name]) !== String(noFilters[name]),
	);
}

/** For an empty list: each filter whose removal alone would bring procedures back. */
export function blockingFilters(
	listings: Listing[],
	filters: Filters,
): { name: keyof Filters; without: Filters; count: number }[] {
	return activeFilters(filters)
		.map((name) => {
			const without = { ...filters, [name]: noFilters[name] };
			return { name, without, count: countMatches(listings, without) };
		})
		.filter(({ count }) => count > 0);
}

/** The courses that the filters ask for and that this model is not flown in. */
export function closedCourses(
	filters: Filters,
	model: string,
	{ courses }: School,
): { certificate: Certificate; models: string[] }[] {
	const asked = new Set([
		...filters.certificates,
		...filters.checks.map((check) => readCheck(check).certificate),
	]);
	return [...asked].flatMap((certificate) => {
		const models = courses[certificate]?.models;
		return models && !models.includes(model) ? [{ certificate, models }] : [];
	});
}

/** Every emergency, whatever the filters say: those with memory items first. */
export function emergencies(listings: Listing[]): Listing[] {
	const urgency = ({ procedure }: Listing) => Number(procedure.steps.some(({ memory }) => memory));
	return listings
		.filter(({ procedure }) => procedure.phase === "emergency")
		.sort((a, b) => urgency(b) - urgency(a));
}
