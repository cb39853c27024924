import { useEffect, useState } from "react";
import type Swipe from "@/components/ui/Swipe";
import { useAnimatedParts } from "@/components/ui/useAnimatedParts";

const LONGEST_PRESS_MS = 1500;

type LateSwipe = { Swipe?: typeof Swipe; watchTouches: () => false };

/** Rows are built again when they take up their swipe, which would lose a press, so that waits for it to end. */
export function useLateSwipe(): LateSwipe {
	const loaded = useAnimatedParts()?.Swipe;
	const [touches, setTouches] = useState(0);
	const shown = touches === 0 ? loaded : undefined;

	useEffect(() => {
		if (touches === 0) return;
		const timer = setTimeout(() => setTouches(0), LONGEST_PRESS_MS);
		return () => clearTimeout(timer);
	}, [touches]);

	return {
		Swipe: shown,
		watchTouches: () => {
			if (!shown) setTouches(touches + 1);
			return false;
		},
	};
}
