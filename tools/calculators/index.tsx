import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import NumberField from "@/components/ui/NumberField";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { type CalculatorId, calculators } from "@/domain/calculators/calculators";
import { calculate, type Field, type FieldName, fieldsOf } from "@/domain/calculators/form";
import { useAirplane } from "@/hooks/useAirplane";
import { calculatorText as text } from "@/i18n/calculators";

/** The one form that every calculator shares. Its tool id says which it is. */
export default function CalculatorForm() {
	const { id } = useLocalSearchParams<{ id: CalculatorId }>();
	const airplane = useAirplane();
	const [typed, setTyped] = useState<Partial<Record<FieldName, string>>>({});

	const known = ({ figure }: Field): string => {
		const quantity = figure && airplane.figures[figure.key]?.quantity;
		return quantity && quantity.unit === figure.unit && quantity.low === quantity.high
			? String(quantity.low)
			: "";
	};
	const fields = fieldsOf(calculators[id]);
	const entries = Object.fromEntries(
		fields.map(([name, field]) => [name, typed[name] ?? known(field)]),
	);
	const { errors, answers, refusal } = calculate(calculators[id], entries);

	return (
		<Page>
			<AppText color="muted">{text.tools[id].hint}</AppText>
			{fields.map(([name, field]) => (
				<NumberField
					key={name}
					label={text.fields[name]}
					unit={field.unit}
					signed={field.min < 0}
					value={entries[name] ?? ""}
					placeholder={field.optional ? text.optional : undefined}
					hint={
						typed[name] === undefined && known(field)
							? text.fromAirplane(airplane.model)
							: undefined
					}
					error={errors[name]}
					onChangeText={(entry) => setTyped({ ...typed, [name]: entry })}
				/>
			))}
			{refusal ? <Banner tone="caution" message={refusal} /> : null}
			{answers && (
				<Section title={text.result}>
					<RowGroup>
						{answers.map(({ label, value, warning }) => (
							<Row
								key={label}
								label={label}
								value={value}
								icon={warning ? "warning-outline" : undefined}
							/>
						))}
					</RowGroup>
				</Section>
			)}
		</Page>
	);
}
