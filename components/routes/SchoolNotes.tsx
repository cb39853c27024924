import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { policyFacts, routeFacts } from "@/domain/routes/describe";
import type { Route } from "@/domain/routes/types";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routeText } from "@/i18n/routes";

export default function SchoolNotes({ route }: { route?: Route }) {
	const { airports, policy } = useSchoolDocument("routes");
	const groups = [
		{ title: routeText.fromSchool, facts: route ? routeFacts(route, airports) : [] },
		{ title: routeText.policy, facts: policy ? policyFacts(policy) : [] },
	];
	return groups
		.filter(({ facts }) => facts.length > 0)
		.map(({ title, facts }) => (
			<Section key={title} title={title}>
				<RowGroup>
					{facts.map(({ label, text }) => (
						<Row key={label + text} label={label} hint={text} />
					))}
				</RowGroup>
			</Section>
		));
}
