import type { Section } from "@/domain/library/types";

const NOTED = 1;
const OTHER_OPERATORS = 0.6;

/** How much of a student pilot's reading each stretch of the library is. The first pattern that fits decides. */
const PRIORS: [RegExp, number][] = [
	[/^14 CFR (91\.([5-8]\d\d|1\d{3})$|61\.[34]\d\d$|(61|91) )/, 0.7],
	[/^AIM (1[01]\b|4-[67]\b|Appendix)/, 0.7],
	[/^(14 CFR (1|43|61|67|68|91|141)|49 CFR (830|1552))\b|^AIM/, 0.88],
	[/^PCG .*\[ICAO\]/, 0.65],
	[/^PCG/, 0.8],
	[/^(14 CFR (21|39|45|47|71|73|93|95|97|99|105|119)|49 CFR 1540)\b/, 0.7],
	[/^14 CFR (2[5-9]|3[1-8])\b/, 0.5],
];

export function priorOf({ id, title }: Pick<Section, "id" | "title">, noted: boolean): number {
	if (noted) return NOTED;
	if (/^\[?Reserved\]?$/i.test(title)) return OTHER_OPERATORS;
	return PRIORS.find(([pattern]) => pattern.test(id))?.[1] ?? OTHER_OPERATORS;
}
