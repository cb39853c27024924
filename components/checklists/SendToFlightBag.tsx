import { randomUUID } from "expo-crypto";
import { useState } from "react";
import Button from "@/components/ui/Button";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { shareFile } from "@/device/shareFile";
import { sharePdf } from "@/device/sharePdf";
import { checklistsPrintout } from "@/domain/checklists/printout";
import type { Airplane } from "@/domain/fleet/types";
import { attempt } from "@/hooks/attempt";
import { useChecklists } from "@/hooks/useChecklists";
import { useSchool } from "@/hooks/useSchool";
import { checklistText as text } from "@/i18n/checklists";

const loadGarminPilot = () => import("@/domain/checklists/garminPilot");

/** The choice opens in place: iOS shows no share sheet over a sheet that is closing. */
export default function SendToFlightBag({ airplane }: { airplane: Airplane }) {
	const checklists = useChecklists(airplane);
	const school = useSchool();
	const [open, setOpen] = useState(false);

	const sendGarminPilot = async () => {
		const { garminPilotFile } = await loadGarminPilot();
		await shareFile(garminPilotFile(checklists, airplane, school, new Date(), randomUUID));
	};
	const sendPdf = () => sharePdf(checklistsPrintout(checklists, airplane, school, new Date()));

	return open ? (
		<RowGroup>
			<Row
				icon="share-outline"
				label={text.garminPilot}
				hint={text.garminPilotHint(airplane.tail)}
				onPress={() => attempt(sendGarminPilot)}
			/>
			<Row
				icon="print-outline"
				label={text.pdf}
				hint={text.pdfHint}
				onPress={() => attempt(sendPdf)}
			/>
		</RowGroup>
	) : (
		<Button icon="share-outline" label={text.send} onPress={() => setOpen(true)} />
	);
}
