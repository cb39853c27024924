import { type Href, router } from "expo-router";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { SPLIT_WIDTH } from "@/constants/layout";

export type Selection = {
	id?: string;
	wide: boolean;
	open: (id: string) => void;
	close: () => void;
};

/** What a `SplitView` shows beside its list. In a narrow window, `open` goes to the item's own route. */
export function useSelection(routeOf: (id: string) => Href): Selection {
	const wide = useWindowDimensions().width >= SPLIT_WIDTH;
	const [id, setId] = useState<string>();
	return {
		id,
		wide,
		open: (next) => (wide ? setId(next) : router.push(routeOf(next))),
		close: () => setId(undefined),
	};
}
