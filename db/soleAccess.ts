/** A device runs one copy of the app, so it never has to wait. */
export async function awaitSoleAccess(_onWaiting?: () => void): Promise<void> {}
