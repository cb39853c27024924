import { z } from "zod";
import { scenePlaceholders } from "@/domain/reference/radio";
import {
	beamColors,
	type Flashcard,
	fieldKinds,
	type IcingAdvice,
	type LightSignal,
	type LightSignals,
	type RadioScene,
} from "@/domain/reference/types";
import { idSchema, textSchema, wordingSchema } from "@/scripts/shared/schemas";
import { drawMarking, markingNames } from "./markings";
import { drawSign, PANEL } from "./signs";

const BEATS = 5;
const COLOR = `(${beamColors.join("|")})`;
const SIGNAL_NAME = new RegExp(
	`^(?:(?:Steady|Flashing) ${COLOR}|Alternating ${COLOR} and ${COLOR})$`,
);

const rules = z.array(textSchema).min(1);

function listWithIds<Item extends { id: string }>(item: z.ZodType<Item>): z.ZodType<Item[]> {
	return z
		.array(item)
		.min(1)
		.superRefine((items, context) => {
			for (const [index, { id }] of items.entries()) {
				if (items.findIndex((other) => other.id === id) < index)
					context.addIssue({
						code: "custom",
						path: [index, "id"],
						message: `"${id}" appears twice`,
					});
			}
		});
}

/** The picture is made from the name, so that the two cannot disagree. */
function beatsOf(name: string): LightSignal["beats"] {
	const colors = name.match(new RegExp(COLOR, "g")) as LightSignal["beats"];
	const cycle: LightSignal["beats"] = name.startsWith("Flashing") ? [...colors, "off"] : colors;
	return Array.from({ length: BEATS }, (_, beat) => cycle[beat % cycle.length] ?? "off");
}

export const lightSignalsSchema: z.ZodType<LightSignals> = z.strictObject({
	signals: z.array(
		z
			.strictObject({
				name: z.string().regex(SIGNAL_NAME, 'write it like "Steady green"'),
				ground: textSchema,
				flight: textSchema,
			})
			.transform((signal) => ({ ...signal, beats: beatsOf(signal.name) })),
	),
	notes: z.array(textSchema),
	rules,
});

export const flashcardsSchema = listWithIds<Flashcard>(
	z
		.strictObject({
			id: idSchema,
			sign: z
				.array(z.string().regex(PANEL, 'write a kind of panel and its legend, like "location B"'))
				.min(1)
				.optional(),
			marking: z.enum(markingNames).optional(),
			looks: textSchema,
			name: textSchema,
			meaning: textSchema,
			rules,
		})
		.refine(({ sign, marking }) => !sign !== !marking, "give either a sign or a marking")
		.transform(({ sign = [], marking, ...card }) => ({
			...card,
			kind: marking ? "marking" : "sign",
			drawing: marking ? drawMarking(marking) : drawSign(sign),
		})),
);

export const icingAdviceSchema: z.ZodType<IcingAdvice> = z.strictObject({
	lines: z.array(wordingSchema).min(1),
});

const PLACEHOLDER = new RegExp(`\\{(${scenePlaceholders.join("|")})\\}`, "g");
const sceneText = textSchema.refine(
	(text) => !/[{}]/.test(text.replace(PLACEHOLDER, "")),
	`the only placeholders are ${scenePlaceholders.map((key) => `{${key}}`).join(", ")}`,
);
const radioCall = sceneText.refine(
	(text) => !/\d/.test(text),
	"a call holds no digits: write numbers as they are said, and invent no frequency",
);

export const radioScenesSchema = listWithIds<RadioScene>(
	z.strictObject({
		id: idSchema,
		field: z.enum(fieldKinds),
		title: textSchema,
		situation: sceneText,
		heard: radioCall.optional(),
		say: radioCall,
		why: sceneText,
		rules,
	}),
);
