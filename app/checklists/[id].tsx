import { Stack, useLocalSearchParams } from "expo-router";
import ChecklistBrowser from "@/components/checklists/ChecklistBrowser";
import NotFound from "@/components/ui/NotFound";
import { useAirplanes } from "@/hooks/useAirplane";
import { checklistText } from "@/i18n/checklists";

export default function ChecklistsRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const airplane = useAirplanes().find(({ tail }) => tail === id);
	return (
		<>
			<Stack.Screen options={{ title: checklistText.checklists }} />
			{airplane ? <ChecklistBrowser airplane={airplane} /> : <NotFound />}
		</>
	);
}
