import type { ReactNode } from "react";
import FirstRun from "@/components/settings/FirstRun";
import { listAirplanes } from "@/domain/fleet/airplanes";
import { FleetContext } from "@/hooks/useAirplane";
import { useSchool } from "@/hooks/useSchool";
import { usePreferenceStore } from "@/store/usePreferenceStore";

/** Shows the app once an airplane of the fleet is chosen. It never picks one for the user. */
export default function FleetGate({ children }: { children: ReactNode }) {
	const airplanes = listAirplanes(useSchool().fleet);
	const tail = usePreferenceStore((state) => state.tail);
	const chosen = airplanes.find((airplane) => airplane.tail === tail);
	return (
		<FleetContext value={{ airplanes, chosen }}>{chosen ? children : <FirstRun />}</FleetContext>
	);
}
