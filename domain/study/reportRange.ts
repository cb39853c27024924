import { dateOfDay, dayOfDate, type StudyDay } from "./days";

export const LONGEST_REPORT_DAYS = 731;

/** Both ends count, and are written YYYY-MM-DD. */
export type DateRange = { from: string; to: string };

export type RangeFault = { field: keyof DateRange; fault: "date" | "order" | "length" };

export function lastDays(count: number, today: StudyDay): DateRange {
	return { from: dateOfDay(today - count + 1), to: dateOfDay(today) };
}

export function rangeFault({ from, to }: DateRange): RangeFault | undefined {
	const [first, last] = [dayOfDate(from), dayOfDate(to)];
	if (Number.isNaN(first)) return { field: "from", fault: "date" };
	if (Number.isNaN(last)) return { field: "to", fault: "date" };
	if (last < first) return { field: "to", fault: "order" };
	return last - first >= LONGEST_REPORT_DAYS ? { field: "from", fault: "length" } : undefined;
}

/** `weeks` start on Sunday, and hold the dates of the month that are in the range. */
export type CalendarMonth = { first: string; weeks: (string | undefined)[][] };

export function calendarOf({ from, to }: DateRange): CalendarMonth[] {
	const months: CalendarMonth[] = [];
	const last = dayOfDate(to);
	for (let day = dayOfDate(from); day <= last; day++) {
		const date = dateOfDay(day);
		// Day 0 was a Thursday.
		const weekday = (((day + 4) % 7) + 7) % 7;
		if (months.length === 0 || date.endsWith("-01")) months.push({ first: date, weeks: [] });
		const weeks = months.at(-1)?.weeks ?? [];
		if (weeks.length === 0 || weekday === 0) weeks.push(Array(7).fill(undefined));
		weeks.at(-1)?.splice(weekday, 1, date);
	}
	return months;
}
