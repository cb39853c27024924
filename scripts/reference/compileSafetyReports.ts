import type { SchoolDocuments } from "@/db/schoolDocuments";
import type { SafetyReports } from "@/domain/reference/types";
import { sourcePath } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { readAsrs } from "./readAsrs";
import { stateAt } from "./states";

/** The export is the school's to add, so its absence is no fault, even in a release. */
export function compileSafetyReports(
	{ school, routes, faaAirports }: Pick<SchoolDocuments, "school" | "routes" | "faaAirports">,
	problems: Problems,
): SafetyReports {
	const dir = sourcePath("asrs");
	if (!dir) return { reports: [], bases: [], otherAirports: [] };

	const airports = [...routes.airports, ...faaAirports];
	const bases = school.fleet.bases.map(({ code }) => {
		const airport = airports.find((one) => one.code === code || one.faaId === code);
		const faaId = airport?.faaId ?? code.replace(/^K(?=...$)/, "");
		return { code, faaId, state: airport && stateAt(airport) };
	});
	const otherAirports = routes.airports
		.map(({ faaId }) => faaId)
		.filter((id) => !bases.some(({ faaId }) => faaId === id));
	return { reports: readAsrs(dir, problems), bases, otherAirports };
}
