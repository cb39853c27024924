import type { Airplane } from "@/domain/fleet/types";
import { chooseTemplate, holds } from "@/domain/templates/branching";
import { renderTemplate } from "@/domain/templates/render";
import { spacedWords, wordsOf } from "@/domain/words";
import type { Procedure } from "./types";

/** Spellings that every school's pilots use. A procedure's own names are in its `keywords`. */
const SPELLINGS: [RegExp, string][] = [
	[/ (x ?wind|xw|cross wind)(?= )/g, " crosswind"],
	[/ (take off|tkof|t o)(?= )/g, " takeoff"],
	[/ ldg(?= )/g, " landing"],
	[/ (x ?country|xc)(?= )/g, " cross country"],
	[/ goaround(?= )/g, " go around"],
	[/ runup(?= )/g, " run up"],
	[/ pre flight(?= )/g, " preflight"],
	[/ (short|soft)field(?= )/g, " $1 field"],
	[/ wx(?= )/g, " weather"],
	[/ (and|n|a|an|the|to|of|how|do|i)(?= )/g, ""],
];

function searchable(text: string): string {
	return SPELLINGS.reduce(
		(spaced, [pattern, plain]) => spaced.replace(pattern, plain),
		spacedWords(text),
	);
}

const names = new WeakMap<Procedure, { title: string; keywords: string[]; all: string }>();
const fixedTexts = new Map<string, string>();
const bodies = new WeakMap<Airplane, Map<Procedure, string>>();

function remembered<Key, Value>(
	cache: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
	key: Key,
	make: () => Value,
): Value {
	const known = cache.get(key);
	if (known !== undefined) return known;
	const value = make();
	cache.set(key, value);
	return value;
}

function namesOf(procedure: Procedure) {
	return remembered(names, procedure, () => {
		const title = searchable(procedure.title);
		const keywords = [...procedure.keywords, ...procedure.acs].map(searchable);
		return { title, keywords, all: [title, ...keywords].join("|") };
	});
}

/** The steps as this airplane's pilot reads them. Texts that airplanes share are prepared once. */
function bodyOf(procedure: Procedure, airplane: Airplane): string {
	return remembered(
		remembered(bodies, airplane, () => new Map()),
		procedure,
		() =>
			procedure.steps
				.map(({ when, text }) => {
					const template = (holds(when, airplane) && chooseTemplate(text, airplane)) || "";
					const read = template.includes("{") ? renderTemplate(template, airplane).text : template;
					return remembered(fixedTexts, read, () => searchable(read));
				})
				.join("|"),
	);
}

/** Scores procedures for a query: titles over pilots' names for them, over step text. 0 is no match. */
export function procedureScorer(
	query: string,
	airplane: Airplane,
): (procedure: Procedure) => number {
	const typed = wordsOf(searchable(query));
	if (typed.length === 0) return () => 1;
	const phrase = ` ${typed.join(" ")}`;
	const whole = `${phrase} `;
	// Words match by their start, so dropping a plural's "s" finds both forms.
	const starts = typed.map((word) => ` ${word.length > 3 ? word.replace(/s$/, "") : word}`);
	const hasAll = (text: string) => starts.every((start) => text.includes(start));
	return (procedure) => {
		const { title, keywords, all } = namesOf(procedure);
		if (title === whole) return 9;
		if (title.includes(whole)) return 8;
		if (keywords.includes(whole)) return 7;
		if (hasAll(title)) return 6;
		if (all.includes(phrase)) return 5;
		if (hasAll(all)) return 4;
		const body = bodyOf(procedure, airplane);
		if (body.includes(phrase)) return 3;
		return starts.every((start) => body.includes(start) || all.includes(start)) ? 2 : 0;
	};
}
