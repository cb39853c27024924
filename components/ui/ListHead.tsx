import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { READING_WIDTH, space } from "@/constants/layout";

/** The search box and chips that stay put above a `CardList`. */
export default function ListHead({ children }: { children: ReactNode }) {
	return <View style={styles.head}>{children}</View>;
}

const styles = StyleSheet.create({
	head: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
	},
});
