import type { UserDatabase } from "@/db/queuedDatabase";
import type { Procedure } from "@/domain/procedures/types";
import { dateOfDay, dayOfDate } from "@/domain/study/days";
import type { PracticeReport } from "@/domain/study/report";
import type { DateRange } from "@/domain/study/reportRange";
import { readCaughtUp } from "./catchUp";
import { listChecks } from "./checks";

type DayTotals = Record<"day" | "reviews" | "passed" | "checked" | "checkedPassed" | "ms", number>;

const BY_DAY = `
	SELECT day, sum(reviews) AS reviews, sum(passed) AS passed, sum(checked) AS checked,
		sum(checked_passed) AS checkedPassed, sum(elapsed_ms) AS ms
	FROM study_totals WHERE day BETWEEN ? AND ? GROUP BY day`;

/**
 * The two added reviews keep one miss in one try from outranking nine in ten. The plus keeps
 * SQLite on the index by procedure, which needs no sorting.
 */
const WEAKEST = `
	SELECT procedure_id AS procedureId, airplane, sum(reviews - passed) AS missed, sum(reviews) AS reviews
	FROM study_totals WHERE +day BETWEEN ? AND ? GROUP BY procedure_id, airplane HAVING missed > 0
	ORDER BY 1.0 * missed / (sum(reviews) + 2) DESC, procedure_id, airplane LIMIT 8`;

export async function readReport(
	database: UserDatabase,
	{ from, to }: DateRange,
	guide: Pick<Procedure, "id" | "title">[],
): Promise<PracticeReport> {
	const range = [dayOfDate(from), dayOfDate(to)];
	const [days, weakest, allChecks] = await readCaughtUp(database, (sql) =>
		Promise.all([
			sql.getAllAsync<DayTotals>(BY_DAY, range),
			sql.getAllAsync<Omit<PracticeReport["weakest"][number], "title">>(WEAKEST, range),
			listChecks(sql),
		]),
	);
	const sum = (column: keyof DayTotals) => days.reduce((total, day) => total + day[column], 0);
	const checks = allChecks.flatMap(({ id: _, date, ...check }) =>
		date && date >= from && date <= to ? { date, ...check } : [],
	);
	const studied = new Map(checks.map(({ date }) => [date, 0]));
	for (const { day, reviews } of days) studied.set(dateOfDay(day), reviews);
	return {
		from,
		to,
		reviews: sum("reviews"),
		minutes: Math.round(sum("ms") / 60_000),
		days: [...studied.keys()].sort().map((date) => ({ date, reviews: studied.get(date) ?? 0 })),
		checked: { right: sum("checkedPassed"), total: sum("checked") },
		selfGraded: {
			right: sum("passed") - sum("checkedPassed"),
			total: sum("reviews") - sum("checked"),
		},
		checks,
		weakest: weakest.map((row) => ({
			...row,
			title: guide.find(({ id }) => id === row.procedureId)?.title ?? row.procedureId,
		})),
	};
}
