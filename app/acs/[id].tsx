import { Stack, useLocalSearchParams } from "expo-router";
import { lazy, Suspense } from "react";
import Loading from "@/components/ui/Loading";
import { acsText } from "@/i18n/acs";

const TaskPage = lazy(() => import("@/tools/acs/TaskPage"));

export default function AcsTaskScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<>
			<Stack.Screen options={{ title: acsText.taskTitle }} />
			<Suspense fallback={<Loading />}>
				<TaskPage code={id} />
			</Suspense>
		</>
	);
}
