import { type Filters, noFilters } from "@/domain/procedures/filters";
import type { Certificate } from "@/domain/school";
import { persisted } from "./persisted";

type State = {
	filters: Filters;
	/** The user's certificate when these were chosen. Once that changes, the list opens on the new one. */
	chosenUnder: Certificate | null;
};

export const useFilterStore = persisted<State>("procedure-filters", {
	filters: noFilters,
	chosenUnder: null,
});
