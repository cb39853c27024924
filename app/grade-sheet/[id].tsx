import { Stack, useLocalSearchParams } from "expo-router";
import { lazy } from "react";
import InstructorOnly from "@/components/shell/InstructorOnly";
import WhenReady from "@/components/ui/WhenReady";
import { stanEvalText } from "@/i18n/stanEval";

// Keeps expo-audio out of the main bundle.
const GradeSheetPage = lazy(() => import("@/components/stan-eval/GradeSheetPage"));

export default function GradeSheetRoute() {
	const { id, maneuver } = useLocalSearchParams<{ id: string; maneuver?: string }>();
	return (
		<InstructorOnly>
			<Stack.Screen options={{ title: stanEvalText.sheet }} />
			<WhenReady>
				<GradeSheetPage id={id} maneuverId={maneuver?.toString()} />
			</WhenReady>
		</InstructorOnly>
	);
}
