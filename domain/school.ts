import type { Fleet } from "@/domain/fleet/types";

export const roles = ["student", "instructor"] as const;
export type Role = (typeof roles)[number];

/** Whether `role` may see something that is kept for `only`, or for everyone when that is absent. */
export function isOpenTo(role: Role, only?: Role): boolean {
	return only === undefined || only === role;
}

export const certificates = ["private", "instrument", "commercial", "cfi"] as const;
export type Certificate = (typeof certificates)[number];

type Course = {
	/** The progress check that ends each stage; stage 1 comes first. */
	checks: string[];
	/** The only models that the course is flown in. Absent means all. */
	models?: string[];
};

export type School = {
	name: string;
	/** Invented content, marked as such on every screen and printed page. */
	sample: boolean;
	revision: string;
	/** A calendar date, YYYY-MM-DD. */
	revisedOn: string;
	/** An address with `{id}` where an airplane's tracking id goes. */
	trackingUrl?: string;
	courses: Partial<Record<Certificate, Course>>;
	fleet: Fleet;
};

/** The date and readers' note of one government source that the build found. */
export type SourceEdition = { id: string; edition: string; note?: string };

export function isCourseFlownIn(school: School, certificate: Certificate, model: string): boolean {
	const course = school.courses[certificate];
	return course !== undefined && (course.models?.includes(model) ?? true);
}
