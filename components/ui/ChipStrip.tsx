import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "@/constants/layout";

/** One row of chips that scrolls sideways, out to the edges of a padded screen. */
export default function ChipStrip({ label, children }: { label: string; children: ReactNode }) {
	return (
		<ScrollView
			horizontal
			role="group"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.strip}
			contentContainerStyle={styles.chips}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
	chips: { gap: space.sm, paddingHorizontal: space.lg, alignItems: "center" },
});
