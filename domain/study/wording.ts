import { format } from "date-fns/format";
import { studyText } from "@/i18n/study";
import { DAY_MS, dayOfDate, startOfStudyDay } from "./days";

/** A date written YYYY-MM-DD, as it reads: "Jan 6, 2027". */
export function formatDate(date: string, pattern = "MMM d, yyyy"): string {
	return format(startOfStudyDay(dayOfDate(date)), pattern);
}

export function nothingDue(nextAt: number | undefined, now: number): string {
	const text = studyText.review;
	if (nextAt === undefined) return text.nothingDue();
	const midnight = (at: number) => new Date(at).setHours(0, 0, 0, 0);
	const daysOff = Math.round((midnight(nextAt) - midnight(now)) / DAY_MS);
	const time = format(nextAt, "h:mm a");
	if (daysOff === 0) return text.nothingDue(time);
	return text.nothingDue(
		daysOff === 1 ? text.tomorrow(time) : text.onDate(time, format(nextAt, "MMM d, yyyy")),
	);
}
