import { useQuery } from "@tanstack/react-query";
import type { Progress, StudyQuestion } from "@/domain/study/cards";
import { type StudyState, standingsOf } from "@/domain/study/states";
import { deckQuery, progressQuery } from "./studyQueries";
import { useAirplane } from "./useAirplane";

const hasCards = ({ cards }: Progress) => cards.size > 0;

/** A plain list, which the query compares by value: a grade that changes no state redraws nothing. */
function listStates(progress: Progress, deck?: StudyQuestion[]): [string, StudyState][] | null {
	if (!hasCards(progress)) return [];
	if (!deck) return null;
	return Array.from(standingsOf(deck, progress.cards), ([id, { state }]) => [id, state]);
}

/** Each procedure's state in the chosen airplane; an absent one is new. Undefined while it loads. */
export function useStudyStates(): ReadonlyMap<string, StudyState> | undefined {
	const started = useQuery({ ...progressQuery, select: hasCards }).data ?? false;
	const deck = useQuery({ ...deckQuery(useAirplane()), enabled: started }).data;
	const states = useQuery({
		...progressQuery,
		select: (progress: Progress) => listStates(progress, deck),
	}).data;
	return states ? new Map(states) : undefined;
}
