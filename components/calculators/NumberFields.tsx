import NumberField from "@/components/ui/NumberField";
import { type ByField, type Field, listFields } from "@/domain/calculators/form";
import { calculatorText } from "@/i18n/calculators";

type Props<Name extends string> = {
	fields: ByField<Name, Field>;
	labels: Record<Name, string>;
	hints?: ByField<Name, string>;
	typed: ByField<Name, string>;
	errors: ByField<Name, string>;
	onChange: (name: Name, entry: string) => void;
};

/** The inputs for fields that `readFields` reads. */
export default function NumberFields<Name extends string>({
	fields,
	labels,
	hints,
	typed,
	errors,
	onChange,
}: Props<Name>) {
	return listFields(fields).map(([name, field]) => (
		<NumberField
			key={name}
			label={labels[name]}
			unit={field.unit}
			signed={field.min < 0}
			value={typed[name] ?? ""}
			placeholder={field.optional ? calculatorText.optional : undefined}
			hint={hints?.[name]}
			error={errors[name]}
			onChangeText={(entry) => onChange(name, entry)}
		/>
	));
}
