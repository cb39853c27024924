import { Stack, useLocalSearchParams } from "expo-router";
import ComparePage from "@/components/compare/ComparePage";
import { compareText } from "@/i18n/compare";

export default function CompareRoute() {
	const { from, procedure } = useLocalSearchParams<{ from?: string; procedure?: string }>();
	return (
		<>
			<Stack.Screen options={{ title: compareText.title }} />
			<ComparePage fromTail={from} procedureId={procedure} />
		</>
	);
}
