import { Stack, useLocalSearchParams } from "expo-router";
import NotFound from "@/components/ui/NotFound";
import WhenReady from "@/components/ui/WhenReady";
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
			<WhenReady>
				<tool.Screen />
			</WhenReady>
		</>
	);
}
