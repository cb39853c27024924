import { type ReactNode, useMemo } from "react";
import FirstRun from "@/components/settings/FirstRun";
import { listAirplanes } from "@/domain/fleet/airplanes";
import { ChosenContext, FleetContext } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { usePreferenceStore } from "@/store/usePreferenceStore";

/** Shows the app once an airplane of the fleet is chosen. It never picks one for the user. */
export default function FleetGate({ children }: { children: ReactNode }) {
	const { fleet } = useSchool();
	const airplanes = useMemo(() => listAirplanes(fleet), [fleet]);
	const tail = usePreferenceStore((state) => state.tail);
	const chosen = airplanes.find((airplane) => airplane.tail === tail);
	return (
		<FleetContext value={airplanes}>
			<ChosenContext value={chosen}>{chosen ? children : <FirstRun />}</ChosenContext>
		</FleetContext>
	);
}
