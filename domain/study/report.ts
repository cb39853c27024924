import { z } from "zod";
import { certificates } from "@/domain/school";
import { LONGEST_REPORT_DAYS, rangeFault } from "./reportRange";

const count = z.int().min(0);
const name = z.string().max(200);
const tally = z.object({ right: count, total: count });

/** Everything that a report shows, so that it can be drawn without the student's records or guide. */
export const practiceReportSchema = z
	.object({
		from: z.iso.date(),
		to: z.iso.date(),
		reviews: count,
		minutes: count,
		/** Each day with a review or a finished Knowledge Check. */
		days: z.array(z.object({ date: z.iso.date(), reviews: count })).max(LONGEST_REPORT_DAYS),
		checked: tally,
		selfGraded: tally,
		checks: z
			.array(
				z.object({
					date: z.iso.date(),
					certificate: z.enum(certificates),
					airplane: name,
					correct: count,
					total: count,
				}),
			)
			.max(5000),
		weakest: z
			.array(
				z.object({ procedureId: name, title: name, airplane: name, missed: count, reviews: count }),
			)
			.max(20),
	})
	.refine((range) => !rangeFault(range), "the dates must be in order and at most two years apart");

export type PracticeReport = z.infer<typeof practiceReportSchema>;
