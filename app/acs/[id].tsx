import { Stack, useLocalSearchParams } from "expo-router";
import { lazy } from "react";
import WhenReady from "@/components/ui/WhenReady";
import { acsText } from "@/i18n/acs";

const TaskPage = lazy(() => import("@/tools/acs/TaskPage"));

export default function AcsTaskScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<>
			<Stack.Screen options={{ title: acsText.taskTitle }} />
			<WhenReady>
				<TaskPage code={id} />
			</WhenReady>
		</>
	);
}
