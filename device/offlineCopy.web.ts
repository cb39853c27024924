/** Has the browser keep the whole build, and asks it not to evict the user's records. */
export function keepOfflineCopy(): void {
	if (__DEV__) return;
	navigator.serviceWorker?.register("/sw.js").catch(console.warn);
	navigator.storage?.persist?.().catch(console.warn);
}

const install = ({ waiting }: ServiceWorkerRegistration) =>
	waiting?.postMessage({ type: "SKIP_WAITING" });

/**
 * A page runs on one build, so that it never mixes two editions. A newer one that was fetched
 * earlier is installed at once, and one that arrives while the page is in use is offered.
 */
export function watchForUpdate(offer: (install: () => void) => void): void {
	const workers = navigator.serviceWorker;
	if (__DEV__ || !workers) return;
	let isControlled = workers.controller !== null;
	workers.addEventListener("controllerchange", () => {
		if (isControlled) location.reload();
		isControlled = true;
	});
	workers.ready.then((registration) => {
		const watchInstalling = () =>
			registration.installing?.addEventListener("statechange", () => {
				if (registration.waiting) offer(() => install(registration));
			});
		install(registration);
		watchInstalling();
		registration.addEventListener("updatefound", watchInstalling);
		// A tablet's tab can stay open for weeks. Offline the check fails, and that is no fault.
		document.addEventListener("visibilitychange", () => {
			if (!document.hidden) registration.update().catch(() => undefined);
		});
	});
}
