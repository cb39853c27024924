import { useEffect, useState } from "react";

const SETTLE_MS = 300;

let started = false;

/** False for the first screen's first moments, so that what can wait does not delay its paint. */
export function useAfterStartup(): boolean {
	const [after, setAfter] = useState(started);
	useEffect(() => {
		if (after) return;
		const timer = setTimeout(() => {
			started = true;
			setAfter(true);
		}, SETTLE_MS);
		return () => clearTimeout(timer);
	}, [after]);
	return after;
}
