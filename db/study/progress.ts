import type { UserDatabase } from "@/db/queuedDatabase";
import type { Progress } from "@/domain/study/cards";
import { readCaughtUp } from "./catchUp";

export async function readProgress(database: UserDatabase): Promise<Progress> {
	const [row] = await readCaughtUp(database, (sql) =>
		sql.getAllAsync<{ cleared: number; cards: string }>(
			"SELECT cleared, (SELECT json_group_array(json_array(card, json(data))) FROM study_cards) AS cards FROM study_cursor",
			[],
		),
	);
	return { cleared: row?.cleared ?? 0, cards: new Map(JSON.parse(row?.cards ?? "[]")) };
}
