import { ScrollView, StyleSheet, View } from "react-native";
import Banner from "@/components/ui/Banner";
import { corner, space } from "@/constants/layout";
import { sum } from "@/domain/arithmetic";
import { columnWidths, hasShortRows } from "@/domain/library/tables";
import type { Cell, Table } from "@/domain/library/types";
import { usePalette } from "@/hooks/usePalette";
import { readerText } from "@/i18n/reader";
import { useTextScale } from "@/store/useReaderStore";
import MarkedText from "./MarkedText";

const CHARACTER_WIDTH = 8.5;
const INDENT = 6;

const span = ({ columns = 1 }: Cell) => columns;

export default function TableView({ table }: { table: Table }) {
	const palette = usePalette();
	const scale = useTextScale();
	const widths = columnWidths(table).map(
		(characters) => characters * CHARACTER_WIDTH * scale + space.xl,
	);
	const width = sum(widths);

	const drawCell = (cell: Cell, index: number, row: Cell[]) => {
		const column = sum(row.slice(0, index).map(span));
		const share = sum(widths.slice(column, column + span(cell))) / width;
		const continues = cell.continued || (column === 0 && cell.text === "");
		const look = {
			width: `${share * 100}%` as const,
			paddingLeft: space.sm + (cell.indent ?? 0) * INDENT,
			borderColor: palette.border,
			borderTopWidth: continues ? 0 : 1,
			backgroundColor: cell.header ? palette.chip : undefined,
		};
		return (
			<View
				key={column}
				role={cell.header && cell.text ? "columnheader" : "cell"}
				style={[styles.cell, look]}
			>
				{cell.text !== "" && <MarkedText rich={cell} variant={cell.header ? "label" : "small"} />}
			</View>
		);
	};

	return (
		<View style={styles.table}>
			{table.caption.text !== "" && <MarkedText rich={table.caption} variant="label" />}
			{table.rows.length === 0 && <Banner tone="muted" message={readerText.figure} />}
			{hasShortRows(table) && <Banner tone="caution" message={readerText.shortRows} />}
			{table.rows.length > 0 && (
				<ScrollView
					horizontal
					persistentScrollbar
					tabIndex={0}
					style={[styles.frame, { borderColor: palette.border }]}
					contentContainerStyle={styles.content}
				>
					<View
						role="table"
						aria-label={table.caption.text || readerText.table}
						style={[styles.grid, { width }]}
					>
						{table.rows.map((row, index) => (
							// biome-ignore lint/suspicious/noArrayIndexKey: rows never move
							<View key={index} role="row" style={styles.row}>
								{row.map(drawCell)}
							</View>
						))}
					</View>
				</ScrollView>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	table: { gap: space.sm },
	frame: { borderWidth: 1, borderRadius: corner.card },
	content: { flexGrow: 1 },
	// The outer cells' lines are tucked under the frame.
	grid: { flexGrow: 1, marginTop: -1, marginLeft: -1 },
	row: { flexDirection: "row" },
	cell: { padding: space.sm, borderLeftWidth: 1 },
});
