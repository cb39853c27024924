import Captioned from "@/components/reference/Captioned";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import { formatDay } from "@/domain/dateText";
import type { SafetyReport } from "@/domain/reference/types";
import { safetyReportText as text } from "@/i18n/reference";

type Props = { report: SafetyReport; open: boolean; onToggle: () => void };

export default function ReportCard({ report, open, onToggle }: Props) {
	const { acn, month, place, state, aircraft, synopsis, narratives } = report;
	const line = (...parts: string[]) => parts.filter(Boolean).join(" · ");
	const accounts = narratives.map((account, index) => ({
		caption: text.narrative(index + 1, narratives.length),
		account,
	}));
	return (
		<Card testID="safety-report">
			<AppText variant="eyebrow" color="accent">
				{line(place.replace(".", " "), state, formatDay(month, "MMM yyyy"))}
			</AppText>
			<AppText variant="strong">{synopsis}</AppText>
			<AppText variant="small" color="muted">
				{line(aircraft, text.number(acn))}
			</AppText>
			{open &&
				accounts.map(({ caption, account }) => (
					<Captioned key={caption} caption={caption} text={account} />
				))}
			{accounts.length > 0 && (
				<Button
					look="quiet"
					icon={open ? "chevron-up" : "chevron-down"}
					label={open ? text.close : text.read}
					aria-expanded={open}
					onPress={onToggle}
				/>
			)}
		</Card>
	);
}
