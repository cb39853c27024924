import { sum } from "@/domain/arithmetic";
import type { Cards, StudyQuestion } from "./cards";

export const studyStates = ["new", "learning", "solid"] as const;
export type StudyState = (typeof studyStates)[number];

export const SOLID_DAYS = 21;

/** `strength` runs from 0 to 1: how near the procedure's cards are to solid, on average. */
export type Standing = { state: StudyState; strength: number };

/** The standing of each procedure that has a question in the deck. */
export function standingsOf(deck: StudyQuestion[], cards: Cards): Map<string, Standing> {
	const shares = new Map<string, number[]>();
	for (const { procedureId, card } of deck) {
		const ofProcedure = shares.get(procedureId) ?? [];
		ofProcedure.push(Math.min(1, (cards.get(card)?.stability ?? 0) / SOLID_DAYS));
		shares.set(procedureId, ofProcedure);
	}
	return new Map(Array.from(shares, ([id, ofProcedure]) => [id, standingOf(ofProcedure)]));
}

function standingOf(shares: number[]): Standing {
	const strength = sum(shares) / shares.length;
	if (strength === 0) return { state: "new", strength };
	return { state: shares.every((share) => share === 1) ? "solid" : "learning", strength };
}
