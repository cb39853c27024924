/** An installed app is offline already. */
export function keepOfflineCopy(): void {}
