import type { ReportBase, SafetyReport } from "./types";

/** A TRACON or a navaid can share an airport's identifier without being at it. */
export function reportsAt(reports: SafetyReport[], faaIds: string[]): SafetyReport[] {
	const places = new Set(faaIds.flatMap((id) => [`${id}.AIRPORT`, `${id}.TOWER`]));
	return reports.filter(({ place }) => places.has(place.toUpperCase()));
}

/** A base's own reports. With none it gets its state's, and `fromState` names the state. */
export function reportsForBase(
	reports: SafetyReport[],
	{ faaId, state }: ReportBase,
): { found: SafetyReport[]; fromState?: string } {
	const own = reportsAt(reports, [faaId]);
	if (own.length > 0 || !state) return { found: own };
	return { found: reports.filter((one) => one.state === state.code), fromState: state.name };
}
