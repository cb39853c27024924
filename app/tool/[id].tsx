import { Stack, useLocalSearchParams } from "expo-router";
import { Suspense } from "react";
import Loading from "@/components/ui/Loading";
import NotFound from "@/components/ui/NotFound";
import { usePreferenceStore } from "@/store/usePreferenceStore";
import { toolsFor } from "@/tools/registry";

export default function ToolRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const role = usePreferenceStore((state) => state.role);
	const tool = toolsFor(role).find((candidate) => candidate.id === id);
	if (!tool) return <NotFound />;
	return (
		<>
			<Stack.Screen options={{ title: tool.title }} />
			<Suspense fallback={<Loading />}>
				<tool.Screen />
			</Suspense>
		</>
	);
}
