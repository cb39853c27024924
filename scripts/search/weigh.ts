import { neighbours, pairTerm } from "@/domain/search/tokens";
import type { SearchDocument } from "@/domain/search/types";
import type { Analysed, Analyser } from "./analyse";

/** BM25F: what one occurrence in a field is worth, the field's usual length in words, and how much a longer one dilutes it. */
const FIELDS = {
	title: { worth: 5, usual: 4, dilution: 0.5, pairs: true },
	aliases: { worth: 3, usual: 50, dilution: 0.3, pairs: true },
	leads: { worth: 1.5, usual: 15, dilution: 0.4, pairs: true },
	gloss: { worth: 1.2, usual: 30, dilution: 0.3, pairs: true },
	context: { worth: 1, usual: 10, dilution: 0.3, pairs: true },
	body: { worth: 0.5, usual: 200, dilution: 0.6, pairs: false },
};
const SATURATION = 1.6;

/** The weight, from 0 to 1, of each stem and pair of stems in one document. */
export function weighTerms(
	{ title, aliases, gloss, context, passages }: SearchDocument,
	body: Analysed[],
	{ analyse, spelledOut }: Analyser,
): Map<string, number> {
	const texts: Record<keyof typeof FIELDS, Analysed[]> = {
		title: [analyse(title)],
		aliases: aliases.map(analyse),
		leads: passages.flatMap(({ lead }) => (lead ? analyse(lead) : [])),
		gloss: [analyse(gloss), { stems: spelledOut(title), also: [] }],
		context: context.map(analyse),
		body,
	};
	const counts = new Map<string, number>();
	for (const [field, { worth, usual, dilution, pairs }] of Object.entries(FIELDS)) {
		const parts = texts[field as keyof typeof FIELDS];
		const length = parts.reduce((sum, { stems }) => sum + stems.length, 0);
		const each = worth / (1 - dilution + (dilution * length) / usual);
		const add = (term: string) => counts.set(term, (counts.get(term) ?? 0) + each);
		for (const { stems, also } of parts) {
			stems.forEach(add);
			also.forEach(add);
			if (pairs) for (const pair of neighbours(stems)) add(pairTerm(...pair));
		}
	}
	return new Map([...counts].map(([term, count]) => [term, count / (count + SATURATION)]));
}
