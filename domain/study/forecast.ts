import { format } from "date-fns/format";
import { dueText as text } from "@/i18n/due";
import { studyText } from "@/i18n/study";
import type { Cards, StudyQuestion } from "./cards";
import { startOfStudyDay, studyDayAt } from "./days";
import { type DueNotice, UNKNOWN_NOTICE } from "./dueNotice";
import { planQueue, type Queue } from "./queue";

const FORECAST_DAYS = 14;

/** Dates are absolute: "tomorrow" would turn false at midnight while the notice still stands. */
function describe({ due, fresh, nextAt }: Queue, airplane: string): Omit<DueNotice, "at"> {
	if (due + fresh > 0) {
		return {
			airplane,
			title: studyText.home.waiting(due, fresh),
			hint: text.tapToReview,
			spoken: text.spoken.waiting(due, fresh, airplane),
		};
	}
	const nothing = {
		airplane,
		title: studyText.review.nothingDue(),
		hint: "",
		spoken: text.spoken.nothing(airplane),
	};
	if (nextAt === undefined) return nothing;
	return {
		...nothing,
		hint: text.next(format(nextAt, "MMM d, h:mm a")),
		spoken: `${nothing.spoken} ${text.spoken.next(format(nextAt, "EEEE, MMMM d"))}`,
	};
}

/**
 * What is due now, and from each later moment at which that changes if nobody studies. The counts
 * change only when a study day begins. The last notice says that the forecast has run out.
 */
export function forecastDue(
	study: { deck: StudyQuestion[]; cards: Cards; newPerDay: number; airplane: string },
	now: number,
): [DueNotice, ...DueNotice[]] {
	const { deck, cards, newPerDay, airplane } = study;
	const noticeFrom = (at: number): DueNotice => ({
		at,
		...describe(planQueue(deck, cards, newPerDay, at), airplane),
	});
	const today = studyDayAt(now);
	const notices: [DueNotice, ...DueNotice[]] = [noticeFrom(now)];
	for (let ahead = 1; ahead <= FORECAST_DAYS; ahead += 1) {
		const notice = noticeFrom(startOfStudyDay(today + ahead));
		if (notice.spoken !== notices.at(-1)?.spoken) notices.push(notice);
	}
	notices.push({ ...UNKNOWN_NOTICE, at: startOfStudyDay(today + FORECAST_DAYS + 1) });
	return notices;
}
