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
