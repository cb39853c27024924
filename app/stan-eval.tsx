import { Stack } from "expo-router";
import InstructorOnly from "@/components/shell/InstructorOnly";
import StanEvalHome from "@/components/stan-eval/StanEvalHome";
import { stanEvalText } from "@/i18n/stanEval";

export default function StanEvalRoute() {
	return (
		<InstructorOnly>
			<Stack.Screen options={{ title: stanEvalText.title }} />
			<StanEvalHome />
		</InstructorOnly>
	);
}
