import { type RefObject, useLayoutEffect, useRef } from "react";
import type { ScrollView, ScrollViewProps, ViewStyle } from "react-native";

// A browser's own anchoring is off at the very top, and absent from Safari.
const KEPT = { style: { overflowAnchor: "none" } as ViewStyle };

export function useKeptPlace(
	scroller: RefObject<ScrollView | null>,
	firstKey: number,
): ScrollViewProps {
	const earlier = useRef<HTMLElement>(undefined);
	// biome-ignore lint/correctness/useExhaustiveDependencies: the key is the occasion
	useLayoutEffect(() => {
		const view: HTMLElement = scroller.current?.getScrollableNode();
		const first: HTMLElement = scroller.current?.getInnerViewNode().firstElementChild;
		if (earlier.current) view.scrollBy(0, earlier.current.offsetTop - first.offsetTop);
		earlier.current = first;
	}, [scroller, firstKey]);
	return KEPT;
}
