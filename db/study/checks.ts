import type { SqlReader } from "@/db/connection";
import { type Certificate, certificates } from "@/domain/school";
import { CHECK_KIND } from "@/domain/study/checks";
import { dateOfDay } from "@/domain/study/days";

/** `date` is absent until the check is finished. */
export type CheckSummary = {
	id: string;
	date?: string;
	certificate: Certificate;
	airplane: string;
	correct: number;
	total: number;
};

/** Newest first, without reading their questions. */
export async function listChecks(sql: SqlReader): Promise<CheckSummary[]> {
	const rows = await sql.getAllAsync<CheckSummary & { day: number | null }>(
		`SELECT id, data ->> '$.result.day' AS day, data ->> 'certificate' AS certificate,
			data ->> 'airplane' AS airplane, coalesce(data ->> '$.result.correct', 0) AS correct,
			json_array_length(data, '$.items') AS total
		FROM records WHERE kind = ? AND NOT deleted AND total > 0
		ORDER BY coalesce(data ->> '$.result.at', updated_at) DESC`,
		[CHECK_KIND.name],
	);
	return rows
		.filter(({ certificate }) => certificates.includes(certificate))
		.map(({ day, ...check }) => (day === null ? check : { ...check, date: dateOfDay(day) }));
}
