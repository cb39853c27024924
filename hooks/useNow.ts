import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The time, to the minute or a finer step, for as long as the screen is in front. */
export function useNow(stepMs = MINUTE_MS): number {
	const [now, setNow] = useState(Date.now);
	useFocusEffect(
		useCallback(() => {
			const tick = () => {
				const time = Date.now();
				setNow((shown) => (Math.abs(time - shown) < stepMs / 2 ? shown : time));
			};
			tick();
			const timer = setInterval(tick, stepMs);
			const waking = AppState.addEventListener("change", tick);
			return () => {
				clearInterval(timer);
				waking?.remove();
			};
		}, [stepMs]),
	);
	return now;
}
