import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import type { DateLine } from "@/domain/paperwork/describe";

export default function DateRows({ lines }: { lines: DateLine[] }) {
	if (lines.length === 0) return null;
	return (
		<RowGroup>
			{lines.map((line) => (
				<Row key={line.label} {...line} />
			))}
		</RowGroup>
	);
}
