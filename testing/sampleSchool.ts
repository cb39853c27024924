import { findAirplane, listAirplanes } from "@/domain/fleet/airplanes";
import { compileSchool } from "@/scripts/school/compileSchool";
import { readSchool } from "@/scripts/school/readSchool";
import { SAMPLE_SCHOOL_DIR } from "@/scripts/shared/paths";
import { Problems } from "@/scripts/shared/problems";

export const school = readSchool(SAMPLE_SCHOOL_DIR, new Problems());
export const airplanes = listAirplanes(school.fleet);
export const airplane = (tailOrModel) => findAirplane(airplanes, tailOrModel);

let documents = null;

/** Everything that school.db would hold. */
export function sampleDocuments() {
	const problems = new Problems();
	documents ??= compileSchool(SAMPLE_SCHOOL_DIR, problems);
	if (problems.errors.length > 0) throw new Error(problems.errors.join("\n"));
	return documents;
}
