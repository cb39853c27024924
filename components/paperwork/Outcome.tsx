import { router } from "expo-router";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Section from "@/components/ui/Section";
import { dateLines } from "@/domain/paperwork/describe";
import type { Sheet } from "@/domain/paperwork/sheet";
import { progressOf } from "@/domain/paperwork/standing";
import { paperworkText as text } from "@/i18n/paperwork";
import DateRows from "./DateRows";
import { endorsementRoute } from "./endorsementRoute";

/** The dates and the endorsement that a flight review or an IPC leads to. */
export default function Outcome({ sheet, rule }: { sheet: Sheet; rule: string }) {
	const { done, total } = progressOf(sheet);
	return (
		<Section title={text.dates}>
			<DateRows lines={dateLines(sheet)} />
			<Button
				look="primary"
				icon="create-outline"
				label={text.endorse}
				disabled={done < total}
				onPress={() =>
					router.push(endorsementRoute(rule, { pilot: sheet.student, date: sheet.date }))
				}
			/>
			{done < total && (
				<AppText variant="small" color="muted">
					{text.endorseHint}
				</AppText>
			)}
		</Section>
	);
}
