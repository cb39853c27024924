import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import { variantName } from "@/domain/fleet/airplanes";
import { proceduresFor } from "@/domain/procedures/render";
import { isCourseFlownIn } from "@/domain/school";
import { planQueue } from "@/domain/study/queue";
import { readinessFor } from "@/domain/study/readiness";
import { standingsOf } from "@/domain/study/states";
import { nothingDue } from "@/domain/study/wording";
import { deckQuery, progressQuery } from "@/hooks/studyQueries";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useAirplane } from "@/hooks/useAirplane";
import { useNow } from "@/hooks/useNow";
import { useGuide, useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import { useStudyStore } from "@/store/useStudyStore";
import ReadinessCard from "./ReadinessCard";
import ReportAhead from "./ReportAhead";
import StateSummary from "./StateSummary";
import StudyActions from "./StudyActions";
import Waiting from "./Waiting";

const text = studyText.home;

export default function StudyHome() {
	const airplane = useAirplane();
	const school = useSchool();
	const guide = useGuide();
	const certificate = usePreferenceStore((state) => state.certificate);
	const newPerDay = useStudyStore((state) => state.newPerDay);
	const now = useNow();
	const deck = useQuery(deckQuery(airplane));
	const focused = useIsFocused();
	// Behind a review it would otherwise be drawn again for every grade.
	const progress = useQuery({ ...progressQuery, subscribed: focused });
	const painted = useAfterPaint(Boolean(deck.data && progress.data), false);
	if (!deck.data || !progress.data) return <Waiting on={[deck, progress]} />;

	const { due, fresh, nextAt } = planQueue(deck.data, progress.data.cards, newPerDay, now);
	const standings = standingsOf(deck.data, progress.data.cards);
	const procedures = proceduresFor(guide, airplane, school);
	const course = commonText.certificates[certificate];
	return (
		<Page>
			<Hero
				eyebrow={text.eyebrow(variantName(airplane))}
				title={due + fresh > 0 ? text.waiting(due, fresh) : nothingDue(nextAt, now)}
				hint={due + fresh > 0 ? text.hint : text.doneHint}
			>
				<Button
					look="primary"
					icon="play-outline"
					label={text.start}
					onPress={() => router.push("/review")}
				/>
			</Hero>
			<StateSummary states={procedures.map(({ id }) => standings.get(id)?.state ?? "new")} />
			<StudyActions />
			<Section title={text.readiness(course)} hint={text.readinessHint}>
				{isCourseFlownIn(school, certificate, airplane.model) ? (
					painted &&
					readinessFor(school, certificate, procedures, standings).map((readiness) => (
						<ReadinessCard key={readiness.check} {...readiness} />
					))
				) : (
					<Banner message={text.notFlown(course, airplane.model)} />
				)}
			</Section>
			{painted && focused && <ReportAhead now={now} />}
		</Page>
	);
}
