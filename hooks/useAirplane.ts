import { createContext, useContext } from "react";
import type { Airplane } from "@/domain/fleet/types";
import { usePreferenceStore } from "@/store/usePreferenceStore";

export const FleetContext = createContext<{ airplanes: Airplane[]; chosen?: Airplane }>({
	airplanes: [],
});

export function useAirplanes(): Airplane[] {
	return useContext(FleetContext).airplanes;
}

/** The chosen airplane. No screen is shown until there is one. */
export function useAirplane(): Airplane {
	const { chosen } = useContext(FleetContext);
	if (!chosen) throw new Error("No airplane is chosen.");
	return chosen;
}

export function chooseAirplane(tail: string): void {
	usePreferenceStore.setState({ tail });
}
