import StepLine from "@/components/procedures/StepLine";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import { isRight } from "@/domain/questions/asking";
import { useGuide } from "@/hooks/useSchool";
import { commonText } from "@/i18n/common";
import { studyText } from "@/i18n/study";
import type { Turn } from "@/store/reviewSitting";
import Choices from "./Choices";
import QuestionCard from "./QuestionCard";
import StepLink from "./StepLink";
import TypedAnswer from "./TypedAnswer";

const text = studyText.question;

function verdictOf(right: boolean | undefined) {
	if (right === undefined) return { tone: "accent", label: text.answer } as const;
	return right
		? ({ tone: "good", label: text.right } as const)
		: ({ tone: "danger", label: text.wrong } as const);
}

type Props = { turn: Turn; airplane: string; onAnswer: (given: string) => void };

export default function ReviewTurn({
	turn: { question, asked, given },
	airplane,
	onAnswer,
}: Props) {
	const { procedureId, step, certificate } = question;
	const title = useGuide().find(({ id }) => id === procedureId)?.title ?? "";
	const verdict = given === undefined ? undefined : verdictOf(isRight(asked, given));
	return (
		<>
			<QuestionCard
				about={[airplane, commonText.certificates[certificate], title]}
				prompt={asked.prompt}
			/>
			{asked.format === "choice" && (
				<Choices
					choices={asked.choices}
					chosen={given}
					answer={verdict && asked.answer}
					onChoose={onAnswer}
				/>
			)}
			{!verdict && asked.format === "number" && (
				<TypedAnswer answer={asked.answer} onAnswer={onAnswer} />
			)}
			{!verdict && asked.format === "reveal" && (
				<>
					<AppText color="muted">{text.revealHint}</AppText>
					<Button look="primary" label={text.reveal} onPress={() => onAnswer("")} />
				</>
			)}
			{verdict && asked.format !== "choice" && (
				<Card role="status" accessibilityLiveRegion="polite" tone={verdict.tone}>
					<AppText variant="eyebrow" color={verdict.tone}>
						{verdict.label}
					</AppText>
					<AppText variant="heading">
						{verdict.tone === "danger" ? text.answerIs(asked.answer) : asked.answer}
					</AppText>
					{given ? <AppText variant="small">{text.youAnswered(given)}</AppText> : null}
				</Card>
			)}
			{verdict && (
				<Card>
					{asked.format === "choice" && (
						<AppText
							role="status"
							accessibilityLiveRegion="polite"
							variant="eyebrow"
							color={verdict.tone}
						>
							{verdict.label}
						</AppText>
					)}
					<StepLine step={step} />
					<StepLink procedureId={procedureId} title={title} stepId={step.id} number={step.number} />
				</Card>
			)}
		</>
	);
}
