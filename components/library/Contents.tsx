import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/layout";
import type { Section } from "@/domain/library/types";
import { useContents } from "@/hooks/useLibrary";
import BlockView from "./BlockView";
import EntryList from "./EntryList";
import SectionHead from "./SectionHead";

type Props = Pick<ComponentProps<typeof EntryList>, "selectedId" | "onOpen"> & { section: Section };

/** What a part or a chapter holds, then the publisher's notes on it. */
export default function Contents({ section, ...list }: Props) {
	const notes = (
		<View style={styles.notes}>
			{section.blocks.map((block, index) => (
				// biome-ignore lint/suspicious/noArrayIndexKey: blocks never move
				<BlockView key={index} block={block} />
			))}
		</View>
	);
	return (
		<EntryList
			{...list}
			entries={useContents(section.id)}
			head={<SectionHead section={section} />}
			foot={notes}
		/>
	);
}

const styles = StyleSheet.create({ notes: { paddingTop: space.lg } });
