import { router, Stack, useLocalSearchParams } from "expo-router";
import ChecklistRunner from "@/components/checklists/ChecklistRunner";
import NotFound from "@/components/ui/NotFound";
import { useAirplanes } from "@/hooks/useAirplane";
import { checklistText } from "@/i18n/checklists";

export default function ChecklistRoute() {
	const { id, tail } = useLocalSearchParams<{ id: string; tail: string }>();
	const airplane = useAirplanes().find((candidate) => candidate.tail === tail);
	const open = (next: string) =>
		router.replace({ pathname: "/checklist/[id]", params: { id: next, tail } });
	return (
		<>
			<Stack.Screen options={{ title: checklistText.checklist }} />
			{airplane ? <ChecklistRunner airplane={airplane} id={id} onOpen={open} /> : <NotFound />}
		</>
	);
}
