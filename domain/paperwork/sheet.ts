import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { type Certificate, certificates } from "@/domain/school";

const forms = ["flightReview", "ipc", "endOfCourse", "stageCheck"] as const;
export type Form = (typeof forms)[number];

export const parts = ["61", "141"] as const;
export type Part = (typeof parts)[number];

/** One form, filled in for one person. Dates and entries are kept as typed. */
export type Sheet = {
	form: Form;
	student: string;
	date: string;
	certificate: Certificate;
	part: Part;
	multiengine: boolean;
	ticks: string[];
	entries: Record<string, string>;
	remarks: string;
};

export const sheetKind = defineRecord<Sheet>("instructorSheet", () =>
	z.object({
		form: z.enum(forms),
		student: z.string(),
		date: z.string(),
		certificate: z.enum(certificates),
		part: z.enum(parts),
		multiengine: z.boolean(),
		ticks: z.array(z.string()),
		entries: z.record(z.string(), z.string()),
		remarks: z.string(),
	}),
);

export function newSheet(form: Form, date: string): Sheet {
	const course = { certificate: "private", part: "61", multiengine: false } as const;
	return { form, student: "", date, ...course, ticks: [], entries: {}, remarks: "" };
}

export function isForCourse({ form }: Sheet): boolean {
	return form === "endOfCourse" || form === "stageCheck";
}
