import type { Checklist } from "@/domain/checklists/types";
import type { Picture } from "@/domain/procedures/pictures";
import type { Procedure } from "@/domain/procedures/types";
import type { Question } from "@/domain/questions/types";
import type { ReferenceDocuments } from "@/domain/reference/types";
import type { RiskItem } from "@/domain/risk/assess";
import type { Airport, Outline, RouteBook } from "@/domain/routes/types";
import type { School, SourceEdition } from "@/domain/school";
import type { StanEval } from "@/domain/stanEval/types";
import type { SqlReader } from "./connection";

/** What school.db holds: one JSON document under each name, read when a screen first needs it. */
export type SchoolDocuments = ReferenceDocuments & {
	school: School;
	editions: SourceEdition[];
	guide: Procedure[];
	checklists: Checklist[];
	pictures: Record<string, Picture>;
	questions: Question[];
	stanEval: StanEval;
	routes: RouteBook;
	riskItems: RiskItem[];
	outlines: Outline[];
	faaAirports: Airport[];
};

/** Those that the first screen needs are also in the app's own bundle, so that it waits for no database. */
export type OpeningDocuments = Pick<SchoolDocuments, "school" | "guide" | "pictures">;

export async function readSchoolDocument<Name extends keyof SchoolDocuments>(
	database: SqlReader,
	name: Name,
): Promise<SchoolDocuments[Name]> {
	const [row] = await database.getAllAsync<{ json: string }>(
		"SELECT json FROM documents WHERE name = ?",
		[name],
	);
	if (!row) throw new Error(`school.db has no "${name}". Run npm run content.`);
	return JSON.parse(row.json);
}
