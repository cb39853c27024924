import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import CardList from "@/components/ui/CardList";
import Icon from "@/components/ui/Icon";
import ListCard from "@/components/ui/ListCard";
import Touchable from "@/components/ui/Touchable";
import { space } from "@/constants/layout";
import { type TreeRow, treeRows } from "@/domain/library/tree";
import type { SectionEntry } from "@/domain/library/types";
import { readerText } from "@/i18n/reader";

type Props = {
	entries: SectionEntry[];
	head: ReactElement;
	foot?: ReactElement;
	selectedId?: string;
	onOpen: (entry: SectionEntry) => void;
};

/** Parts, chapters or sections, under their subpart and subject headings. */
export default function EntryList({ entries, head, foot, selectedId, onOpen }: Props) {
	const [opened, setOpened] = useState<string[]>([]);

	const drawRow = ({ item }: { item: TreeRow }) => {
		if (item.kind === "group") {
			const { name, members, open } = item;
			const toggle = () =>
				setOpened(open ? opened.filter((other) => other !== name) : [...opened, name]);
			return (
				<Touchable aria-expanded={open} onPress={toggle} style={styles.group}>
					<Icon name={open ? "chevron-down" : "chevron-forward"} size={18} color="accent" />
					<View style={styles.name}>
						<AppText variant="strong">{name || readerText.appendices}</AppText>
						<AppText variant="small" color="muted">
							{name
								? readerText.startingAt(members.length, members[0]?.id)
								: readerText.sections(members.length)}
						</AppText>
					</View>
				</Touchable>
			);
		}
		const { entry, headings } = item;
		return (
			<View style={styles.entry}>
				{headings.map((heading) => (
					<AppText
						key={heading}
						role="heading"
						aria-level={3}
						variant="label"
						color="muted"
						style={styles.heading}
					>
						{heading}
					</AppText>
				))}
				<ListCard
					eyebrow={entry.kind === "glossary" ? undefined : entry.id}
					title={entry.title}
					selected={entry.id === selectedId}
					onPress={() => onOpen(entry)}
				/>
			</View>
		);
	};

	return (
		<CardList
			data={treeRows(entries, opened)}
			keyExtractor={(row) => (row.kind === "group" ? `group ${row.name}` : row.entry.id)}
			getItemType={({ kind }) => kind}
			renderItem={drawRow}
			ListHeaderComponent={head}
			ListFooterComponent={foot}
		/>
	);
}

const styles = StyleSheet.create({
	group: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.xs },
	name: { flex: 1 },
	entry: { gap: space.xs },
	heading: { paddingTop: space.sm },
});
