import { useState } from "react";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Section from "@/components/ui/Section";
import { mainCredit, sameCreditElsewhere } from "@/domain/routes/filters";
import type { Route } from "@/domain/routes/types";
import { useSchoolDocument } from "@/hooks/useSchool";
import { routeRuleText } from "@/i18n/routeRules";
import { routeText } from "@/i18n/routes";
import RouteCard from "./RouteCard";

const FIRST_FEW = 4;

export default function SameCredit({
	route,
	onOpen,
}: {
	route: Route;
	onOpen: (id: string) => void;
}) {
	const { routes } = useSchoolDocument("routes");
	const [credit, setCredit] = useState(mainCredit(route));
	const [showingAll, setShowingAll] = useState(false);
	if (!credit) return null;
	const others = sameCreditElsewhere(route, credit, routes);
	const listed = showingAll ? others : others.slice(0, FIRST_FEW);
	return (
		<Section title={routeText.sameCredit} hint={routeText.sameCreditHint}>
			<ChoiceChips
				label={routeText.credit}
				options={route.approvedFor}
				value={credit}
				nameOf={(id) => routeRuleText.names[id]}
				onChange={setCredit}
			/>
			{others.length === 0 && <AppText color="muted">{routeText.noOther}</AppText>}
			{listed.map((other) => (
				<RouteCard key={other.id} route={other} onOpen={onOpen} />
			))}
			{listed.length < others.length && (
				<Button
					look="quiet"
					label={routeText.showAll(others.length)}
					onPress={() => setShowingAll(true)}
				/>
			)}
		</Section>
	);
}
