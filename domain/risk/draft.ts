import { millisecondsInHour } from "date-fns/constants";
import type { FlightRules, Replies } from "./assess";

export const DRAFT_HOURS = 4;

/** An assessment that is not saved yet. `id` becomes the record's, so that a double tap or a retry saves it once. */
export type RiskDraft = { id: string; startedAt: number; rules: FlightRules; replies: Replies };

/** Sleep and weather change, so old answers must not score today's flight. Nor those of a changed clock. */
export function freshDraft(draft: RiskDraft | undefined, now: number): RiskDraft | undefined {
	const isFresh = draft && Math.abs(now - draft.startedAt) <= DRAFT_HOURS * millisecondsInHour;
	return isFresh ? draft : undefined;
}
