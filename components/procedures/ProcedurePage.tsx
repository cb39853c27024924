import { useRef } from "react";
import type { ScrollView } from "react-native";
import Banner from "@/components/ui/Banner";
import EmptyState from "@/components/ui/EmptyState";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import { airplanesWith, variantName } from "@/domain/fleet/airplanes";
import { missingFigures, placementsFor, renderProcedure } from "@/domain/procedures/render";
import { useAirplane, useAirplanes } from "@/hooks/useAirplane";
import { useGuide, useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { figureText } from "@/i18n/figures";
import { procedureText as text } from "@/i18n/procedures";
import FlightDiagram from "./FlightDiagram";
import LineList from "./LineList";
import Pictures from "./Pictures";
import ProcedureHeading from "./ProcedureHeading";
import References from "./References";
import StepList from "./StepList";

export default function ProcedurePage({ id, stepId }: { id: string; stepId?: string }) {
	const procedure = useGuide().find((candidate) => candidate.id === id);
	const airplane = useAirplane();
	const airplanes = useAirplanes();
	const school = useSchool();
	const page = useRef<ScrollView>(null);
	if (!procedure) return <NotFound />;

	const rendered = renderProcedure(procedure, airplane, school);
	if (rendered.placements.length === 0) {
		const others = airplanes.filter((other) => placementsFor(procedure, other, school).length > 0);
		return (
			<Page>
				<EmptyState
					icon="airplane-outline"
					title={text.notForAirplane(variantName(airplane))}
					hint={`${procedure.title}. ${text.appliesTo([...new Set(others.map(variantName))])}`}
				/>
			</Page>
		);
	}

	return (
		<Page ref={page}>
			<ProcedureHeading rendered={rendered} />
			{missingFigures(rendered).map((key) => (
				<Banner
					key={key}
					tone="caution"
					message={text.missingValue(
						school.fleet.definitions[key]?.label ?? key,
						figureText.givenFor(airplanesWith(key, airplanes)),
					)}
				/>
			))}
			<LineList title={text.setup} lines={rendered.setup} />
			<StepList
				key={airplane.tail}
				steps={rendered.steps}
				markedId={stepId}
				onMarkedAt={(y) => page.current?.scrollTo({ y, animated: false })}
			>
				{procedure.diagram && <FlightDiagram diagram={procedure.diagram} />}
				{rendered.tolerances.map(({ certificate, lines }) => (
					<LineList
						key={certificate}
						title={text.standardsFor(commonText.certificates[certificate])}
						lines={lines}
					/>
				))}
				<LineList title={text.errors} lines={rendered.errors} />
				<Pictures names={procedure.pictures} />
				<References procedure={procedure} />
			</StepList>
		</Page>
	);
}
