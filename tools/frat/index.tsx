import { randomUUID } from "expo-crypto";
import { useState } from "react";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ChoiceChips from "@/components/ui/ChoiceChips";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import {
	assess,
	type FlightRules,
	flightRules,
	groupsFor,
	type Replies,
	type RiskScore,
} from "@/domain/risk/assess";
import { riskAssessments } from "@/domain/risk/record";
import { useAirplane } from "@/hooks/useAirplane";
import { useRecords } from "@/hooks/useRecords";
import { useSchoolDocument } from "@/hooks/useSchool";
import { riskText as text } from "@/i18n/risk";
import { showNotice } from "@/store/useNoticeStore";
import RiskHistory from "./RiskHistory";
import RiskQuestions from "./RiskQuestions";

const tones = { low: "good", caution: "caution", high: "danger" } as const;

export default function RiskAssessmentTool() {
	const items = useSchoolDocument("riskItems");
	const { tail } = useAirplane();
	const { save } = useRecords(riskAssessments);
	// One id for each filling of the form, so that a double tap or a retry saves it once.
	const [id, setId] = useState(randomUUID);
	const [rules, setRules] = useState<FlightRules>("vfr");
	const [replies, setReplies] = useState<Replies>({});
	const { unanswered, score } = assess(items, rules, replies);
	const [next] = unanswered;

	const saveScore = async (result: RiskScore) => {
		if (!(await save(id, { ...result, at: Date.now(), rules, tail }))) return;
		setId(randomUUID());
		setReplies({});
		showNotice({ message: text.saved, tone: "good" });
	};

	return (
		<Page>
			<ChoiceChips
				label={text.rulesLabel}
				options={flightRules}
				value={rules}
				nameOf={(option) => text.rules[option]}
				onChange={setRules}
			/>
			{groupsFor(rules).map((group) => (
				<RiskQuestions
					key={group}
					group={group}
					items={items}
					replies={replies}
					onReply={(more) => setReplies((given) => ({ ...given, ...more }))}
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
			<AppText variant="small" color="muted">
				{text.bands}
			</AppText>
			<RiskHistory items={items} />
		</Page>
	);
}
