import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import Pill from "@/components/ui/Pill";
import { arithmetic, type TestResult, type Verdict } from "@/domain/routes/credit";
import { verdictWord } from "@/domain/routes/describe";
import { requirements } from "@/domain/routes/requirements";
import type { Route } from "@/domain/routes/types";
import { routeRuleText as text } from "@/i18n/routeRules";
import { routeText } from "@/i18n/routes";
import RuleChip from "./RuleChip";

function toneOf(passed: boolean, marginal: boolean) {
	if (!passed) return "danger";
	return marginal ? "caution" : "good";
}

function resultLine(result: TestResult): string {
	const outcome = result.passed ? text.passed : text.short;
	return `${arithmetic(result)}: ${outcome}${result.marginal ? `; ${text.marginalHint}` : ""}`;
}

export default function VerdictCard({ verdict, route }: { verdict: Verdict; route?: Route }) {
	const { id, met, marginal, results } = verdict;
	const approved = route?.approvedFor.includes(id);
	return (
		<Card role="group" aria-label={text.names[id]}>
			<Cluster>
				<AppText variant="strong">{text.names[id]}</AppText>
				<Pill tone={toneOf(met, marginal)} label={verdictWord(verdict)} />
				{approved && route?.suspended && <Pill tone="danger" label={routeText.suspended} />}
				{approved && !route?.suspended && <Pill tone="accent" label={text.approvedFor} />}
				{met && !approved && <Pill tone="caution" label={text.notApprovedFor} />}
			</Cluster>
			{results.map((result) => (
				<AppText
					key={result.measure}
					variant="small"
					color={result.passed && !result.marginal ? "text" : toneOf(result.passed, true)}
				>
					{resultLine(result)}
				</AppText>
			))}
			<AppText variant="small" color="muted">
				{text.cannotCheck} {text.conditions[id]}
			</AppText>
			<Cluster>
				{requirements[id].links.map((link) => (
					<RuleChip key={link.id} link={link} />
				))}
			</Cluster>
		</Card>
	);
}
