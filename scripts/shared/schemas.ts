import { format, isValid, parse } from "date-fns";
import { z } from "zod";
import { equipmentKeys, equipmentOptions } from "@/domain/fleet/equipment";
import type { Condition, Wording } from "@/domain/templates/branching";

export const textSchema = z
	.string({
		error: 'expected text (put it in quotation marks if it starts with "{" or holds ": ")',
	})
	.transform((text) => text.replace(/\s+/g, " ").trim())
	.pipe(z.string().min(1, "this is empty"));

export const idSchema = z
	.string()
	.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "use lower-case words joined by hyphens");

export const flagSchema = z.stringbool();

export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
	return z
		.preprocess((value) => (value === undefined || value === "" ? [] : value), z.array(item))
		.default([]);
}

function oneOrMore(item: z.ZodType<string>) {
	return z
		.preprocess((value) => (typeof value === "string" ? [value] : value), z.array(item).min(1))
		.optional();
}

export const conditionSchema: z.ZodType<Condition> = z.strictObject({
	...Object.fromEntries(
		equipmentKeys.map((key) => [key, oneOrMore(z.enum(equipmentOptions[key]))]),
	),
	base: oneOrMore(z.string().toUpperCase()),
});

const alternative = z.strictObject({ when: conditionSchema.optional(), text: textSchema });

/** Text, one `{when, text}`, or a list of those of which the first that fits is used. */
export const wordingSchema: z.ZodType<Wording> = z.union([
	textSchema,
	z.array(alternative).min(1),
	alternative.transform((only) => [only]),
]);

const DATE_SPELLINGS = [
	"yyyy-M-d",
	"yyyy/M/d",
	"MMMM d, yyyy",
	"MMMM d yyyy",
	"d MMMM yyyy",
	"d-MMM-yy",
	"d-MMM-yyyy",
	"M/d/yyyy",
	"d/M/yyyy",
	"M/d/yy",
	"d/M/yy",
	"d.M.yyyy",
];

/** A calendar date in any spelling that has only one reading, as YYYY-MM-DD. */
export const dateSchema = z.string().transform((text, context) => {
	const day = text.trim().replace(/[ T]\d{1,2}:\d\d.*$/, "");
	const readings = new Set(
		DATE_SPELLINGS.map((spelling) => parse(day, spelling, new Date()))
			.filter((date) => isValid(date) && date.getFullYear() > 1900)
			.map((date) => format(date, "yyyy-MM-dd")),
	);
	const [only] = readings;
	if (only && readings.size === 1) return only;
	const cause = only ? `could be ${[...readings].join(" or ")}` : "is not a date";
	context.addIssue({ code: "custom", message: `"${text}" ${cause}; write it as YYYY-MM-DD` });
	return z.NEVER;
});
