import { type SheetProgress, sheetProgress } from "@/domain/stanEval/progress";
import { recitationKind } from "@/domain/stanEval/recitationRecord";
import type { GradeSheet } from "@/domain/stanEval/types";
import { useAirplane } from "./useAirplane";
import { useRecords } from "./useRecords";
import { useSchool, useSchoolDocument } from "./useSchool";

export type GradedSheet = { sheet: GradeSheet } & SheetProgress;

/** Every sheet, with its progress in the chosen airplane. Undefined until the records are read. */
export function useGradeSheets(): GradedSheet[] | undefined {
	const { sheets } = useSchoolDocument("stanEval");
	const guide = useSchoolDocument("guide");
	const school = useSchool();
	const airplane = useAirplane();
	const { records, loaded } = useRecords(recitationKind);
	if (!loaded) return undefined;
	return sheets.map((sheet) => ({
		sheet,
		...sheetProgress(sheet, records, { guide, airplane, school }),
	}));
}
