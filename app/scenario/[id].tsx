import { Stack, useLocalSearchParams } from "expo-router";
import InstructorOnly from "@/components/shell/InstructorOnly";
import ScenarioPage from "@/components/stan-eval/ScenarioPage";
import { stanEvalText } from "@/i18n/stanEval";

export default function ScenarioRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<InstructorOnly>
			<Stack.Screen options={{ title: stanEvalText.scenario }} />
			<ScenarioPage id={id} />
		</InstructorOnly>
	);
}
