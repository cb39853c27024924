/** A browser keeps no copy of what it shares or picks. */
export function removeFileCopies(): void {}
