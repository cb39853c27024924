import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import Card from "./Card";

/** Rows in one card, with a line between them. */
export default function RowGroup({ children }: { children: ReactNode }) {
	const line = { borderTopWidth: 1, borderTopColor: usePalette().border };
	return (
		<Card style={styles.group}>
			<View style={styles.rows}>
				{Children.map(children, (row) => row && <View style={line}>{row}</View>)}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	group: { padding: 0, overflow: "hidden" },
	// The first row's line is tucked under the card's border.
	rows: { marginTop: -1 },
});
