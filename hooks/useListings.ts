import type { Filters, Listing } from "@/domain/procedures/filters";
import { placementsFor } from "@/domain/procedures/render";
import { procedureScorer } from "@/domain/procedures/search";
import { useAirplane } from "./useAirplane";
import { useHighlights } from "./useHighlights";
import { useGuide, useSchool } from "./useSchool";
import { useStudyStates } from "./useStudyStates";

type Listings = {
	listings: Listing[];
	/** A filter rests on records that have not been read yet. */
	waiting: boolean;
};

/** The chosen airplane's procedures, with all that the filters ask about them. */
export function useListings({ query, highlightedOnly, states: wanted }: Filters): Listings {
	const guide = useGuide();
	const school = useSchool();
	const airplane = useAirplane();
	const highlights = useHighlights();
	const states = useStudyStates();
	const scoreOf = procedureScorer(query, airplane);
	const listings = guide.flatMap((procedure): Listing[] => {
		const placements = placementsFor(procedure, airplane, school);
		if (placements.length === 0) return [];
		const { id } = procedure;
		return [
			{
				procedure,
				placements,
				highlighted: highlights.ids.has(id),
				state: states?.get(id) ?? "new",
				score: scoreOf(procedure),
			},
		];
	});
	return {
		listings,
		waiting: (highlightedOnly && !highlights.loaded) || (wanted.length > 0 && !states),
	};
}
