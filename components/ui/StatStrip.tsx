import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import type { Tone } from "@/constants/palette";
import AppText from "./AppText";
import Card from "./Card";

export type Stat = { label: string; value: string | number; tone?: Tone };

export default function StatStrip({ stats }: { stats: Stat[] }) {
	return (
		<Card style={styles.strip}>
			{stats.map(({ label, value, tone }) => (
				<View key={label} accessible style={styles.stat}>
					<AppText variant="title" color={tone} centered>
						{value}
					</AppText>
					<AppText variant="small" color="muted" centered>
						{label}
					</AppText>
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	strip: {
		flexDirection: "row",
		flexWrap: "wrap",
		paddingVertical: space.md,
		paddingHorizontal: space.sm,
	},
	stat: { flexGrow: 1, minWidth: 48, maxWidth: "100%" },
});
