import Sqlite from "better-sqlite3";

/** Each word's stem, by FTS5's own Porter stemmer. Figures and short abbreviations ("ILS", "ADS") stay whole. */
export function stemsOf(words: Iterable<string>): Map<string, string> {
	const stems = new Map([...words].map((word) => [word, word]));
	const stemmed = [...stems.keys()].filter((word) => /^[a-z]{4,}$|^[a-z]{2}[a-rt-z]$/.test(word));
	const scratch = new Sqlite(":memory:");
	scratch.exec(`CREATE VIRTUAL TABLE words USING fts5(word, tokenize = 'porter ascii');
		CREATE VIRTUAL TABLE stems USING fts5vocab(words, 'instance')`);
	scratch
		.prepare("INSERT INTO words (rowid, word) SELECT key, value FROM json_each(?)")
		.run(JSON.stringify(stemmed));
	const rows = scratch.prepare<[], { doc: number; term: string }>("SELECT doc, term FROM stems");
	for (const { doc, term } of rows.iterate()) stems.set(stemmed[doc] ?? "", term);
	scratch.close();
	return stems;
}
