import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { space } from "@/constants/layout";

export default function QuestionCard({ about, prompt }: { about: string[]; prompt: string }) {
	return (
		<Card style={{ padding: space.xl }}>
			<AppText variant="eyebrow" color="accent">
				{about.join(" · ")}
			</AppText>
			<AppText role="heading" aria-level={2} variant="title" testID="prompt">
				{prompt}
			</AppText>
		</Card>
	);
}
