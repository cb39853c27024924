import type { Wording } from "@/domain/templates/branching";

export const beamColors = ["green", "red", "white"] as const;

export type LightSignal = {
	name: string;
	/** The light over time, in equal beats. */
	beats: ((typeof beamColors)[number] | "off")[];
	ground: string;
	flight: string;
};

export type LightSignals = { signals: LightSignal[]; notes: string[]; rules: string[] };

export type Paint = "red" | "yellow" | "white" | "black" | "pink" | "pavement" | "grass" | "sky";

/** A path is filled, or stroked when it has a width. Text is centered on `x` and stands on `y`. */
export type Shape =
	| { d: string; paint: Paint; width?: number; dash?: number[] }
	| { text: string; paint: Paint; x: number; y: number; size: number };

export type Drawing = { width: number; height: number; shapes: Shape[] };

export const flashcardKinds = ["sign", "marking"] as const;

export type Flashcard = {
	id: string;
	kind: (typeof flashcardKinds)[number];
	/** What the drawing shows, without giving the answer away. */
	looks: string;
	drawing: Drawing;
	name: string;
	meaning: string;
	rules: string[];
};

export type IcingAdvice = { lines: Wording[] };

export const fieldKinds = ["towered", "nontowered"] as const;
export type FieldKind = (typeof fieldKinds)[number];

export type RadioScene = {
	id: string;
	field: FieldKind;
	title: string;
	situation: string;
	heard?: string;
	say: string;
	why: string;
	rules: string[];
};

export type SafetyReport = {
	/** NASA's accession number. */
	acn: string;
	/** YYYY-MM. ASRS withholds the day. */
	month: string;
	/** As ASRS gives it: an FAA identifier, a point and the kind of facility, as in "HEF.Tower". */
	place: string;
	state: string;
	aircraft: string;
	synopsis: string;
	narratives: string[];
};

export type ReportBase = { code: string; faaId: string; state?: { code: string; name: string } };

export type SafetyReports = {
	/** Newest first. */
	reports: SafetyReport[];
	bases: ReportBase[];
	/** The FAA identifiers of the school's airports other than its bases. */
	otherAirports: string[];
};

/** The documents of school.db that the reference and practice tools read. */
export type ReferenceDocuments = {
	lightSignals: LightSignals;
	flashcards: Flashcard[];
	icingAdvice: IcingAdvice;
	radioScenes: RadioScene[];
	safetyReports: SafetyReports;
};
