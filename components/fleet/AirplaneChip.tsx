import { useState } from "react";
import Chip from "@/components/ui/Chip";
import Sheet from "@/components/ui/Sheet";
import { variantName } from "@/domain/fleet/airplanes";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import { useAirplane } from "@/hooks/useAirplane";
import { useAirplaneChange } from "@/hooks/useAirplaneChange";
import { settingsText } from "@/i18n/settings";
import AirplanePicker from "./AirplanePicker";

/** Names the airplane whose numbers are on screen, and changes it in two taps. */
export default function AirplaneChip() {
	const airplane = useAirplane();
	const changeAirplane = useAirplaneChange();
	const [picking, setPicking] = useState(false);
	const lingering = useAfterPaint(picking);
	const name = variantName(airplane);

	const choose = (tail: string) => {
		setPicking(false);
		changeAirplane(tail);
	};

	return (
		<>
			<Chip
				icon="airplane-outline"
				label={name}
				aria-label={settingsText.changeAirplane(name)}
				onPress={() => setPicking(true)}
			/>
			{(picking || lingering) && (
				<Sheet
					title={settingsText.chooseAirplane}
					leaving={!picking}
					onClose={() => setPicking(false)}
				>
					<AirplanePicker tail={airplane.tail} onChoose={choose} />
				</Sheet>
			)}
		</>
	);
}
