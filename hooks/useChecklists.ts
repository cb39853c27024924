import { useState } from "react";
import { resumeRun, saveTap } from "@/db/checklistRuns";
import { deleteRecord } from "@/db/records";
import {
	checklistsFor,
	type RenderedChecklist,
	type RenderedItem,
} from "@/domain/checklists/render";
import { runId, runRecord, standingOf } from "@/domain/checklists/runs";
import type { Airplane } from "@/domain/fleet/types";
import { useNow } from "./useNow";
import { changeRecords, useRecords } from "./useRecords";
import { useSchoolDocument } from "./useSchool";

/** The checklists of this airplane, which need not be the chosen one. */
export function useChecklists(airplane: Airplane): RenderedChecklist[] {
	return checklistsFor(useSchoolDocument("checklists"), airplane);
}

export function useChecklistRuns(tail: string) {
	const { records, loaded } = useRecords(runRecord);
	// A tap can come before the clock's next tick after a long sleep, so it moves the time on too.
	const [tappedAt, setTappedAt] = useState(0);
	const now = Math.max(useNow(), tappedAt);
	const runs = records.map(({ data }) => data).filter(({ airplaneId }) => airplaneId === tail);
	const runOf = ({ id }: RenderedChecklist) => runs.find(({ checklistId }) => checklistId === id);

	return {
		loaded,
		/** The ids of the checklists that have ticks, however old. */
		begun: runs.filter(({ ticks }) => ticks.length > 0).map(({ checklistId }) => checklistId),
		runOf,
		standing: (checklist: RenderedChecklist) => standingOf(runOf(checklist), checklist, now),
		tap: (checklist: RenderedChecklist, item: RenderedItem) => {
			const at = Date.now();
			setTappedAt(at);
			return changeRecords([runRecord], (sql) =>
				saveTap(sql, { tail, checklist, item, shownAt: now, at }),
			);
		},
		resume: ({ id }: RenderedChecklist) =>
			changeRecords([runRecord], (sql) => resumeRun(sql, runId(tail, id), Date.now())),
		reset: (checklistIds: string[]) =>
			changeRecords([runRecord], async (sql) => {
				for (const id of checklistIds) await deleteRecord(sql, runRecord, runId(tail, id));
			}),
	};
}
