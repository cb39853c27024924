import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import ListCard from "@/components/ui/ListCard";
import { space } from "@/constants/layout";
import type { SectionEntry } from "@/domain/library/types";
import ReturningList from "./ReturningList";

type Props = {
	entries: SectionEntry[];
	head: ReactElement;
	foot?: ReactElement;
	selectedId?: string;
	onOpen: (entry: SectionEntry) => void;
};

/** Parts, chapters or sections, under their subpart and subject headings. */
export default function EntryList({ entries, head, foot, selectedId, onOpen }: Props) {
	const list = useRef<FlashListRef<SectionEntry>>(null);
	const drawEntry = ({ item, index }: { item: SectionEntry; index: number }) => {
		const before = entries[index - 1]?.headings ?? [];
		return (
			<View style={styles.entry}>
				{item.headings
					.filter((heading, level) => heading !== before[level])
					.map((heading) => (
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
					eyebrow={item.kind === "glossary" ? undefined : item.id}
					title={item.title}
					selected={item.id === selectedId}
					onPress={() => onOpen(item)}
				/>
			</View>
		);
	};
	return (
		<ReturningList
			list={list}
			data={entries}
			keyExtractor={({ id }) => id}
			renderItem={drawEntry}
			ListHeaderComponent={head}
			ListFooterComponent={foot}
		/>
	);
}

const styles = StyleSheet.create({ entry: { gap: space.xs }, heading: { paddingTop: space.sm } });
