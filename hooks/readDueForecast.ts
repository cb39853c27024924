import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { forecastDue } from "@/domain/study/forecast";
import { storedSettingsLoaded } from "@/store/persisted";
import { queryClient } from "@/store/queryClient";
import { useStudyStore } from "@/store/useStudyStore";
import { deckQuery, progressQuery } from "./studyQueries";

/** The forecast from the same deck, cards and limit as Study home. */
export async function readDueForecast(airplane: Airplane): Promise<ReturnType<typeof forecastDue>> {
	// The store starts to load when it is first touched, and holds the default limit until then.
	const settings = useStudyStore.getState;
	await storedSettingsLoaded();
	const deck = await queryClient.fetchQuery(deckQuery(airplane));
	const { cards } = await queryClient.fetchQuery(progressQuery);
	const { newPerDay } = settings();
	return forecastDue({ deck, cards, newPerDay, airplane: variantName(airplane) }, Date.now());
}
