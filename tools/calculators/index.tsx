import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import NumberFields from "@/components/calculators/NumberFields";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { type CalculatorId, calculators } from "@/domain/calculators/calculators";
import { calculate, type Field, type FieldName, listFields } from "@/domain/calculators/form";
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
	const fields = listFields(calculators[id].fields);
	const entries = Object.fromEntries(
		fields.map(([name, field]) => [name, typed[name] ?? known(field)]),
	);
	const hints = Object.fromEntries(
		fields
			.filter(([name, field]) => typed[name] === undefined && known(field))
			.map(([name]) => [name, text.fromAirplane(airplane.model)]),
	);
	const { errors, answers, refusal } = calculate(calculators[id], entries);

	return (
		<Page>
			<AppText color="muted">{text.tools[id].hint}</AppText>
			<NumberFields
				fields={calculators[id].fields}
				labels={text.fields}
				hints={hints}
				typed={entries}
				errors={errors}
				onChange={(name, entry) => setTyped({ ...typed, [name]: entry })}
			/>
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
