import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { corner } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

type Props = { marked?: boolean; selected?: boolean; children: ReactNode };

/** A list card's border and accent bar. */
export default function ListCardFrame({ marked, selected, children }: Props) {
	const palette = usePalette();
	const colors = {
		backgroundColor: selected ? palette.accentSoft : palette.card,
		borderColor: selected ? palette.accent : palette.border,
	};
	return (
		<View style={[styles.frame, colors]}>
			<View style={[styles.bar, { backgroundColor: marked ? palette.accent : palette.border }]} />
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		overflow: "hidden",
		borderWidth: 1,
		borderRadius: corner.card,
	},
	bar: { width: 4, alignSelf: "stretch" },
});
