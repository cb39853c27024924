import { randomUUID } from "expo-crypto";
import { useState } from "react";
import type { SqlConnection } from "@/db/connection";
import { addReview, removeReview } from "@/db/study/reviews";
import { userDatabase } from "@/db/userDatabase";
import { type CardChanges, LOG_KIND, type Progress, withChanges } from "@/domain/study/cards";
import { studyLog } from "@/domain/study/log";
import { queryClient } from "@/store/queryClient";
import { createSitting, type Sitting, type SittingNeeds } from "@/store/reviewSitting";
import { useStudyStore } from "@/store/useStudyStore";
import { progressQuery } from "./studyQueries";
import { recordsKey } from "./useRecords";

/** Patches the cards in memory, where `changeRecords` would read them all again before the next question. */
async function changeLog(work: (sql: SqlConnection) => Promise<CardChanges>): Promise<Progress> {
	const changes = await (await userDatabase()).write(work);
	const progress = withChanges(await queryClient.fetchQuery(progressQuery), changes);
	queryClient.invalidateQueries({ queryKey: recordsKey(LOG_KIND), refetchType: "none" });
	queryClient.setQueryData(progressQuery.queryKey, progress);
	return progress;
}

/** A review session that lasts as long as the component. */
export function useSitting(
	given: Pick<SittingNeeds, "deck" | "airplane" | "progress" | "applyGrade">,
): Sitting {
	const [sitting] = useState(() => {
		// Built now, or the first grade would wait for it.
		studyLog.schema();
		return createSitting({
			...given,
			newPerDay: () => useStudyStore.getState().newPerDay,
			newId: randomUUID,
			add: (id, review) => changeLog((sql) => addReview(sql, id, review)),
			remove: (id) => changeLog((sql) => removeReview(sql, id)),
		});
	});
	return sitting;
}
