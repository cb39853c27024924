import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/ui/Button";
import WhenReady from "@/components/ui/WhenReady";
import { READING_WIDTH, space } from "@/constants/layout";
import type { Certificate } from "@/domain/school";
import { commonText } from "@/i18n/common";
import { readerText } from "@/i18n/reader";
import Branch from "./Branch";
import LibraryHome from "./LibraryHome";
import ReadingList from "./ReadingList";

type Props = {
	selectedId?: string;
	onOpen: (id: string) => void;
	/** Shown on the first page, under the edition. */
	children?: ReactNode;
};

type Level = { id: string; certificate?: Certificate };

/** The part tree, bookmarks and reading lists. Levels above stay mounted, so that going back returns to the same spot. */
export default function LibraryBrowser({ selectedId, onOpen, children }: Props) {
	const [trail, setTrail] = useState<Level[]>([]);
	const enter = (level: Level) => setTrail([...trail, level]);

	const home = (
		<LibraryHome
			onOpen={onOpen}
			onBrowse={(id) => enter({ id })}
			onReadingList={(certificate) => enter({ id: certificate, certificate })}
		>
			{children}
		</LibraryHome>
	);
	const drawLevel = ({ id, certificate }: Level) =>
		certificate ? (
			<ReadingList certificate={certificate} selectedId={selectedId} onOpen={onOpen} />
		) : (
			<Branch
				id={id}
				selectedId={selectedId}
				onOpen={(entry) => (entry.container ? enter({ id: entry.id }) : onOpen(entry.id))}
			/>
		);

	return (
		<View style={styles.fill}>
			{trail.length > 0 && (
				<View style={styles.back}>
					<Button
						look="quiet"
						icon="chevron-back"
						label={readerText.up(trail.at(-2)?.id ?? commonText.tabs.library)}
						onPress={() => setTrail(trail.slice(0, -1))}
					/>
				</View>
			)}
			{[undefined, ...trail].map((level, depth) => (
				<View key={level?.id ?? ""} style={depth === trail.length ? styles.fill : styles.hidden}>
					<WhenReady>{level ? drawLevel(level) : home}</WhenReady>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	hidden: { display: "none" },
	back: {
		width: "100%",
		maxWidth: READING_WIDTH,
		alignSelf: "center",
		alignItems: "flex-start",
		paddingHorizontal: space.sm,
	},
});
