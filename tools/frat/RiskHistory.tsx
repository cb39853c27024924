import { useState } from "react";
import AppText from "@/components/ui/AppText";
import EmptyState from "@/components/ui/EmptyState";
import IconButton from "@/components/ui/IconButton";
import ListCard from "@/components/ui/ListCard";
import Loading from "@/components/ui/Loading";
import Section from "@/components/ui/Section";
import { formatMoment } from "@/domain/dateText";
import type { RiskItem } from "@/domain/risk/assess";
import { type RiskAssessment, riskAssessments } from "@/domain/risk/record";
import { useRecords } from "@/hooks/useRecords";
import { commonText } from "@/i18n/common";
import { riskText as text } from "@/i18n/risk";
import { askToConfirm } from "@/store/useConfirmStore";

function scoredLines({ answers }: RiskAssessment, items: RiskItem[]): string {
	const lines = Object.entries(answers)
		.filter(([, points]) => points !== 0)
		.map(([id, points]) => {
			const item = items.find((candidate) => candidate.id === id);
			const name = item?.group === "approach" ? text.approach(item.question) : item?.question;
			return `${text.signed(points)}  ${name ?? id}`;
		});
	return lines.join("\n") || text.allNo;
}

export default function RiskHistory({ items }: { items: RiskItem[] }) {
	const { records, loaded, remove } = useRecords(riskAssessments);
	const [openId, setOpenId] = useState<string>();
	const newestFirst = [...records].sort((one, other) => other.data.at - one.data.at);

	const askToDelete = async (id: string, when: string) => {
		const title = `${text.deleteOne(when)}?`;
		if (await askToConfirm({ title, confirmLabel: commonText.delete, destructive: true }))
			await remove(id);
	};

	return (
		<Section title={text.history} hint={records.length > 0 ? text.historyHint : undefined}>
			{!loaded && <Loading />}
			{loaded && records.length === 0 && (
				<EmptyState icon="time-outline" title={text.noHistory} hint={text.noHistoryHint} />
			)}
			{newestFirst.map(({ id, data }) => {
				const when = formatMoment(data.at);
				return (
					<ListCard
						key={id}
						title={text.score(text.levels[data.level], data.total)}
						hint={text.whenAndWhat(when, text.rules[data.rules], data.tail)}
						onPress={() => setOpenId(id === openId ? undefined : id)}
						actions={
							<IconButton
								icon="trash-outline"
								label={text.deleteOne(when)}
								onPress={() => askToDelete(id, when)}
							/>
						}
					>
						{id === openId && <AppText variant="small">{scoredLines(data, items)}</AppText>}
					</ListCard>
				);
			})}
		</Section>
	);
}
