import { useState } from "react";
import Button from "@/components/ui/Button";
import Section from "@/components/ui/Section";
import type { Verdict } from "@/domain/routes/credit";
import type { Route } from "@/domain/routes/types";
import { routeRuleText } from "@/i18n/routeRules";
import VerdictCard from "./VerdictCard";

/** What the school approved comes first, then what else is met or narrowly missed. The rest is a tap away. */
export default function CreditSection({ route, verdicts }: { route?: Route; verdicts: Verdict[] }) {
	const [showingAll, setShowingAll] = useState(false);
	const approved = verdicts.filter(({ id }) => route?.approvedFor.includes(id)).reverse();
	const unapproved = verdicts.filter((verdict) => !approved.includes(verdict));
	const notable = unapproved.filter(({ met, marginal }) => marginal || (met && !route));
	const others = unapproved
		.filter((verdict) => !notable.includes(verdict))
		.sort((a, b) => Number(b.met) - Number(a.met));

	const card = (verdict: Verdict) => (
		<VerdictCard key={verdict.id} verdict={verdict} route={route} />
	);

	return (
		<Section title={routeRuleText.title} hint={routeRuleText.hint}>
			{[...approved, ...notable].map(card)}
			<Button
				look="quiet"
				icon={showingAll ? "chevron-up" : "chevron-down"}
				label={
					showingAll
						? routeRuleText.hideOthers
						: routeRuleText.showOthers(others.length, others.filter(({ met }) => met).length)
				}
				aria-expanded={showingAll}
				onPress={() => setShowingAll(!showingAll)}
			/>
			{showingAll && others.map(card)}
		</Section>
	);
}
