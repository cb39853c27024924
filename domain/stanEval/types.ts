import type { Certificate } from "@/domain/school";
import type { Wording } from "@/domain/templates/branching";

/** What one progress check grades. A maneuver is a procedure of the guide, by id. */
export type GradeSheet = {
	id: string;
	certificate: Certificate;
	check: string;
	maneuvers: string[];
};

export type Scenario = {
	id: string;
	title: string;
	certificate: Certificate;
	situation: string;
	points: Wording[];
	procedures: string[];
	rules: string[];
};

export type StanEval = { sheets: GradeSheet[]; scenarios: Scenario[] };

/** A maneuver of a sheet in one airplane, named by `variantName`: other airplanes have other steps. */
export type Subject = { sheetId: string; maneuverId: string; airplane: string };

/** A spoken recitation's recording is a file on the device that made it, under the record's id. */
export type Recited = { mode: "typed"; text: string } | { mode: "spoken"; seconds: number };

export type Recitation = Subject & Recited & { complete: boolean; at: number };

export const RECITATION_LIMITS = { characters: 10_000, minutes: 10 };
