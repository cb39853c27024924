import type { SchoolDocuments } from "@/db/schoolDocuments";
import type { ReferenceDocuments } from "@/domain/reference/types";
import { readRiskItems } from "@/scripts/risk/readRiskItems";
import { compileRoutes } from "@/scripts/routes/compileRoutes";
import type { Problems } from "@/scripts/shared/problems";
import { checkAcsCodes } from "./checkAcsCodes";
import { checkChecklists } from "./checkChecklists";
import { checkHandbookReferences } from "./checkHandbookReferences";
import { checkProcedure } from "./checkProcedure";
import { checkQuestions } from "./checkQuestions";
import { checkRuleCitations } from "./checkRuleCitations";
import { compileStanEval } from "./compileStanEval";
import { createContext } from "./context";
import { readChecklists } from "./readChecklists";
import { readEditions } from "./readEditions";
import { readGuide } from "./readGuide";
import { readPictures } from "./readPictures";
import { readSchool } from "./readSchool";

/** Reads and checks a school's folder. The result is good only if `problems` holds no error. */
export function compileSchool(
	dir: string,
	problems: Problems,
): Omit<SchoolDocuments, keyof ReferenceDocuments> | undefined {
	const school = readSchool(dir, problems);
	if (!school) return undefined;
	const context = createContext(dir, school, problems);

	const guide = readGuide(context);
	for (const entry of guide) {
		checkProcedure(entry, context);
		checkQuestions(entry, context);
	}
	checkHandbookReferences(guide, problems);
	checkAcsCodes(guide, problems);
	checkRuleCitations(guide, problems);

	const procedures = guide.map(({ procedure }) => procedure);
	const checklists = readChecklists(context);
	checkChecklists(checklists, procedures, context);

	return {
		school,
		editions: readEditions(),
		...compileRoutes(context),
		guide: procedures,
		checklists: checklists.map(({ checklist }) => checklist),
		riskItems: readRiskItems(problems),
		pictures: readPictures(guide, problems),
		stanEval: compileStanEval(guide, context),
		questions: guide.flatMap(({ questions }) => questions),
	};
}
