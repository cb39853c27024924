import { type ByField, type Field, readFields } from "@/domain/calculators/form";
import { formatQuantity } from "@/domain/fleet/quantity";
import { windComponents } from "@/domain/flight/windTriangle";
import { calculatorText } from "@/i18n/calculators";
import { minimumsText as text } from "@/i18n/minimums";
import type { PersonalMinimums } from "./minimums";

export type ConditionName = keyof typeof text.conditions;

export type Circumstances = { noCeiling: boolean; variableWind: boolean; night: boolean };

type Finding = { label: string; comparison: string; within: boolean };

export type ConditionCheck = {
	errors: ByField<ConditionName, string>;
	findings?: Finding[];
	/** Said beside the findings, since the minimums hold no limit for it. */
	tailwind?: string;
};

const direction: Field = { unit: "°", min: 0, max: 360 };
const wind: Field = { unit: "kt", min: 0, max: 200 };

export function conditionFields({
	noCeiling,
	variableWind,
}: Circumstances): ByField<ConditionName, Field> {
	return {
		...(!noCeiling && { ceiling: { unit: "ft AGL", min: 0, max: 60_000, whole: true } }),
		visibility: { unit: "SM", min: 0, max: 100 },
		...(!variableWind && { runwayHeading: direction, windFrom: direction }),
		windSpeed: wind,
		gust: { ...wind, optional: true },
	};
}

export function formatMeasure(value: number, unit: string): string {
	return formatQuantity({ low: value, high: value, unit });
}

/** So that a wind just over a limit never reads as equal to it. */
function roundUp(knots: number): number {
	return Math.ceil(knots * 10 - 1e-9) / 10;
}

function atLeast(label: string, value: number, minimum: number, unit: string): Finding {
	const comparison = text.againstMinimum(formatMeasure(value, unit), formatMeasure(minimum, unit));
	return { label, comparison, within: value >= minimum };
}

function atMost(label: string, knots: number, limit: number): Finding {
	const comparison = text.againstLimit(
		formatMeasure(roundUp(knots), "kt"),
		formatMeasure(limit, "kt"),
	);
	return { label, comparison, within: roundUp(knots) <= limit };
}

/** A value equal to a minimum is within it. Both wind limits are held against the gust. */
export function checkConditions(
	minimums: PersonalMinimums,
	circumstances: Circumstances,
	typed: ByField<ConditionName, string>,
): ConditionCheck {
	const { noCeiling, variableWind, night } = circumstances;
	const { values, errors } = readFields(conditionFields(circumstances), typed);
	if (!values) return { errors };
	const { ceiling, visibility, runwayHeading, windFrom, windSpeed, gust } = values;
	if (gust < windSpeed) return { errors: { gust: calculatorText.gustTooLow } };

	const gusty = gust > windSpeed;
	const speedKt = gusty ? gust : windSpeed;
	const named = (label: string) => (gusty ? calculatorText.inGusts(label) : label);
	const { crosswindKt, headwindKt } = variableWind
		? { crosswindKt: speedKt, headwindKt: 0 }
		: windComponents(runwayHeading, { fromDeg: windFrom, speedKt });
	const labels = text.findings;
	return {
		errors,
		findings: [
			noCeiling
				? { label: labels.ceiling, comparison: text.noCeiling, within: true }
				: atLeast(labels.ceiling, ceiling, minimums.ceilingFt, "ft"),
			atLeast(labels.visibility, visibility, minimums.visibilitySm, "SM"),
			atMost(named(labels.wind), speedKt, minimums.maxWindKt),
			atMost(named(labels.crosswind), Math.abs(crosswindKt), minimums.maxCrosswindKt),
			{
				label: night ? text.night : text.day,
				comparison: text.yourNightRule(minimums.nightAllowed),
				within: !night || minimums.nightAllowed,
			},
		],
		tailwind: headwindKt < 0 ? text.tailwind(formatMeasure(roundUp(-headwindKt), "kt")) : undefined,
	};
}
