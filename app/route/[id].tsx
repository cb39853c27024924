import { router, Stack, useLocalSearchParams } from "expo-router";
import { lazy } from "react";
import WhenReady from "@/components/ui/WhenReady";
import { toolsText } from "@/i18n/tools";

// Through the tool's own entry: on the web, code that two entries share would load at start.
const RouteDetail = lazy(async () => ({ default: (await import("@/tools/routes")).RouteDetail }));

export default function RouteScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<>
			<Stack.Screen options={{ title: toolsText.routes.title }} />
			<WhenReady>
				<RouteDetail id={id} onOpen={(next) => router.push(`/route/${next}`)} />
			</WhenReady>
		</>
	);
}
