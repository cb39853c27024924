import { Stack, useLocalSearchParams } from "expo-router";
import CheckPage from "@/components/study/CheckPage";
import { studyText } from "@/i18n/study";

export default function KnowledgeCheckRoute() {
	const { id } = useLocalSearchParams<{ id?: string }>();
	return (
		<>
			<Stack.Screen options={{ title: studyText.check.title }} />
			<CheckPage id={id?.toString()} />
		</>
	);
}
