import Hero from "@/components/ui/Hero";
import NotFound from "@/components/ui/NotFound";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import { renderProcedure } from "@/domain/procedures/render";
import { useAirplane } from "@/hooks/useAirplane";
import { useSchool, useSchoolDocument } from "@/hooks/useSchool";
import { procedureText } from "@/i18n/procedures";
import StepLine from "./StepLine";

export default function ProcedurePage({ id }: { id: string }) {
	const procedure = useSchoolDocument("guide").find((candidate) => candidate.id === id);
	const airplane = useAirplane();
	const school = useSchool();
	if (!procedure) return <NotFound />;
	const { objective, steps } = renderProcedure(procedure, airplane, school);
	return (
		<Page>
			<Hero title={procedure.title} hint={objective?.text} />
			<Section title={procedureText.steps}>
				{steps.map((step) => (
					<StepLine key={step.id} step={step} />
				))}
			</Section>
		</Page>
	);
}
