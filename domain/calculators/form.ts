import { formatNumber, parseNumber } from "@/domain/numbers";
import { calculatorText as text } from "@/i18n/calculators";

export type FieldName = keyof typeof text.fields;

export type ByField<Name extends string, Value> = Partial<Record<Name, Value>>;

export type Field = {
	unit: string;
	min: number;
	max: number;
	optional?: boolean;
	whole?: boolean;
	/** The airplane's figure that fills it in, when that is in the same unit. */
	figure?: { key: string; unit: string };
};

export type Answer = { label: string; value: string; warning?: boolean };

/** An optional field left empty is NaN. A string returned says why there is no solution. */
export type Calculator = {
	fields: ByField<FieldName, Field>;
	solve: (values: Record<FieldName, number>) => Answer[] | string;
};

export type Outcome = {
	errors: ByField<FieldName, string>;
	answers?: Answer[];
	refusal?: string;
};

export function listFields<Name extends string>(fields: ByField<Name, Field>): [Name, Field][] {
	return Object.entries(fields) as [Name, Field][];
}

function complaint({ min, max, whole }: Field, value: number | undefined): string | undefined {
	const end = (limit: number) => formatNumber(limit, Number.isInteger(limit) ? 0 : 1);
	if (value === undefined) return text.notANumber;
	if (value < min || value > max) return text.outOfRange(end(min), end(max));
	return whole && !Number.isInteger(value) ? text.notWhole : undefined;
}

/** There are values only when every field that is needed holds a number in its range. */
export function readFields<Name extends string>(
	fields: ByField<Name, Field>,
	typed: ByField<NoInfer<Name>, string>,
): { errors: ByField<Name, string>; values?: Record<Name, number> } {
	const errors: ByField<Name, string> = {};
	const values = {} as Record<Name, number>;
	let complete = true;
	for (const [name, field] of listFields(fields)) {
		const entry = typed[name]?.trim() ?? "";
		const value = parseNumber(entry);
		values[name] = value ?? Number.NaN;
		const error = entry && complaint(field, value);
		if (error) errors[name] = error;
		complete &&= entry ? !error : field.optional === true;
	}
	return complete ? { errors, values } : { errors };
}

export function calculate(calculator: Calculator, typed: ByField<FieldName, string>): Outcome {
	const { errors, values } = readFields(calculator.fields, typed);
	if (!values) return { errors };
	const solution = calculator.solve(values);
	return typeof solution === "string"
		? { errors, refusal: solution }
		: { errors, answers: solution };
}
