import type { FlashListRef } from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { type RefObject, useRef } from "react";
import { Platform } from "react-native";

type Spot = { index: number; viewOffset: number };

/**
 * A browser takes a covered screen out of the layout, and the list then forgets its rows' heights.
 * This returns it to the same line when the screen comes back. Call the result on each scroll.
 */
export function useKeptSpot<Item>(list: RefObject<FlashListRef<Item> | null>): () => void {
	const spot = useRef<Spot>(undefined);
	const inFront = useRef(false);

	useFocusEffect(() => {
		const returning = !inFront.current && Platform.OS === "web";
		const restore = async () => {
			if (returning && spot.current)
				await list.current?.scrollToIndex({ ...spot.current, animated: false });
			inFront.current = true;
		};
		const frame = requestAnimationFrame(restore);
		return () => {
			cancelAnimationFrame(frame);
			inFront.current = false;
		};
	});

	return () => {
		const rows = list.current;
		if (!rows || !inFront.current) return;
		const index = rows.getFirstVisibleIndex();
		const top = (rows.getLayout(index)?.y ?? 0) + rows.getFirstItemOffset();
		spot.current = { index, viewOffset: rows.getAbsoluteLastScrollOffset() - top };
	};
}
