/** An installed app is offline already. */
export function keepOfflineCopy(): void {}

/** An installed app is updated whole, while it is not running. */
export function watchForUpdate(_offer: (install: () => void) => void): void {}
