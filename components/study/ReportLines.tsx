import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import type { ReportLine } from "@/domain/study/reportLines";

export default function ReportLines({ title, lines }: { title: string; lines: ReportLine[] }) {
	return (
		<Section title={title}>
			<RowGroup>
				{lines.map((line, index) => (
					// biome-ignore lint/suspicious/noArrayIndexKey: two checks can read alike, and no row has state
					<Row key={index} {...line} />
				))}
			</RowGroup>
		</Section>
	);
}
