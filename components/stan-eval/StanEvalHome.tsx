import { router } from "expo-router";
import EmptyState from "@/components/ui/EmptyState";
import ListCard from "@/components/ui/ListCard";
import Loading from "@/components/ui/Loading";
import Page from "@/components/ui/Page";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { variantName } from "@/domain/fleet/airplanes";
import { useAirplane } from "@/hooks/useAirplane";
import { useGradeSheets } from "@/hooks/useGradeSheets";
import { useSchoolDocument } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { stanEvalText as text } from "@/i18n/stanEval";

export default function StanEvalHome() {
	const sheets = useGradeSheets();
	const { scenarios } = useSchoolDocument("stanEval");
	const airplane = variantName(useAirplane());
	if (!sheets) return <Loading />;
	return (
		<Page>
			{sheets.length + scenarios.length === 0 && (
				<EmptyState icon="mic-outline" title={text.empty} hint={text.emptyHint} />
			)}
			{sheets.length > 0 && (
				<Section title={text.sheets} hint={text.sheetsHint(airplane)}>
					{sheets.map(({ sheet, maneuvers: { length: total }, complete }) => (
						<ListCard
							key={sheet.id}
							eyebrow={commonText.certificates[sheet.certificate]}
							title={sheet.check}
							hint={total > 0 ? text.progress(complete, total) : text.notFlown(airplane)}
							marked={total > 0 && complete === total}
							onPress={() => router.push(`/grade-sheet/${sheet.id}`)}
						/>
					))}
				</Section>
			)}
			{scenarios.length > 0 && (
				<Section title={text.scenarios} hint={text.scenariosHint}>
					<RowGroup>
						{scenarios.map(({ id, title, certificate }) => (
							<Row
								key={id}
								label={title}
								hint={commonText.certificates[certificate]}
								onPress={() => router.push(`/scenario/${id}`)}
							/>
						))}
					</RowGroup>
				</Section>
			)}
		</Page>
	);
}
