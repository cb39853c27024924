import { useQuery } from "@tanstack/react-query";

/** A module that the first screen does not need, once it has loaded. Suspense would hold it back 300 ms. */
export function useOnDemand<Module>(
	name: string,
	load: () => Promise<Module>,
	wanted = true,
): Module | undefined {
	return useQuery({
		queryKey: ["module", name],
		queryFn: load,
		enabled: wanted,
		structuralSharing: false,
		throwOnError: true,
		gcTime: Number.POSITIVE_INFINITY,
	}).data;
}
