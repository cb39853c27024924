/** Has the browser keep the whole build, and asks it not to evict the user's records. */
export function keepOfflineCopy(): void {
	if (__DEV__) return;
	navigator.serviceWorker?.register("/sw.js").catch(console.warn);
	navigator.storage?.persist?.().catch(console.warn);
}
