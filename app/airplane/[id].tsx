import { Stack, useLocalSearchParams } from "expo-router";
import AirplanePage from "@/components/fleet/AirplanePage";
import { aircraftText } from "@/i18n/aircraft";

export default function AirplaneRoute() {
	const { id } = useLocalSearchParams<{ id: string }>();
	return (
		<>
			<Stack.Screen options={{ title: aircraftText.airplane }} />
			<AirplanePage tail={id} />
		</>
	);
}
