import type { RefObject } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

const KEPT = { maintainVisibleContentPosition: { minIndexForVisible: 0 } };

/** A scroll view's props that keep its text still when a child is added above it, which `firstKey` announces. */
export function useKeptPlace(
	_scroller: RefObject<ScrollView | null>,
	_firstKey: number,
): ScrollViewProps {
	return KEPT;
}
