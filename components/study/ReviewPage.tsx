import { useQuery } from "@tanstack/react-query";
import EmptyState from "@/components/ui/EmptyState";
import Page from "@/components/ui/Page";
import { findAirplane, variantName } from "@/domain/fleet/airplanes";
import { differences, inCourseOrder } from "@/domain/study/deck";
import { deckQuery, progressQuery } from "@/hooks/studyQueries";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useGuide, useSchool } from "@/hooks/useSchool";
import { studyText } from "@/i18n/study";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import ReviewSession from "./ReviewSession";
import Waiting from "./Waiting";

const text = studyText.review;

/** Imported on demand, here and in the database, which keeps ts-fsrs out of the app's start. */
const schedulerQuery = {
	queryKey: ["scheduler"],
	queryFn: async () => (await import("@/domain/study/scheduler")).applyGrade,
};

export type ReviewScope = {
	/** Procedure ids, with commas between them. */
	procedures?: string;
	/** A tail or a model. */
	differentFrom?: string;
};

export default function ReviewPage({ procedures, differentFrom }: ReviewScope) {
	const airplane = useAirplane();
	const airplanes = useAirplanes();
	const other = differentFrom ? findAirplane(airplanes, differentFrom) : undefined;
	const school = useSchool();
	const guide = useGuide();
	const certificate = usePreferenceStore((state) => state.certificate);
	const own = useQuery(deckQuery(airplane));
	const known = useQuery(deckQuery(other ?? airplane));
	// The session follows its own grades, so this page needs only to hear that the cards have loaded.
	const progress = useQuery({ ...progressQuery, notifyOnChangeProps: ["status"] });
	const scheduler = useQuery(schedulerQuery);
	if (!own.data || !known.data || !progress.data || !scheduler.data) {
		return <Waiting on={[own, known, progress, scheduler]} />;
	}

	const name = variantName(airplane);
	const ids = procedures?.split(",");
	const picked = own.data.filter(({ procedureId }) => ids?.includes(procedureId) ?? true);
	const deck = other
		? differences(picked, { deck: known.data, model: other.model }, school)
		: picked;
	const unknown = differentFrom && !other && text.unknownAirplane(differentFrom);
	if (unknown || deck.length === 0) {
		const title = unknown || (picked.length > 0 ? text.same : text.empty(name));
		return (
			<Page>
				<EmptyState icon="school-outline" title={title} hint={text.emptyHint} />
			</Page>
		);
	}
	return (
		<ReviewSession
			key={[name, procedures, differentFrom].join()}
			deck={inCourseOrder(deck, guide, certificate)}
			airplane={name}
			scope={other ? text.differences(variantName(other)) : ids && text.only(ids.length)}
			initial={progress.data}
			applyGrade={scheduler.data}
		/>
	);
}
