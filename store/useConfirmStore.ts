import { create } from "zustand";

export type Confirmation = {
	title: string;
	message?: string;
	confirmLabel: string;
	cancelLabel?: string;
	destructive?: boolean;
};

export const useConfirmStore = create<{
	asking?: Confirmation & { answer: (agreed: boolean) => void };
}>(() => ({}));

/** Asks in the app's own dialog, since `Alert` does nothing in a browser. */
export function askToConfirm(confirmation: Confirmation): Promise<boolean> {
	useConfirmStore.getState().asking?.answer(false);
	return new Promise((resolve) => {
		const answer = (agreed: boolean) => {
			useConfirmStore.setState({ asking: undefined });
			resolve(agreed);
		};
		useConfirmStore.setState({ asking: { ...confirmation, answer } });
	});
}
