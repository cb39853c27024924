import { router } from "expo-router";
import Button from "@/components/ui/Button";
import { studyText } from "@/i18n/study";

type Props = { procedureId: string; title: string; stepId: string; number: number };

export default function StepLink({ procedureId, title, stepId, number }: Props) {
	return (
		<Button
			look="quiet"
			role="link"
			icon="open-outline"
			label={studyText.question.source(title, number)}
			aria-label={studyText.question.open(title, number)}
			onPress={() => router.push(`/procedure/${procedureId}?step=${stepId}`)}
			style={{ alignSelf: "flex-start" }}
		/>
	);
}
