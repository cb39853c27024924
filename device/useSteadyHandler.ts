import { useLayoutEffect, useRef, useState } from "react";

/** One function for the component's life that calls the latest `handler`, so that a new one redraws nothing. */
export function useSteadyHandler<Args extends unknown[]>(
	handler?: ((...args: Args) => void) | null,
): (...args: Args) => void {
	const latest = useRef(handler);
	useLayoutEffect(() => {
		latest.current = handler;
	});
	return useState(
		() =>
			(...args: Args) =>
				latest.current?.(...args),
	)[0];
}
