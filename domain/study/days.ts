/** A study day, counted from 1 January 1970. It is stored with each review, so travel never moves one. */
export type StudyDay = number;

export const DAY_MS = 86_400_000;
const TURNS_AT_HOUR = 4;

export function studyDayAt(at: number): StudyDay {
	const local = new Date(at);
	const date = local.getDate() - (local.getHours() < TURNS_AT_HOUR ? 1 : 0);
	return Date.UTC(local.getFullYear(), local.getMonth(), date) / DAY_MS;
}

/** The moment that a study day begins where the device is now. */
export function startOfStudyDay(day: StudyDay): number {
	return new Date(1970, 0, 1 + day, TURNS_AT_HOUR).getTime();
}

/** YYYY-MM-DD. */
export function dateOfDay(day: StudyDay): string {
	return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** NaN unless the text is a real date, written YYYY-MM-DD. */
export function dayOfDate(date: string): StudyDay {
	const day = Date.parse(`${date}T00:00:00Z`) / DAY_MS;
	return Number.isInteger(day) && dateOfDay(day) === date ? day : Number.NaN;
}
