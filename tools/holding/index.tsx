import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import NumberFields from "@/components/calculators/NumberFields";
import ChoiceChips from "@/components/ui/ChoiceChips";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { SPLIT_WIDTH } from "@/constants/layout";
import { type ByField, readFields } from "@/domain/calculators/form";
import { formatQuantity } from "@/domain/fleet/quantity";
import { type Hold, turnDirections } from "@/domain/holding/entry";
import { entryFields, INBOUND_SECONDS, windFields } from "@/domain/holding/form";
import { useAirplane } from "@/hooks/useAirplane";
import { holdingText as text } from "@/i18n/holding";
import HoldPlan from "./HoldPlan";

type Name = keyof typeof text.fields;

export default function HoldingPlanner() {
	const wide = useWindowDimensions().width >= SPLIT_WIDTH;
	const holdingSpeed = useAirplane().figures.Vinstrument?.quantity;
	const [typed, setTyped] = useState<ByField<Name, string>>({});
	const [turns, setTurns] = useState<Hold["turns"]>("right");
	const [inboundSeconds, setInboundSeconds] = useState<(typeof INBOUND_SECONDS)[number]>(60);

	const arrival = readFields(entryFields, typed);
	const air = readFields(windFields, typed);
	const hold = arrival.values && { inboundDeg: arrival.values.inbound, turns };
	const flight = hold &&
		air.values && {
			...hold,
			inboundSeconds,
			trueAirspeedKt: air.values.trueAirspeed,
			wind: { fromDeg: air.values.windFrom, speedKt: air.values.windSpeed },
		};
	const form = {
		labels: text.fields,
		hints: {
			...text.hints,
			trueAirspeed: holdingSpeed && text.holdingSpeed(formatQuantity(holdingSpeed)),
		},
		typed,
		onChange: (name: Name, entry: string) => setTyped({ ...typed, [name]: entry }),
	};

	const inputs = (
		<>
			<NumberFields {...form} fields={entryFields} errors={arrival.errors} />
			<ChoiceChips
				label={text.turnsLabel}
				options={turnDirections}
				value={turns}
				nameOf={(option) => text.turns[option]}
				onChange={setTurns}
			/>
			<NumberFields {...form} fields={windFields} errors={air.errors} />
			<ChoiceChips
				label={text.altitude}
				options={INBOUND_SECONDS}
				value={inboundSeconds}
				nameOf={(option) => text.altitudes[option]}
				onChange={setInboundSeconds}
			/>
		</>
	);
	const plan =
		hold && arrival.values ? (
			<HoldPlan hold={hold} headingDeg={arrival.values.heading} flight={flight} />
		) : (
			<EmptyState icon="repeat-outline" title={text.needsCourse} />
		);

	return wide ? (
		<View style={styles.columns}>
			<Page style={styles.column}>{inputs}</Page>
			<Page style={styles.column}>{plan}</Page>
		</View>
	) : (
		<Page>
			{inputs}
			{plan}
		</Page>
	);
}

const styles = StyleSheet.create({
	columns: { flex: 1, flexDirection: "row" },
	column: { flex: 1 },
});
