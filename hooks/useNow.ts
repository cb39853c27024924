import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

/** The time, to the minute, for as long as the screen is in front. */
export function useNow(): number {
	const [now, setNow] = useState(Date.now);
	useFocusEffect(
		useCallback(() => {
			const tick = () => {
				const time = Date.now();
				setNow((shown) => (Math.abs(time - shown) < MINUTE_MS / 2 ? shown : time));
			};
			tick();
			const timer = setInterval(tick, MINUTE_MS);
			const waking = AppState.addEventListener("change", tick);
			return () => {
				clearInterval(timer);
				waking?.remove();
			};
		}, []),
	);
	return now;
}
