import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { itemsOwed } from "./owed";
import { itemsOf, type RenderedChecklist, type RenderedItem } from "./render";

const FRESH_MS = 2 * 60 * 60 * 1000;

export type ChecklistRun = {
	airplaneId: string;
	checklistId: string;
	/** Each ticked item, with what it said when it was ticked. */
	ticks: { id: string; wording: string }[];
	startedAt: number;
	resumedAt?: number;
};

/** Stored under `runId`: a tail has one run of each checklist. */
export const runRecord = defineRecord<ChecklistRun>("checklistRun", () =>
	z.object({
		airplaneId: z.string(),
		checklistId: z.string(),
		ticks: z.array(z.object({ id: z.string(), wording: z.string() })),
		startedAt: z.number(),
		resumedAt: z.number().optional(),
	}),
);

export function runId(tail: string, checklistId: string): string {
	return `${tail}/${checklistId}`;
}

function wordingOf({ challenge, response, note }: RenderedItem): string {
	return [challenge, response, note ?? ""].join("\n");
}

export type Standing = {
	/** The items that count as done now. None while the run is `stale`. */
	ticked: RenderedItem[];
	total: number;
	/** There are ticks, but too old to be trusted until the pilot resumes them. */
	stale: boolean;
	/** A new edition has reworded or removed an item that was ticked. */
	revised: boolean;
};

/** A tick counts only for the item with the same id and the same words and figures. */
export function standingOf(
	run: ChecklistRun | undefined,
	checklist: RenderedChecklist,
	now: number,
): Standing {
	if (!run) return { ticked: [], total: itemsOwed(checklist, []), stale: false, revised: false };
	const kept = itemsOf(checklist).filter((item) =>
		run.ticks.some(({ id, wording }) => id === item.id && wording === wordingOf(item)),
	);
	// A run from the future means that the clock was changed, so its age is not known.
	const old = Math.abs(now - (run.resumedAt ?? run.startedAt)) > FRESH_MS;
	const ticked = old ? [] : kept;
	return {
		ticked,
		total: itemsOwed(checklist, ticked),
		stale: old && kept.length > 0,
		revised: !old && kept.length < run.ticks.length,
	};
}

export type Tap = {
	tail: string;
	checklist: RenderedChecklist;
	item: RenderedItem;
	/** The time by which the screen judged the run, so that a tap acts on the ticks that were shown. */
	shownAt: number;
	at: number;
};

/** Ticks or unticks an item. With no tick standing, that starts a new run. */
export function afterTap(
	run: ChecklistRun | undefined,
	{ tail, checklist, item, shownAt, at }: Tap,
): ChecklistRun {
	const { ticked } = standingOf(run, checklist, shownAt);
	const others = ticked.filter(({ id }) => id !== item.id);
	const next = others.length < ticked.length ? others : [...others, item];
	const ticks = next.map((one) => ({ id: one.id, wording: wordingOf(one) }));
	return run && ticked.length > 0
		? { ...run, ticks }
		: { airplaneId: tail, checklistId: checklist.id, ticks, startedAt: at };
}
