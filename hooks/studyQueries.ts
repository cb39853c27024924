import { readProgress } from "@/db/study/progress";
import { userDatabase } from "@/db/userDatabase";
import { variantName } from "@/domain/fleet/airplanes";
import type { Airplane } from "@/domain/fleet/types";
import { LOG_KIND } from "@/domain/study/cards";
import { buildDeck } from "@/domain/study/deck";
import { queryClient } from "@/store/queryClient";
import { afterPaint } from "./afterPaint";
import { recordsKey } from "./useRecords";
import { schoolDocumentQuery } from "./useSchool";

export const progressQuery = {
	queryKey: [...recordsKey(LOG_KIND), "progress"],
	queryFn: async () => readProgress(await userDatabase()),
	gcTime: Number.POSITIVE_INFINITY,
};

/** The questions of one airplane. Tails of one base that have their model's figures share a deck. */
export function deckQuery(airplane: Airplane) {
	return {
		queryKey: ["deck", variantName(airplane), airplane.baseCode],
		queryFn: async () => {
			const [questions, guide, school] = await Promise.all([
				queryClient.ensureQueryData(schoolDocumentQuery("questions")),
				queryClient.ensureQueryData(schoolDocumentQuery("guide")),
				queryClient.ensureQueryData(schoolDocumentQuery("school")),
				// Lets the screen that changed the airplane paint first.
				new Promise<void>(afterPaint),
			]);
			return buildDeck(questions, guide, airplane, school);
		},
		gcTime: Number.POSITIVE_INFINITY,
	};
}
