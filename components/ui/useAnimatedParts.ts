import { useQuery } from "@tanstack/react-query";
import { useAfterStartup } from "@/hooks/useAfterStartup";

/** The parts that rest on Reanimated, which load after start-up. Suspense would hold them back 300 ms. */
export function useAnimatedParts(): typeof import("./animated") | undefined {
	return useQuery({
		queryKey: ["animated parts"],
		queryFn: () => import("./animated"),
		enabled: useAfterStartup(),
		structuralSharing: false,
		throwOnError: true,
		gcTime: Number.POSITIVE_INFINITY,
	}).data;
}
