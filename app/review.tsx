import { Stack, useLocalSearchParams } from "expo-router";
import ReviewPage, { type ReviewScope } from "@/components/study/ReviewPage";
import { studyText } from "@/i18n/study";

export default function ReviewRoute() {
	const { procedures, differentFrom } = useLocalSearchParams<ReviewScope>();
	return (
		<>
			<Stack.Screen options={{ title: studyText.review.title }} />
			<ReviewPage procedures={procedures?.toString()} differentFrom={differentFrom?.toString()} />
		</>
	);
}
