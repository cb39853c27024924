import { coversCheck } from "@/domain/procedures/checks";
import type { Procedure } from "@/domain/procedures/types";
import type { Certificate, School } from "@/domain/school";
import type { Standing } from "./states";

export type Readiness = {
	check: string;
	/** The mean strength, rounded down: 100 only when every procedure is solid. */
	percent: number;
	/** Weakest first. */
	procedures: (Standing & { id: string; title: string })[];
};

/** One for each progress check of the course, over the procedures that have a standing. */
export function readinessFor(
	school: School,
	certificate: Certificate,
	guide: Procedure[],
	standings: ReadonlyMap<string, Standing>,
): Readiness[] {
	return (school.courses[certificate]?.checks ?? []).flatMap((check, index) => {
		const procedures = guide
			.filter(({ placements }) => coversCheck(placements, certificate, index + 1))
			.flatMap(({ id, title }) => {
				const standing = standings.get(id);
				return standing ? { id, title, ...standing } : [];
			})
			.sort((a, b) => a.strength - b.strength);
		if (procedures.length === 0) return [];
		const total = procedures.reduce((sum, { strength }) => sum + strength, 0);
		return { check, percent: Math.floor((100 * total) / procedures.length), procedures };
	});
}
