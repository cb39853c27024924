import { useAfterStartup } from "@/hooks/useAfterStartup";
import { useOnDemand } from "@/hooks/useOnDemand";

const load = () => import("./animated");

/** The parts that rest on Reanimated, which load after start-up. */
export function useAnimatedParts() {
	return useOnDemand("animated", load, useAfterStartup());
}
