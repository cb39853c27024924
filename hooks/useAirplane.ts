import { createContext, useContext } from "react";
import type { Airplane } from "@/domain/fleet/types";
import { usePreferenceStore } from "@/store/usePreferenceStore";

// Two, so that a change of airplane does not redraw what only lists the fleet.
export const FleetContext = createContext<Airplane[]>([]);
export const ChosenContext = createContext<Airplane | undefined>(undefined);

export function useAirplanes(): Airplane[] {
	return useContext(FleetContext);
}

/** The chosen airplane. No screen is shown until there is one. */
export function useAirplane(): Airplane {
	const chosen = useContext(ChosenContext);
	if (!chosen) throw new Error("No airplane is chosen.");
	return chosen;
}

export function chooseAirplane(tail: string): void {
	usePreferenceStore.setState({ tail });
}
