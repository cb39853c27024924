import { create } from "zustand";

export type Transfer =
	| { status: "downloading"; receivedBytes: number; stop: AbortController }
	| { status: "failed"; message: string };

/** Downloads outlive the screen that started them. `picked` is the PDF last chosen from the device. */
export const useDocumentStore = create<{
	transfers: Record<string, Transfer | undefined>;
	picked?: { title: string; uri: string };
}>(() => ({ transfers: {} }));

export function setTransfer(id: string, transfer: Transfer | undefined): void {
	useDocumentStore.setState(({ transfers }) => ({ transfers: { ...transfers, [id]: transfer } }));
}

/** The download's own controller while it runs; a cancelled or repeated one no longer matches. */
export function runningAs(id: string): AbortController | undefined {
	const transfer = useDocumentStore.getState().transfers[id];
	return transfer?.status === "downloading" ? transfer.stop : undefined;
}

export function cancelDownload(id: string): void {
	runningAs(id)?.abort();
	setTransfer(id, undefined);
}
