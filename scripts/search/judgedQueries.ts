import { join } from "node:path";
import { Problems } from "@/scripts/shared/problems";
import { readCsv } from "@/scripts/shared/readCsv";

export type JudgedQuery = { kind: string; query: string; answers: string[]; heldOut: boolean };

/** A search is right when one of these first hits is an answer. */
export const TOP = 3;

/** The model-written queries of queries.csv. Every third is held out: tune on the others only. */
export function judgedQueries(): JudgedQuery[] {
	const problems = new Problems();
	const { rows } = readCsv(join(__dirname, "queries.csv"), ["kind", "query", "answers"], problems);
	if (problems.errors.length > 0) throw new Error(problems.errors.join("\n"));
	return rows.map(({ cell }, place) => ({
		kind: cell("kind"),
		query: cell("query"),
		answers: cell("answers").split("; "),
		heldOut: place % 3 === 2,
	}));
}

export function isAnswered({ answers }: Pick<JudgedQuery, "answers">, ids: string[]): boolean {
	return ids.slice(0, TOP).some((id) => answers.includes(id));
}
