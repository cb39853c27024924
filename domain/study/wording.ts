import { format } from "date-fns/format";
import { formatDay } from "@/domain/dateText";
import { studyText } from "@/i18n/study";
import { DAY_MS } from "./days";

export function nothingDue(nextAt: number | undefined, now: number): string {
	const text = studyText.review;
	if (nextAt === undefined) return text.nothingDue();
	const midnight = (at: number) => new Date(at).setHours(0, 0, 0, 0);
	const daysOff = Math.round((midnight(nextAt) - midnight(now)) / DAY_MS);
	const time = format(nextAt, "h:mm a");
	if (daysOff === 0) return text.nothingDue(time);
	return text.nothingDue(
		daysOff === 1 ? text.tomorrow(time) : text.onDate(time, formatDay(nextAt)),
	);
}
