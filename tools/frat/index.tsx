import { format } from "date-fns/format";
import { randomUUID } from "expo-crypto";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import { assess, flightRules, groupsFor, type RiskScore } from "@/domain/risk/assess";
import { DRAFT_HOURS, freshDraft, type RiskDraft } from "@/domain/risk/draft";
import { riskAssessments } from "@/domain/risk/record";
import { useAirplane } from "@/hooks/useAirplane";
import { useNow } from "@/hooks/useNow";
import { useRecords } from "@/hooks/useRecords";
import { useSchoolDocument } from "@/hooks/useSchool";
import { riskText as text } from "@/i18n/risk";
import { askToConfirm } from "@/store/useConfirmStore";
import { useFormDrafts } from "@/store/useFormDrafts";
import { showNotice } from "@/store/useNoticeStore";
import RiskHistory from "./RiskHistory";
import RiskQuestions from "./RiskQuestions";

const tones = { low: "good", caution: "caution", high: "danger" } as const;

export default function RiskAssessmentTool() {
	const items = useSchoolDocument("riskItems");
	const { tail } = useAirplane();
	const { save } = useRecords(riskAssessments);
	const now = useNow();
	const draft = freshDraft(
		useFormDrafts(({ risk }) => risk),
		now,
	);
	const { rules = "vfr", replies = {} } = draft ?? {};
	const { unanswered, score } = assess(items, rules, replies);
	const [next] = unanswered;

	const change = (edit: Partial<RiskDraft>) => {
		const started = draft ?? { id: randomUUID(), startedAt: Date.now(), rules, replies };
		useFormDrafts.setState({ risk: { ...started, ...edit } });
	};
	const clear = () => useFormDrafts.setState({ risk: undefined });
	const confirmClear = async () => {
		const question = { ...text.confirmClear, confirmLabel: text.clear, destructive: true };
		if (await askToConfirm(question)) clear();
	};
	const saveScore = async (result: RiskScore) => {
		if (!draft || !(await save(draft.id, { ...result, at: Date.now(), rules, tail }))) return;
		clear();
		showNotice({ message: text.saved, tone: "good" });
	};

	return (
		<Page>
			<ChoiceChips
				label={text.rulesLabel}
				options={flightRules}
				value={rules}
				nameOf={(option) => text.rules[option]}
				onChange={(chosen) => change({ rules: chosen })}
			/>
			{groupsFor(rules).map((group) => (
				<RiskQuestions
					key={group}
					group={group}
					items={items}
					replies={replies}
					onReply={(more) => change({ replies: { ...replies, ...more } })}
				/>
			))}
			{next && (
				<Banner
					message={text.unanswered(
						unanswered.length,
						next.group === "approach" ? text.approachQuestion : next.question,
					)}
				/>
			)}
			{score && (
				<Hero
					tone={tones[score.level]}
					title={text.score(text.levels[score.level], score.total)}
					hint={text.advice[score.level]}
				>
					<Button look="primary" label={text.save} onPress={() => saveScore(score)} />
				</Hero>
			)}
			{draft && (
				<Banner tone="muted" message={text.kept(format(draft.startedAt, "p"), DRAFT_HOURS)}>
					<Button look="quiet" label={text.clear} onPress={confirmClear} />
				</Banner>
			)}
			<AppText variant="small" color="muted">
				{text.bands}
			</AppText>
			<RiskHistory items={items} />
		</Page>
	);
}
