import { useState } from "react";
import CitationLink from "@/components/library/CitationLink";
import FigureText from "@/components/procedures/FigureText";
import LineList from "@/components/procedures/LineList";
import ProcedureLink from "@/components/procedures/ProcedureLink";
import Button from "@/components/ui/Button";
import Hero from "@/components/ui/Hero";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { variantName } from "@/domain/fleet/airplanes";
import { isCourseFlownIn } from "@/domain/school";
import { renderLines, renderTemplate } from "@/domain/templates/render";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool, useSchoolDocument } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { stanEvalText as text } from "@/i18n/stanEval";
import NotFlown from "./NotFlown";

export default function ScenarioPage({ id }: { id: string }) {
	const scenario = useSchoolDocument("stanEval").scenarios.find((one) => one.id === id);
	const guide = useSchoolDocument("guide");
	const school = useSchool();
	const airplane = useAirplane();
	const [revealed, setRevealed] = useState(false);
	if (!scenario) return <NotFound />;

	const { title, certificate, situation, points, rules } = scenario;
	if (!isCourseFlownIn(school, certificate, airplane.model)) return <NotFlown name={title} />;
	const procedures = guide.filter((procedure) => scenario.procedures.includes(procedure.id));
	return (
		<Page>
			<Hero
				eyebrow={`${commonText.certificates[certificate]} · ${variantName(airplane)}`}
				title={title}
			>
				<FigureText content={renderTemplate(situation, airplane)} />
			</Hero>
			{revealed ? (
				<LineList title={text.points} lines={renderLines(points, airplane)} />
			) : (
				<Button
					look="primary"
					icon="eye-outline"
					label={text.revealPoints}
					onPress={() => setRevealed(true)}
				/>
			)}
			{revealed && procedures.length + rules.length > 0 && (
				<Section title={text.related}>
					<RowGroup>
						{procedures.map((procedure) => (
							<ProcedureLink key={procedure.id} procedure={procedure} />
						))}
						{rules.map((citation) => (
							<CitationLink key={citation} citation={citation} />
						))}
					</RowGroup>
				</Section>
			)}
		</Page>
	);
}
