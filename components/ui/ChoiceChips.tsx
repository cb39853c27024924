import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import AppText from "./AppText";
import Chip from "./Chip";
import Cluster from "./Cluster";

type Props<Value> = {
	label: string;
	options: readonly Value[];
	value: Value | undefined;
	nameOf: (value: Value) => string;
	onChange: (value: Value) => void;
};

/** One choice among a few, under a label. */
export default function ChoiceChips<Value extends string | number | boolean>({
	label,
	options,
	value,
	nameOf,
	onChange,
}: Props<Value>) {
	return (
		<View style={styles.field}>
			<AppText variant="label">{label}</AppText>
			<Cluster role="radiogroup" aria-label={label}>
				{options.map((option) => (
					<Chip
						key={String(option)}
						role="radio"
						label={nameOf(option)}
						active={option === value}
						onPress={() => onChange(option)}
					/>
				))}
			</Cluster>
		</View>
	);
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
