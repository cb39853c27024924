import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { variantName } from "@/domain/fleet/airplanes";
import { checkLine } from "@/domain/study/reportLines";
import { deckQuery } from "@/hooks/studyQueries";
import { useAirplane } from "@/hooks/useAirplane";
import { useCheckSummaries } from "@/hooks/useKnowledgeChecks";
import { studyText } from "@/i18n/study";
import CheckSetup from "./CheckSetup";
import StoredCheck from "./StoredCheck";
import Waiting from "./Waiting";

const EARLIER_SHOWN = 20;

/** The check with this id; else the one that is under way; else the form that starts one. */
export default function CheckPage({ id }: { id?: string }) {
	const airplane = useAirplane();
	const deck = useQuery(deckQuery(airplane));
	const checks = useCheckSummaries();
	const shownId = id || checks.data?.find(({ date }) => !date)?.id;
	if (shownId) return <StoredCheck key={shownId} id={shownId} />;
	if (!deck.data || !checks.data) return <Waiting on={[deck, checks]} />;
	return (
		<Page>
			<CheckSetup deck={deck.data} airplane={variantName(airplane)} />
			{checks.data.length > 0 && (
				<Section title={studyText.check.earlier}>
					<RowGroup>
						{checks.data.slice(0, EARLIER_SHOWN).map(({ id: earlier, date = "", ...check }) => (
							<Row
								key={earlier}
								{...checkLine({ date, ...check })}
								onPress={() => router.push(`/knowledge-check?id=${earlier}`)}
							/>
						))}
					</RowGroup>
				</Section>
			)}
		</Page>
	);
}
