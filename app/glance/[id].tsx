import { Stack, useLocalSearchParams } from "expo-router";
import GlancePage from "@/components/glance/GlancePage";
import { glanceText } from "@/i18n/glance";

export default function GlanceRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<>
			<Stack.Screen options={{ title: glanceText.title }} />
			<GlancePage tail={id} />
		</>
	);
}
