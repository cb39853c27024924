import { router } from "expo-router";
import { variantName } from "@/domain/fleet/airplanes";
import { compareText } from "@/i18n/compare";
import { showNotice } from "@/store/useNoticeStore";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import { afterPaint } from "./afterPaint";
import { chooseAirplane, useAirplane, useAirplanes } from "./useAirplane";

/** Chooses another airplane, and offers the comparison if its numbers can differ. */
export function useAirplaneChange(): (tail: string) => void {
	const current = useAirplane();
	const airplanes = useAirplanes();
	return (tail) => {
		const next = airplanes.find((airplane) => airplane.tail === tail) ?? current;
		const [from, to] = [variantName(current), variantName(next)];
		chooseAirplane(next.tail);
		if (from === to) return;
		usePreferenceStore.setState({ previousTail: current.tail });
		const offer = {
			message: compareText.offer(from, to),
			action: {
				label: compareText.seeChanges,
				run: () => router.push({ pathname: "/compare", params: { from: current.tail } }),
			},
		};
		// After the frame that shows the new numbers.
		afterPaint(() => showNotice(offer));
	};
}
