import type { Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { READING_WIDTH, space } from "@/constants/layout";
import { entrance } from "@/device/entrance";

/** A screen that scrolls, at a width that reads well, clear of the keyboard and the home bar. */
export default function Page(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<ScrollView
			{...entrance}
			tabIndex={0}
			keyboardShouldPersistTaps="handled"
			automaticallyAdjustKeyboardInsets
			contentContainerStyle={[styles.content, { paddingBottom: space.huge + bottom }]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	content: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		padding: space.lg,
		gap: space.xl,
	},
});
