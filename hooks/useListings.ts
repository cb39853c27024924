import { useDeferredValue, useMemo } from "react";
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
	// The listings hold no number, so the numbers of a new airplane are painted first.
	const airplane = useDeferredValue(useAirplane());
	const highlights = useHighlights();
	const states = useStudyStates();
	const scoreOf = procedureScorer(query, airplane);
	// Apart from the listings, so that a keystroke does not work it out again.
	const flown = useMemo(
		() =>
			guide
				.map((procedure) => ({ procedure, placements: placementsFor(procedure, airplane, school) }))
				.filter(({ placements }) => placements.length > 0),
		[guide, airplane, school],
	);
	const listings = flown.map(
		({ procedure, placements }): Listing => ({
			procedure,
			placements,
			highlighted: highlights.ids.has(procedure.id),
			state: states?.get(procedure.id) ?? "new",
			score: scoreOf(procedure),
		}),
	);
	return {
		listings,
		waiting: (highlightedOnly && !highlights.loaded) || (wanted.length > 0 && !states),
	};
}
