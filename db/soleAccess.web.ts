const LOCK = "user.db";

let held: Promise<void> | undefined;

/** Only one tab can open the browser's database file: it holds a lock for life, and the next waits. */
export function awaitSoleAccess(onWaiting?: () => void): Promise<void> {
	held ??= new Promise((resolve, reject) => {
		if (!navigator.locks) reject(new Error("This browser keeps records only on an https address."));
		navigator.locks?.request(LOCK, () => new Promise(() => resolve())).catch(reject);
	});
	// A reload also waits a moment, for the page that it replaces.
	const timer = onWaiting && setTimeout(onWaiting, 1500);
	return held.finally(() => clearTimeout(timer));
}
