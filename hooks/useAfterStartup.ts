import { create } from "zustand";

const SETTLE_MS = 300;

const useSettled = create(() => false);

/** Called once the first screen has been drawn. */
export function finishStartup(): void {
	setTimeout(() => useSettled.setState(true), SETTLE_MS);
}

/** False for the first screen's first moments, so that what can wait does not delay its paint. */
export function useAfterStartup(): boolean {
	return useSettled();
}
