import { useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import SearchBox from "@/components/ui/SearchBox";
import { space } from "@/constants/layout";
import { blockText } from "@/domain/library/plainText";
import { occurrences } from "@/domain/library/runs";
import type { Block } from "@/domain/library/types";
import { readerText } from "@/i18n/reader";

type Props = {
	blocks: Block[];
	query: string;
	onQuery: (query: string) => void;
	onShow: (index: number) => void;
};

/** Steps through the paragraphs and tables that hold the words. */
export default function FindBar({ blocks, query, onQuery, onShow }: Props) {
	const [found, setFound] = useState<{ indexes: number[]; position: number }>({
		indexes: [],
		position: 0,
	});
	const count = found.indexes.length;

	const show = (indexes: number[], position: number) => {
		setFound({ indexes, position });
		const index = indexes[position];
		if (index !== undefined) onShow(index);
	};
	const type = (text: string) => {
		onQuery(text);
		show(
			blocks.flatMap((block, index) =>
				occurrences(blockText(block), text).length > 0 ? index : [],
			),
			0,
		);
	};
	const step = (by: number) =>
		count > 0 && show(found.indexes, (found.position + by + count) % count);

	return (
		<View style={styles.bar}>
			<View style={styles.box}>
				<SearchBox
					autoFocus
					label={readerText.find}
					value={query}
					onChangeText={type}
					blurOnSubmit={false}
					onSubmitEditing={() => step(1)}
				/>
			</View>
			<AppText role="status" variant="small" color="muted">
				{query.trim() === "" ? "" : readerText.foundAt(found.position + 1, count)}
			</AppText>
			<IconButton
				icon="chevron-up"
				label={readerText.previousMatch}
				disabled={count === 0}
				onPress={() => step(-1)}
			/>
			<IconButton
				icon="chevron-down"
				label={readerText.nextMatch}
				disabled={count === 0}
				onPress={() => step(1)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", gap: space.xs, paddingBottom: space.sm },
	box: { flex: 1, marginRight: space.xs },
});
