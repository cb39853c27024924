import { useState } from "react";
import { StyleSheet, View } from "react-native";
import NumberFields from "@/components/calculators/NumberFields";
import Banner from "@/components/ui/Banner";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Pill from "@/components/ui/Pill";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { space } from "@/constants/layout";
import type { ByField } from "@/domain/calculators/form";
import {
	type Circumstances,
	type ConditionName,
	checkConditions,
	conditionFields,
} from "@/domain/minimums/check";
import type { PersonalMinimums } from "@/domain/minimums/minimums";
import { minimumsText as text } from "@/i18n/minimums";

const ORDINARY: Circumstances = { noCeiling: false, variableWind: false, night: false };

export default function TodayCheck({ minimums }: { minimums: PersonalMinimums }) {
	const [typed, setTyped] = useState<ByField<ConditionName, string>>({});
	const [circumstances, setCircumstances] = useState(ORDINARY);
	const { errors, findings, tailwind } = checkConditions(minimums, circumstances, typed);
	const allWithin = findings?.every(({ within }) => within);

	return (
		<>
			<Section title={text.today} hint={text.todayHint}>
				<Cluster>
					{(Object.keys(ORDINARY) as (keyof Circumstances)[]).map((name) => (
						<Chip
							key={name}
							label={text.circumstances[name]}
							active={circumstances[name]}
							onPress={() => setCircumstances({ ...circumstances, [name]: !circumstances[name] })}
						/>
					))}
				</Cluster>
			</Section>
			<NumberFields
				fields={conditionFields(circumstances)}
				labels={text.conditions}
				hints={{
					...text.hints,
					windSpeed: circumstances.variableWind ? text.variableCounts : undefined,
				}}
				typed={typed}
				errors={errors}
				onChange={(name, entry) => setTyped({ ...typed, [name]: entry })}
			/>
			{findings ? (
				<>
					<Hero
						tone={allWithin ? "good" : "danger"}
						title={allWithin ? text.allWithin : text.someOutside}
						hint={text.onlyYours}
					/>
					{tailwind ? <Banner tone="caution" message={tailwind} /> : null}
					<RowGroup>
						{findings.map(({ label, comparison, within }) => (
							<Row
								key={label}
								label={label}
								hint={comparison}
								actions={
									<View style={styles.verdict}>
										<Pill
											tone={within ? "good" : "danger"}
											label={within ? text.within : text.outside}
										/>
									</View>
								}
							/>
						))}
					</RowGroup>
				</>
			) : (
				<Banner tone="muted" message={text.incomplete} />
			)}
		</>
	);
}

const styles = StyleSheet.create({ verdict: { paddingRight: space.lg } });
