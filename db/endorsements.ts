import type { Endorsement } from "@/domain/endorsements/types";
import { citationOf } from "@/domain/library/paths";
import type { SqlReader } from "./connection";
import { searchCollection } from "./searchCollection";
import type { SearchIndex } from "./searchIndex";

export const ENDORSEMENTS_INDEX = "endorsements";

/** In the circular's order; none when it is not in this build. */
export async function listEndorsements(library: SqlReader): Promise<Endorsement[]> {
	const rows = await library.getAllAsync<{ json: string }>(
		"SELECT json FROM endorsements ORDER BY rowid",
		[],
	);
	return rows.map(({ json }) => JSON.parse(json));
}

/** By number ("A.10"), by the rule cited ("61.93(c)"), or by words. */
export async function searchEndorsements(
	index: SearchIndex,
	text: string,
): Promise<{ found: Endorsement[]; corrected?: string }> {
	const all = await listEndorsements(index.database);
	const query = text.trim();
	if (query === "") return { found: all };
	const number = query.match(/^a[-. ]?(\d+)$/i)?.[1];
	if (number) return { found: all.filter(({ id }) => id === `A.${Number(number)}`) };
	const rule = query.match(/^(?:\d\d CFR ?|FAR ?)?§? ?(\d+\.[\w()]*)$/i)?.[1]?.toLowerCase();
	if (rule) {
		const citing = (start: string) =>
			all.filter(({ rules }) => rules.some((one) => `${citationOf(one)}(`.includes(` ${start}`)));
		return { found: [...new Set([...citing(`${rule}(`), ...citing(rule)])] };
	}
	const { hits, corrected } = await searchCollection(index, query, { limit: all.length });
	return { found: hits.flatMap((hit) => all.find(({ id }) => id === hit.id) ?? []), corrected };
}
