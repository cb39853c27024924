import { useState } from "react";
import DateRows from "@/components/paperwork/DateRows";
import SheetBrowser from "@/components/paperwork/SheetBrowser";
import DateField from "@/components/ui/DateField";
import Section from "@/components/ui/Section";
import { currencyLines } from "@/domain/paperwork/describe";
import { paperworkText as text } from "@/i18n/paperwork";

export default function IpcTool() {
	const [since, setSince] = useState("");
	return (
		<SheetBrowser form="ipc" endorsement="14 CFR 61.57(d)">
			<Section title={text.since.title} hint={text.since.hint}>
				<DateField label={text.since.label} value={since} onChange={setSince} />
				<DateRows lines={currencyLines(since)} />
			</Section>
		</SheetBrowser>
	);
}
