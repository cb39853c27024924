import type { Certificate } from "@/domain/school";
import type { Condition, Wording } from "@/domain/templates/branching";

/** In the order of a flight. */
export const phases = [
	"preflight",
	"ground",
	"takeoff",
	"climb-cruise",
	"maneuvers",
	"navigation",
	"approach",
	"pattern",
	"landing",
	"postflight",
	"emergency",
] as const;
export type Phase = (typeof phases)[number];

export const diagrams = [
	"pattern",
	"normal-takeoff",
	"short-takeoff",
	"soft-takeoff",
	"normal-landing",
	"short-landing",
	"soft-landing",
	"no-flap-landing",
] as const;
export type Diagram = (typeof diagrams)[number];

export const handbooks = ["AFH", "PHAK", "IFH", "IPH"] as const;
export type Handbook = (typeof handbooks)[number];

/** `page` is as printed: "6-3" is page 3 of chapter 6. */
export type HandbookReference = { book: Handbook; section: string; page: string };

/** Where a course introduces a procedure. */
export type Placement = { certificate: Certificate; stage: number };

export type Step = {
	/** Stable, and unique among the steps that any one airplane sees. */
	id: string;
	when?: Condition;
	text: Wording;
	why?: Wording;
	memory?: boolean;
};

export type Procedure = {
	id: string;
	title: string;
	phase: Phase;
	placements: Placement[];
	when?: Condition;
	/** What pilots call it, for search. */
	keywords: string[];
	objective: Wording;
	setup: Wording[];
	steps: Step[];
	tolerances: Partial<Record<Certificate, Wording[]>>;
	errors: Wording[];
	acs: string[];
	handbooks: HandbookReference[];
	/** Citations such as "14 CFR 91.103" and "AIM 4-3-3". */
	rules: string[];
	/** File names in the handbook figures' folder. */
	pictures: string[];
	diagram?: Diagram;
};

export const HIGHLIGHT_KIND = { name: "highlight" };
