import { StyleSheet, useWindowDimensions, View } from "react-native";
import Banner from "@/components/ui/Banner";
import { space } from "@/constants/layout";
import type { Block } from "@/domain/library/types";
import { usePalette } from "@/hooks/usePalette";
import { readerText } from "@/i18n/reader";
import MarkedText from "./MarkedText";
import TableView from "./TableView";

type Props = {
	block: Block;
	/** It is the paragraph that was asked for. */
	lit?: boolean;
	/** The depth that stands at the margin. */
	outermost?: number;
};

const NARROW = 600;

export default function BlockView({ block, lit, outermost = 0 }: Props) {
	const palette = usePalette();
	const step = useWindowDimensions().width < NARROW ? space.md : space.xl;
	const { box } = block;
	const quiet = box === "editorial" || box === "footnote";
	const boxed = box !== undefined && !quiet;
	const color = quiet
		? "muted"
		: box === "caution" && block.kind === "heading"
			? "caution"
			: undefined;
	const look = [
		{ marginLeft: block.kind === "table" ? 0 : Math.max(0, block.depth - outermost) * step },
		boxed && [styles.boxed, { borderColor: box === "caution" ? palette.caution : palette.border }],
		boxed && block.kind === "heading" && styles.boxTitle,
	];
	return (
		<View style={[styles.block, lit && { backgroundColor: palette.accentSoft }]}>
			<View style={[styles.inner, look]}>
				{block.kind === "table" && <TableView table={block} />}
				{block.kind === "figure" && (
					<Banner tone="muted" message={`${block.text}\n${readerText.figure}`.trim()} />
				)}
				{block.kind === "heading" && (
					<MarkedText rich={block} variant={box ? "label" : "strong"} color={color} />
				)}
				{block.kind === "paragraph" && (
					<MarkedText
						rich={block}
						marker={block.marker}
						variant={box ? "small" : "body"}
						color={color}
					/>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	block: { marginHorizontal: -space.sm, paddingHorizontal: space.sm },
	inner: { paddingVertical: 6 },
	boxed: { borderLeftWidth: 3, paddingLeft: space.md, paddingVertical: space.xs },
	boxTitle: { marginTop: space.sm, paddingBottom: 0 },
});
