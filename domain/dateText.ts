import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** "Jan 6, 2027", where the device is. Text is ISO 8601; a date with no time stays on its day. */
export function formatDay(day: Date | number | string, pattern = "MMM d, yyyy"): string {
	return format(typeof day === "string" ? parseISO(day) : day, pattern);
}

/** "Jan 6, 2027, 2:05 PM". */
export function formatMoment(at: number): string {
	return format(at, "MMM d, yyyy, h:mm a");
}
