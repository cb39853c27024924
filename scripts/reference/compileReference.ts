import { join } from "node:path";
import type { ZodType } from "zod";
import type { ReferenceDocuments } from "@/domain/reference/types";
import { checkCitations } from "@/scripts/school/checkRuleCitations";
import { REFERENCE_DIR } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { readYaml } from "@/scripts/shared/readYaml";
import {
	flashcardsSchema,
	icingAdviceSchema,
	lightSignalsSchema,
	radioScenesSchema,
} from "./schemas";

/** Reads and checks the content that every school's reference and practice tools share. */
export function compileReference(
	problems: Problems,
	dir = REFERENCE_DIR,
): Omit<ReferenceDocuments, "safetyReports"> | undefined {
	const read = <Value>(name: string, schema: ZodType<Value>) =>
		readYaml(join(dir, name), schema, problems);
	const signals = read("light-signals.yaml", lightSignalsSchema);
	const cards = read("flashcards.yaml", flashcardsSchema);
	const icing = read("induction-icing.yaml", icingAdviceSchema);
	const scenes = read("radio-scenes.yaml", radioScenesSchema);
	if (!signals || !cards || !icing || !scenes) return undefined;

	const citing = [
		{ rules: signals.value.rules, place: signals.placeOf("rules") },
		...[cards, scenes].flatMap(({ value, placeOf }) =>
			value.map(({ rules }, index) => ({ rules, place: placeOf(index, "rules") })),
		),
	];
	checkCitations(
		citing.flatMap(({ rules, place }) => rules.map((citation) => ({ citation, place }))),
		problems,
	);
	return {
		lightSignals: signals.value,
		flashcards: cards.value,
		icingAdvice: icing.value,
		radioScenes: scenes.value,
	};
}
