import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { showInWidget } from "@/device/homeWidget";
import { readDueForecast } from "@/hooks/readDueForecast";
import { progressQuery } from "@/hooks/studyQueries";
import { useAirplane } from "@/hooks/useAirplane";
import { useStudyStore } from "@/store/useStudyStore";

const QUIET_MS = 3000;

/** Hands the widget a new forecast after a change has settled, and when the app is left or resumed. */
export default function WidgetFeed() {
	const airplane = useAirplane();
	const newPerDay = useStudyStore((state) => state.newPerDay);
	const progress = useQuery(progressQuery).data;

	// biome-ignore lint/correctness/useExhaustiveDependencies: the forecast reads the limit itself, and must follow it
	useEffect(() => {
		if (!progress) return;
		const publish = () => readDueForecast(airplane).then(showInWidget).catch(console.warn);
		const timer = setTimeout(publish, QUIET_MS);
		const leaving = AppState.addEventListener("change", publish);
		return () => {
			clearTimeout(timer);
			leaving.remove();
		};
	}, [airplane, progress, newPerDay]);

	return null;
}
