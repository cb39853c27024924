export type SectionKind = "regulation" | "aim" | "glossary";

/** The ids of editions.json. */
export type SourceId = "cfr-14" | "cfr-49" | "aim" | "pcg";

export type TextStyle = "bold" | "italic" | "sub";

/** Applies to the characters `from` up to `to`. Styles may overlap anything; terms and links never overlap each other. */
export type Mark = { from: number; to: number } & (
	| { kind: TextStyle }
	| { kind: "term"; definition: number }
	| { kind: "link"; id: string; at?: string }
);

export type RichText = { text: string; marks?: Mark[] };

/** "editorial" is what the publisher adds around a rule (history, amendment notices), and is not rule text. */
export type BoxKind =
	"note" | "caution" | "example" | "reference" | "phraseology" | "footnote" | "editorial";

type Placed = {
	/**
	 * The paragraph that the block opens or belongs to: "(a)(1)", in the AIM too; "" before the first.
	 * A definition has no designator, so its term stands in: "Night", "(b) Cross-country time (ii)".
	 */
	anchor: string;
	/** Steps of indentation. */
	depth: number;
	box?: BoxKind;
};

export type Paragraph = Placed &
	RichText & {
		kind: "paragraph";
		/** The designator as printed, which is not part of `text`: "(a)", "1.". */
		marker?: string;
		/** The terms that this paragraph defines. */
		defines?: string[];
	};

export type Heading = Placed & RichText & { kind: "heading" };

export type Cell = RichText & {
	header?: true;
	/** How many columns it spans, if more than one. */
	columns?: number;
	indent?: number;
	/** It only holds the place of the cell above, which spans this row too. */
	continued?: true;
};

export type Table = Placed & { kind: "table"; caption: RichText; rows: Cell[][] };

/** A picture or formula that only the publisher's copy shows. The text is its caption. */
export type Figure = Placed & RichText & { kind: "figure" };

export type Block = Paragraph | Heading | Table | Figure;

export type Section = {
	/**
	 * "14 CFR 91.155", "49 CFR 830.5", "14 CFR 141 Appendix B", "14 CFR 61 SFAR 73", "AIM 4-3-13", "AIM Appendix 3",
	 * "PCG CEILING"; for what holds them, "14 CFR 61", "AIM 4", "AIM 4-3", "PCG-C", and the roots "14 CFR", "49 CFR", "AIM", "PCG".
	 */
	id: string;
	kind: SectionKind;
	source: SourceId;
	/** Without the number: "Basic VFR weather minimums". A glossary entry's is its whole term, abbreviation included. */
	title: string;
	/** The id of what holds it. A root has none. */
	parent?: string;
	/** The subpart and subject headings above it, outermost first. */
	headings: string[];
	/** It holds other sections: a part, a chapter, a letter of the glossary. */
	container: boolean;
	blocks: Block[];
};

/** A row of the part tree. */
export type SectionEntry = Pick<Section, "id" | "kind" | "title" | "headings" | "container">;

/** How far a definition reaches. */
export type Reach = "paragraph" | "section" | "subpart" | "part" | "subchapter" | "chapter" | "aim";

export type Definition = {
	id: number;
	term: string;
	section: string;
	anchor: string;
	reach: Reach;
	blocks: Block[];
};
