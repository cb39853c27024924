import { join } from "node:path";
import { parseNumber } from "@/domain/numbers";
import { type RiskItem, riskGroups } from "@/domain/risk/assess";
import { REFERENCE_DIR } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { readCsv, readOption, uniqueRows } from "@/scripts/shared/readCsv";

export function readRiskItems(
	problems: Problems,
	file = join(REFERENCE_DIR, "risk-items.csv"),
): RiskItem[] {
	const { rows } = readCsv(file, ["id", "group", "points", "question"], problems);
	return uniqueRows(rows, "id", problems).flatMap((row) => {
		const group = readOption(row, "group", riskGroups, problems);
		const points = parseNumber(row.cell("points"));
		const question = row.cell("question");
		if (!points || !Number.isInteger(points))
			problems.error(row.place, `points is "${row.cell("points")}"; use a whole number, not 0`);
		else if (!question) problems.error(row.place, "question is empty");
		else if (group) return [{ id: row.cell("id"), group, points, question }];
		return [];
	});
}
