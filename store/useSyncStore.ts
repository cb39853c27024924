import { create } from "zustand";

export type SyncStatus = {
	running: boolean;
	syncedAt?: number;
	/** Why the last try failed. */
	error?: Error;
	/** Records that are too large for the server, and stay on this device. */
	oversized?: number;
};

export const useSyncStore = create<SyncStatus>(() => ({ running: false }));
