import { type Filters, noFilters, withoutStaleChoices } from "@/domain/procedures/filters";
import { useFilterStore } from "@/store/useFilterStore";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import { useSchool } from "./useSchool";

export function useProcedureFilters(): [Filters, (filters: Filters) => void] {
	const school = useSchool();
	const certificate = usePreferenceStore((state) => state.certificate);
	const stored = useFilterStore((state) =>
		state.chosenUnder === certificate ? state.filters : undefined,
	);
	return [
		withoutStaleChoices(stored ?? { ...noFilters, certificates: [certificate] }, school),
		(filters) => useFilterStore.setState({ filters, chosenUnder: certificate }),
	];
}
