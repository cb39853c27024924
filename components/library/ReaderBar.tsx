import { type ComponentProps, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import Chip from "@/components/ui/Chip";
import Cluster from "@/components/ui/Cluster";
import IconButton from "@/components/ui/IconButton";
import { READING_WIDTH, space } from "@/constants/layout";
import { citationOf } from "@/domain/library/paths";
import type { Section } from "@/domain/library/types";
import { usePalette } from "@/hooks/usePalette";
import { readerText } from "@/i18n/reader";
import { type TextSize, textScales, useReaderStore } from "@/store/useReaderStore";
import BookmarkButton from "./BookmarkButton";
import CopySheet from "./CopySheet";
import FindBar from "./FindBar";

type Props = ComponentProps<typeof FindBar> & { section: Section; at: string };

type Panel = "find" | "size" | "copy";

/** Stays above the text: the paragraph in view, and the reader's tools. */
export default function ReaderBar({ section, at, ...find }: Props) {
	const palette = usePalette();
	const textSize = useReaderStore((state) => state.textSize);
	const [panel, setPanel] = useState<Panel>();

	const toggle = (chosen: Panel) => {
		find.onQuery("");
		setPanel(panel === chosen ? undefined : chosen);
	};
	const opener = (opens: Panel) => ({
		color: panel === opens ? ("accent" as const) : undefined,
		"aria-expanded": panel === opens,
		onPress: () => toggle(opens),
	});

	return (
		<View style={[styles.edge, { borderColor: palette.border }]}>
			<View style={styles.bounds}>
				<View style={styles.tools}>
					<AppText testID="reader-path" variant="label" numberOfLines={2} style={styles.path}>
						{citationOf({ id: section.id, at }).replace(/^(14 CFR (?=\d+\.)|PCG )/, "")}
					</AppText>
					<IconButton icon="search-outline" label={readerText.find} {...opener("find")} />
					<IconButton icon="text-outline" label={readerText.textSize} {...opener("size")} />
					<IconButton icon="copy-outline" label={readerText.copy} {...opener("copy")} />
					<BookmarkButton id={section.id} title={section.title} />
				</View>
				{panel === "find" && <FindBar {...find} />}
				{panel === "size" && (
					<Cluster role="radiogroup" aria-label={readerText.textSize} style={styles.sizes}>
						{(Object.keys(textScales) as TextSize[]).map((size) => (
							<Chip
								key={size}
								role="radio"
								label={readerText.textSizes[size]}
								active={size === textSize}
								onPress={() => useReaderStore.setState({ textSize: size })}
							/>
						))}
					</Cluster>
				)}
				{panel === "copy" && (
					<CopySheet section={section} at={at} onClose={() => setPanel(undefined)} />
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	edge: { borderBottomWidth: 1 },
	bounds: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		paddingLeft: space.lg,
		paddingRight: space.sm,
	},
	tools: { flexDirection: "row", alignItems: "center", paddingVertical: 2 },
	path: { flex: 1 },
	sizes: { paddingBottom: space.sm },
});
