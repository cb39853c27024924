import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { placementsFor } from "@/domain/procedures/render";
import type { Procedure } from "@/domain/procedures/types";
import type { UserRecord } from "@/domain/records";
import { isCourseFlownIn, type School } from "@/domain/school";
import type { GradeSheet, Recitation, Subject } from "./types";

export type Mark = "complete" | "incomplete" | "unrecited";

export type SheetProgress = {
	/** Those that this airplane flies, in the sheet's order. */
	maneuvers: { procedure: Procedure; mark: Mark }[];
	complete: number;
	/** The sheet's other maneuvers. */
	notFlown: Procedure[];
};

/** The recitations of one maneuver of one sheet, in any airplane, latest first. */
export function recitationsOf(
	records: UserRecord<Recitation>[],
	{ sheetId, maneuverId }: Omit<Subject, "airplane">,
): UserRecord<Recitation>[] {
	return records
		.filter(({ data }) => data.sheetId === sheetId && data.maneuverId === maneuverId)
		.sort((a, b) => b.data.at - a.data.at);
}

/** A maneuver carries the mark of its latest recitation in this airplane. */
export function sheetProgress(
	sheet: GradeSheet,
	records: UserRecord<Recitation>[],
	{ guide, airplane, school }: { guide: Procedure[]; airplane: Airplane; school: School },
): SheetProgress {
	const procedures = sheet.maneuvers.flatMap((id) => guide.find((one) => one.id === id) ?? []);
	const isFlown = (procedure: Procedure) =>
		isCourseFlownIn(school, sheet.certificate, airplane.model) &&
		placementsFor(procedure, airplane, school).length > 0;
	const markOf = (maneuverId: string): Mark => {
		const latest = recitationsOf(records, { sheetId: sheet.id, maneuverId }).find(
			({ data }) => data.airplane === variantName(airplane),
		);
		if (!latest) return "unrecited";
		return latest.data.complete ? "complete" : "incomplete";
	};
	const maneuvers = procedures
		.filter(isFlown)
		.map((procedure) => ({ procedure, mark: markOf(procedure.id) }));
	return {
		maneuvers,
		complete: maneuvers.filter(({ mark }) => mark === "complete").length,
		notFlown: procedures.filter((procedure) => !isFlown(procedure)),
	};
}
