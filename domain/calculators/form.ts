import { formatNumber, parseNumber } from "@/domain/numbers";
import { calculatorText as text } from "@/i18n/calculators";

export type FieldName = keyof typeof text.fields;

export type Field = {
	unit: string;
	min: number;
	max: number;
	optional?: boolean;
	/** The airplane's figure that fills it in, when that is in the same unit. */
	figure?: { key: string; unit: string };
};

export type Answer = { label: string; value: string; warning?: boolean };

/** An optional field left empty is NaN. A string returned says why there is no solution. */
export type Calculator = {
	fields: Partial<Record<FieldName, Field>>;
	solve: (values: Record<FieldName, number>) => Answer[] | string;
};

export type Outcome = {
	errors: Partial<Record<FieldName, string>>;
	answers?: Answer[];
	refusal?: string;
};

export function fieldsOf({ fields }: Calculator): [FieldName, Field][] {
	return Object.entries(fields) as [FieldName, Field][];
}

/** There is a result only when every field that is needed holds a number in its range. */
export function calculate(
	calculator: Calculator,
	typed: Partial<Record<FieldName, string>>,
): Outcome {
	const errors: Outcome["errors"] = {};
	const values = {} as Record<FieldName, number>;
	let complete = true;
	for (const [name, { min, max, optional }] of fieldsOf(calculator)) {
		const entry = typed[name]?.trim() ?? "";
		const value = parseNumber(entry);
		values[name] = value ?? Number.NaN;
		if (entry === "") complete &&= optional === true;
		else if (value === undefined) errors[name] = text.notANumber;
		else if (value < min || value > max)
			errors[name] = text.outOfRange(
				...([min, max].map((end) => formatNumber(end, Number.isInteger(end) ? 0 : 1)) as [
					string,
					string,
				]),
			);
	}
	if (!complete || Object.keys(errors).length > 0) return { errors };
	const solution = calculator.solve(values);
	return typeof solution === "string"
		? { errors, refusal: solution }
		: { errors, answers: solution };
}
