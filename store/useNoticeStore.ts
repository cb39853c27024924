import { create } from "zustand";
import type { Tone } from "@/constants/palette";

export type Notice = { message: string; tone?: Tone; action?: { label: string; run: () => void } };

/** Short messages over the screen. A failure stays until it is dismissed, so its Retry is not lost. */
export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

const SHOWN_MS = 6000;

export function dismissNotice(notice: Notice): void {
	useNoticeStore.setState(({ notices }) => ({
		notices: notices.filter((other) => other !== notice),
	}));
}

export function dismissNotices(): void {
	useNoticeStore.setState({ notices: [] });
}

export function showNotice(notice: Notice): void {
	useNoticeStore.setState(({ notices }) => ({
		notices: [...notices.filter(({ tone }) => tone === "danger"), notice],
	}));
	if (notice.tone !== "danger") setTimeout(() => dismissNotice(notice), SHOWN_MS);
}
