import LineList from "@/components/procedures/LineList";
import StepLine from "@/components/procedures/StepLine";
import Section from "@/components/ui/Section";
import { variantName } from "@/domain/fleet/airplanes";
import { renderProcedure } from "@/domain/procedures/render";
import type { Procedure } from "@/domain/procedures/types";
import type { Certificate } from "@/domain/school";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { procedureText } from "@/i18n/procedures";
import { stanEvalText } from "@/i18n/stanEval";

type Props = { procedure: Procedure; certificate: Certificate };

export default function ReferenceSteps({ procedure, certificate }: Props) {
	const airplane = useAirplane();
	const { setup, steps, tolerances } = renderProcedure(procedure, airplane, useSchool());
	// An instructor candidate teaches to every course's standards.
	const standards = tolerances.filter(
		(standard) => certificate === "cfi" || standard.certificate === certificate,
	);
	return (
		<>
			<LineList title={procedureText.setup} lines={setup} />
			<Section title={stanEvalText.reference(variantName(airplane))}>
				{steps.map((step) => (
					<StepLine key={step.id} step={step} />
				))}
			</Section>
			{standards.map(({ certificate: course, lines }) => (
				<LineList
					key={course}
					title={procedureText.standardsFor(commonText.certificates[course])}
					lines={lines}
				/>
			))}
		</>
	);
}
