import type { Database } from "better-sqlite3";
import { isWithin } from "@/domain/library/paths";
import { MAX_DOCUMENTS, PASSAGES_PER_DOCUMENT, posting, rarityOf } from "@/domain/search/postings";
import { letterBits } from "@/domain/search/spelling";
import { searchWords } from "@/domain/search/tokens";
import type { Label, Passage, SearchDocument } from "@/domain/search/types";
import { type Abbreviation, type Analysed, makeAnalyser } from "./analyse";
import { weighTerms } from "./weigh";

const schema = (name: string) => `
	CREATE TABLE ${name}_documents (document INTEGER PRIMARY KEY, id TEXT UNIQUE, title TEXT, labels TEXT);
	CREATE TABLE ${name}_runs (prior REAL, scope TEXT, size INTEGER, UNIQUE (prior, scope));
	CREATE TABLE ${name}_words (word TEXT PRIMARY KEY, letters INTEGER, stem TEXT, weight REAL) WITHOUT ROWID;
	CREATE INDEX ${name}_stems ON ${name}_words (stem);
	CREATE INDEX ${name}_shapes ON ${name}_words (substr(word, 1, 1), length(word), letters, stem, weight);
	CREATE TABLE ${name}_terms (term TEXT PRIMARY KEY, postings TEXT);
	CREATE TABLE ${name}_passages (id INTEGER PRIMARY KEY, anchor TEXT, text TEXT, tabular INTEGER);
	CREATE TABLE ${name}_leads (id INTEGER PRIMARY KEY, last INTEGER, stems TEXT);
	CREATE VIRTUAL TABLE ${name}_fts USING fts5(stems, content = '', columnsize = 0, tokenize = "ascii tokenchars '._'");
	-- FTS5 reads through a page to find a term, and a query looks up dozens.
	INSERT INTO ${name}_fts (${name}_fts, rank) VALUES ('pgsz', 400);`;

const spaced = (stems: string[]) => ` ${stems.join(" ")} `;

/** The place of the last passage under the paragraph that opens at `place`. */
function endOfParagraph(passages: Passage[], place: number): number {
	const anchor = passages[place]?.anchor ?? "";
	// A heading further into a paragraph, such as a box's, covers nothing.
	if (anchor === "" || passages[place - 1]?.anchor === anchor) return place;
	let last = place;
	while (isWithin(passages[last + 1]?.anchor ?? "", anchor)) last++;
	return last;
}

/** The first and last passage of a paragraph, by their ids. */
function spanOf(document: number, passages: Passage[], anchor?: string): [number, number] | [] {
	const place = anchor ? passages.findIndex((one) => isWithin(one.anchor, anchor)) : -1;
	if (!anchor || place < 0) return [];
	const first = document * PASSAGES_PER_DOCUMENT + 1;
	return [first + place, first + passages.findLastIndex((one) => isWithin(one.anchor, anchor))];
}

/** Writes the tables that `openSearchIndex(database, name)` reads. */
export function writeIndex(
	database: Database,
	name: string,
	unsorted: SearchDocument[],
	abbreviations: Abbreviation[] = [],
): void {
	const tooLong = unsorted.find(({ passages }) => passages.length >= PASSAGES_PER_DOCUMENT);
	if (tooLong)
		throw new Error(`${tooLong.id} has more paragraphs than the search index can number.`);
	if (unsorted.length > MAX_DOCUMENTS)
		throw new Error(`A search index holds at most ${MAX_DOCUMENTS} documents.`);
	const documents = [...unsorted].sort(
		(a, b) => b.prior - a.prior || a.scope.localeCompare(b.scope),
	);
	const analyser = makeAnalyser(documents, abbreviations);
	const { analyse } = analyser;

	database.exec(schema(name));
	const into = (table: string, rest: string) =>
		database.prepare(`INSERT INTO ${name}_${table} ${rest}`);
	const addRun = into("runs", "VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET size = size + 1");
	const addPassage = into("passages", "VALUES (?, ?, ?, ?)");
	const addLead = into("leads", "VALUES (?, ?, ?)");
	const addStems = into("fts", "(rowid, stems) VALUES (?, ?)");

	const postings = new Map<string, string>();
	documents.forEach((entry, document) => {
		const first = document * PASSAGES_PER_DOCUMENT;
		// "_12" marks the passages of document 12; "_" keeps a phrase from running across two texts.
		const index = (id: number, parts: Analysed[]) => {
			const texts = parts.map(({ stems, also }) => `${stems.join(" ")} _ ${also.join(" ")}`);
			addStems.run(BigInt(id), `${texts.join(" ")} _${document}`);
		};
		index(first, [analyse(entry.title)]);
		const body = entry.passages.flatMap(({ anchor, text, lead, unquoted }, place) => {
			const id = first + place + 1;
			const parts = unquoted ? [analyse(text), analyse(unquoted)] : [analyse(text)];
			addPassage.run(id, anchor, text, unquoted ? 1 : 0);
			if (lead)
				addLead.run(
					id,
					first + 1 + endOfParagraph(entry.passages, place),
					spaced(analyse(lead).stems),
				);
			index(id, parts);
			return parts;
		});
		for (const [term, weight] of weighTerms(entry, body, analyser)) {
			postings.set(term, (postings.get(term) ?? "") + posting(document, weight));
		}
		addRun.run(entry.prior, entry.scope);
	});
	database.exec(`INSERT INTO ${name}_fts (${name}_fts) VALUES ('optimize')`);

	const addTerm = into("terms", "VALUES (?, ?)");
	for (const [term, list] of postings) addTerm.run(term, list);
	const addWord = into("words", "VALUES (?, ?, ?, ?)");
	for (const { word, stem, weight } of analyser.words) {
		if (postings.has(stem)) addWord.run(word, letterBits(word), stem, weight);
	}

	const labelOf = (text: string, ...alias: [string?, number?, number?]): Label => {
		const { stems, also } = analyse(text);
		// What a title adds in brackets is another name for it, not more to match.
		const named = stems.slice(0, searchWords(text.replace(/ [([].*[)\]]$/, "")).length);
		const mass = named.reduce(
			(sum, stem) => sum + rarityOf(postings.get(stem) ?? "", documents.length),
			0,
		);
		return [Math.max(0.1, Math.round(mass * 10) / 10), spaced([...stems, ...also]), ...alias];
	};
	const addDocument = into("documents", "VALUES (?, ?, ?, ?)");
	documents.forEach(({ id, title, aliases, aliasAnchors, passages }, document) => {
		const labels = [
			labelOf(title),
			...aliases.map((alias) =>
				labelOf(alias, alias, ...spanOf(document, passages, aliasAnchors?.get(alias))),
			),
		];
		addDocument.run(document, id, title, JSON.stringify(labels));
	});
}
