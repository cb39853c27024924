import { join } from "node:path";
import { isWithin } from "@/domain/library/paths";
import type { SearchResult } from "@/domain/search/types";
import { Problems } from "@/scripts/shared/problems";
import { readCsv } from "@/scripts/shared/readCsv";
import { TOP } from "./judgedQueries";

/** Where the first right section opens: at or under the paragraph, above it, elsewhere; or no such hit is shown. */
export type Openings = Record<"right" | "above" | "wrong" | "missed", number>;

/** Runs the model-written queries of paragraphs.csv. Tune on the "tuning" set only. */
export async function judgeOpenings(
	set: "tuning" | "held out",
	search: (query: string) => Promise<SearchResult>,
): Promise<Openings> {
	const problems = new Problems();
	const columns = ["set", "query", "paragraphs"];
	const { rows } = readCsv(join(__dirname, "paragraphs.csv"), columns, problems);
	if (problems.errors.length > 0) throw new Error(problems.errors.join("\n"));
	const openings: Openings = { right: 0, above: 0, wrong: 0, missed: 0 };
	for (const { cell } of rows.filter((row) => row.cell("set") === set)) {
		const answers = cell("paragraphs")
			.split("; ")
			.map((answer) => answer.split(" @ "));
		const wantedIn = (id: string) => answers.flatMap(([own, at = ""]) => (own === id ? at : []));
		const { hits } = await search(cell("query"));
		const hit = hits.slice(0, TOP).find(({ id }) => wantedIn(id).length > 0);
		const [wanted, at] = [wantedIn(hit?.id ?? ""), hit?.at];
		if (!hit) openings.missed++;
		else if (!at) openings.above++;
		else if (wanted.some((paragraph) => isWithin(at, paragraph))) openings.right++;
		else if (wanted.some((paragraph) => isWithin(paragraph, at))) openings.above++;
		else openings.wrong++;
	}
	return openings;
}
