import { router } from "expo-router";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Cluster from "@/components/ui/Cluster";
import Hero from "@/components/ui/Hero";
import Page from "@/components/ui/Page";
import Section from "@/components/ui/Section";
import {
	type KnowledgeCheck,
	missedItems,
	PASS_PERCENT,
	passes,
	percentOf,
} from "@/domain/study/checks";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import OtherAirplaneNote from "./OtherAirplaneNote";
import StepLink from "./StepLink";

const text = studyText.check;

export default function CheckResult({ check }: { check: KnowledgeCheck }) {
	const { certificate, airplane, items } = check;
	const missed = missedItems(items);
	const correct = items.length - missed.length;
	const passed = passes(correct, items.length);
	const tone = passed ? "good" : "danger";
	const procedures = [...new Set(missed.map(({ procedureId }) => procedureId))];
	return (
		<Page>
			<Hero
				tone={tone}
				eyebrow={`${commonText.certificates[certificate]} · ${airplane}`}
				title={passed ? text.passed : text.failed}
			>
				<AppText variant="display" color={tone}>
					{text.score(percentOf(correct, items.length))}
				</AppText>
				<AppText>{`${text.tally(correct, items.length)}. ${text.mark(PASS_PERCENT)}`}</AppText>
				<Cluster>
					{missed.length > 0 && (
						<Button
							look="primary"
							label={text.studyMissed}
							onPress={() => router.push(`/review?procedures=${procedures.join()}`)}
						/>
					)}
					<Button label={text.another} onPress={() => router.setParams({ id: "" })} />
				</Cluster>
			</Hero>
			<OtherAirplaneNote airplane={airplane} />
			{missed.length > 0 && (
				<Section title={text.missed}>
					{missed.map(
						({ questionId, prompt, answer, given, step, procedureId, procedureTitle }) => (
							<Card key={questionId}>
								<AppText variant="strong">{prompt}</AppText>
								<AppText color="danger">
									{given?.trim() ? studyText.question.youAnswered(given) : text.notAnswered}
								</AppText>
								<AppText variant="strong" color="good">
									{studyText.question.answerIs(answer)}
								</AppText>
								<AppText variant="small" color="muted">
									{step.text}
								</AppText>
								<StepLink
									procedureId={procedureId}
									title={procedureTitle}
									stepId={step.id}
									number={step.number}
								/>
							</Card>
						),
					)}
				</Section>
			)}
		</Page>
	);
}
