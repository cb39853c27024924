const TAKE_OVER_MS = 5000;

const workers = __DEV__ ? undefined : navigator.serviceWorker;

/** Has the browser keep the whole build, and asks it not to evict the user's records. */
export function keepOfflineCopy(): void {
	if (!workers) return;
	workers.register("/sw.js").catch(console.warn);
	navigator.storage?.persist?.().catch(console.warn);
	// A page runs on one build, so that it never mixes two editions.
	let isControlled = workers.controller !== null;
	workers.addEventListener("controllerchange", () => {
		if (isControlled) location.reload();
		isControlled = true;
	});
}

/** Offers a newer build when it has been fetched. One that an earlier visit fetched is installed unasked. */
export function watchForUpdate(offer: (install: () => void) => void): void {
	workers?.ready.then((registration) => {
		const takeOver = () => registration.waiting?.postMessage({ type: "SKIP_WAITING" });
		const install = () => {
			takeOver();
			// Chromium can put the change off while the old worker is busy; a reload has it try again.
			setTimeout(() => location.reload(), TAKE_OVER_MS);
		};
		const look = () => {
			if (registration.waiting) offer(install);
			registration.installing?.addEventListener("statechange", look, { once: true });
		};
		takeOver();
		look();
		registration.addEventListener("updatefound", look);
		// A tablet's tab can stay open for weeks. Offline the check fails, and that is no fault.
		document.addEventListener("visibilitychange", () => {
			if (!document.hidden) registration.update().catch(() => undefined);
		});
	});
}
