import { dateOfDay, dayOfDate } from "@/domain/study/days";

// Dates here are calendar dates, YYYY-MM-DD, so no time zone can move one.

export function isDate(text: string): boolean {
	return /^(19|20)\d\d-/.test(text) && !Number.isNaN(dayOfDate(text));
}

/** The date on the wall where the device is. */
export function localDate(at: number): string {
	return new Date(at - new Date(at).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

function endOfMonthAfter(date: string, months: number): string {
	const end = Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) + months, 0);
	return new Date(end).toISOString().slice(0, 10);
}

/** The last day on which a review of that date allows acting as pilot in command: 61.56(c). */
export function flightReviewDue(reviewed: string): string {
	return endOfMonthAfter(reviewed, 24);
}

export type InstrumentDates = { currentThrough: string; graceThrough: string; ipcFrom: string };

/** Six calendar months of currency, 61.57(c), then six in which to regain it without a check, 61.57(d). */
export function instrumentDates(since: string): InstrumentDates {
	const graceThrough = endOfMonthAfter(since, 12);
	return {
		currentThrough: endOfMonthAfter(since, 6),
		graceThrough,
		ipcFrom: dateOfDay(dayOfDate(graceThrough) + 1),
	};
}
