/** What a download should leave free, so that the user's records can still be saved. */
const HEADROOM_BYTES = 200e6;

export function isStorageLow(sizeBytes: number, freeBytes: number | null): boolean {
	return freeBytes !== null && freeBytes - sizeBytes < HEADROOM_BYTES;
}

export function formatBytes(bytes: number): string {
	const kilobytes = Math.ceil(bytes / 1e3);
	if (kilobytes < 1e3) return `${kilobytes} KB`;
	return bytes < 999.95e6 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
