import { dueText as text } from "@/i18n/due";

/** What the widget shows and the voice says, from the moment `at`. The App Intent decodes it too. */
export type DueNotice = {
	at: number;
	airplane: string;
	title: string;
	hint: string;
	spoken: string;
};

export const UNKNOWN_NOTICE: DueNotice = {
	at: 0,
	airplane: "",
	title: text.unknown,
	hint: text.unknownHint,
	spoken: text.spoken.unknown,
};

export function noticeAt(forecast: DueNotice[], now: number): DueNotice {
	return forecast.filter(({ at }) => at <= now).at(-1) ?? UNKNOWN_NOTICE;
}
