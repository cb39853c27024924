import {
	baseForms,
	type KnownWord,
	letterBits,
	likelySpellings,
	mayBeMisspelt,
	splits,
} from "@/domain/search/spelling";
import { pairTerm } from "@/domain/search/tokens";
import { LIST, type SearchIndex } from "./searchIndex";

const COMPLETIONS = 3;

export async function knownWords(
	{ database, name }: SearchIndex,
	words: string[],
): Promise<Map<string, KnownWord>> {
	const rows = await database.getAllAsync<KnownWord>(
		`SELECT word, stem, weight FROM json_each(?) CROSS JOIN ${name}_words ON word = value`,
		[JSON.stringify(words)],
	);
	return new Map(rows.map((row) => [row.word, row]));
}

/** The commonest words that begin so. Stems cannot be completed: "visibili" begins no stem. */
export function completions({ database, name }: SearchIndex, start: string): Promise<KnownWord[]> {
	return database.getAllAsync(
		`SELECT word, stem, max(weight) AS weight FROM ${name}_words WHERE word > ? AND word < ?
		GROUP BY stem ORDER BY weight DESC LIMIT ${COMPLETIONS}`,
		[start, `${start}~`],
	);
}

export async function postingsOf(
	{ database, name }: SearchIndex,
	terms: string[],
): Promise<Map<string, string>> {
	const rows = await database.getAllAsync<{ term: string; postings: string }>(
		`SELECT term, postings FROM json_each(?) CROSS JOIN ${name}_terms ON term = value`,
		[JSON.stringify([...new Set(terms)])],
	);
	return new Map(rows.map(({ term, postings }) => [term, postings]));
}

/** Words of about the same length and letters that begin as `typed` does, or else end as it does. */
async function spellingsOf({ database, name }: SearchIndex, typed: string): Promise<KnownWord[]> {
	const bits = letterBits(typed);
	const lookAmong = async (where: string, params: string[]) => {
		// x & (x - 1) clears a bit: the word may lack two of the typed letters, or add two.
		const near = await database.getAllAsync<KnownWord>(
			`SELECT word, stem, weight FROM (
				SELECT *, added & (added - 1) AS more, lacking & (lacking - 1) AS fewer FROM (
					SELECT *, letters & ~? AS added, ~letters & ? AS lacking FROM ${name}_words WHERE ${where}))
			WHERE more & (more - 1) = 0 AND fewer & (fewer - 1) = 0 AND (more = 0 OR fewer = 0) AND length(word) BETWEEN ? AND ?`,
			[bits, bits, ...params, typed.length - 2, typed.length + 2],
		);
		return likelySpellings(typed, near);
	};
	const first = typed.charAt(0);
	const alike = await lookAmong("substr(word, 1, 1) = ?", [first]);
	if (alike.length > 0 || typed.length < 5) return alike;
	const letters = [..."abcdefghijklmnopqrstuvwxyz", ""];
	const starts = letters.flatMap((letter) => [letter + typed, letter + typed.slice(1)]);
	const swapped = typed.charAt(1) + first + typed.slice(2);
	return lookAmong(`word IN ${LIST}`, [JSON.stringify([...starts, swapped])]);
}

export type Repair = { words: KnownWord[]; corrected: boolean };

/** What to search in place of a word that the collection lacks. The stems beside it settle "spacial". */
export async function repairWord(
	index: SearchIndex,
	typed: string,
	{ before = "", after = "" }: { before?: string; after?: string },
): Promise<Repair> {
	const halves = splits(typed);
	const [known, spellings] = await Promise.all([
		knownWords(index, [...baseForms(typed), ...halves.flat()]),
		mayBeMisspelt(typed) ? spellingsOf(index, typed) : [],
	]);
	const compounds = halves.flatMap(([start, end]) => {
		const [first, second] = [known.get(start), known.get(end)];
		return first && second ? [{ first, second, term: pairTerm(first.stem, second.stem) }] : [];
	});
	const inContext = ({ stem }: KnownWord) => [pairTerm(before, stem), pairTerm(stem, after)];
	const seen = await postingsOf(index, [
		...compounds.map(({ term }) => term),
		...spellings.flatMap(inContext),
	]);

	const fitting = spellings.find((word) => inContext(word).some((term) => seen.has(term)));
	const base = baseForms(typed).flatMap((form) => known.get(form) ?? []);
	const compound = compounds.find(
		({ first, second, term }) =>
			seen.has(term) || /^(\d+ [a-z]+|[a-z]+ \d+)$/.test(`${first.word} ${second.word}`),
	);
	if (base.length > 0) return { words: base.slice(0, 1), corrected: false };
	if (compound && !fitting) return { words: [compound.first, compound.second], corrected: false };
	const spelling = fitting ?? (typed.length > 3 ? spellings[0] : undefined);
	return { words: spelling ? [spelling] : [], corrected: spelling !== undefined };
}
