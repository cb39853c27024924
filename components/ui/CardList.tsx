import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { READING_WIDTH, space } from "@/constants/layout";

const KEEP_NO_POSITION = { disabled: true };

function Gap() {
	return <View style={styles.gap} />;
}

/** A long list of cards. Only the rows in view are drawn, and they are reused. */
export default function CardList<Item>(
	props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
	const { bottom } = useSafeAreaInsets();
	return (
		<View style={styles.bounds}>
			<FlashList
				keyboardShouldPersistTaps="handled"
				automaticallyAdjustKeyboardInsets
				maintainVisibleContentPosition={KEEP_NO_POSITION}
				ItemSeparatorComponent={Gap}
				contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.huge + bottom }}
				{...props}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bounds: { flex: 1, width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
	gap: { height: space.sm },
});
