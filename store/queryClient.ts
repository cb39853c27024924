import { QueryClient } from "@tanstack/react-query";

/** The defaults suit data on the device: it needs no network and changes only when we write. */
export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { networkMode: "always", staleTime: Number.POSITIVE_INFINITY, retry: false },
		mutations: { networkMode: "always" },
	},
});
