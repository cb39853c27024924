/** A stretch of a document that a search can open it at. */
export type Passage = {
	anchor: string;
	/** What a result shows of it. */
	text: string;
	/** Its own heading, or the term that it defines. */
	lead?: string;
	/** Searched but never quoted: a table's cells mislead when cut from their headings. */
	unquoted?: string;
};

/** What the index is built from, whatever the collection. */
export type SearchDocument = {
	id: string;
	title: string;
	/** What a scope chip selects. */
	scope: string;
	/** From 0 to 1: how likely it is to be what a reader wants, before the query is known. */
	prior: number;
	/** The headings above it. */
	context: string[];
	/** Other names for it, and questions that it answers, in our own words. */
	aliases: string[];
	/** The paragraph that an alias leads to, where it names one. */
	aliasAnchors?: Map<string, string>;
	/** More of our own words about it. */
	gloss: string;
	passages: Passage[];
};

export type SnippetPart = { text: string; marked: boolean };

export type SearchHit = {
	id: string;
	title: string;
	scope: string;
	/** The paragraph to open. */
	at?: string;
	snippet: SnippetPart[];
	/** An "alias" is our own words; a "table" is quoted only by its caption. */
	snippetFrom: "text" | "table" | "alias";
	/** The query is its citation. */
	cited?: true;
};

export type SearchResult = {
	hits: SearchHit[];
	/** A higher limit would give more hits. */
	more: boolean;
	/** The query as it was searched, when its spelling was changed. */
	corrected?: string;
};

export const FIRST_PAGE = 8;

export type SearchOptions = { scope?: string; limit?: number };

/** One word of a query, with every term of the index that may stand for it, its own first. */
export type Concept = { stem: string; rarity: number; variants: Variant[] };

type Variant = { term: string; trust: number; postings: string };

/** A title or alias as the index holds it: its summed rarity, its stems between spaces, an alias's text, and the first and last passage of the paragraph that it names. */
export type Label = [mass: number, stems: string, alias?: string, from?: number, to?: number];
