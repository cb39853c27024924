import { Stack } from "expo-router";
import DuePage from "@/components/study/DuePage";
import { dueText } from "@/i18n/due";

export default function DueRoute() {
	return (
		<>
			<Stack.Screen options={{ title: dueText.title }} />
			<DuePage />
		</>
	);
}
