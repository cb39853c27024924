import { router } from "expo-router";
import { use } from "react";
import { View } from "react-native";
import Row from "@/components/ui/Row";
import RowGroup from "@/components/ui/RowGroup";
import { blockText } from "@/domain/library/plainText";
import type { Definition } from "@/domain/library/types";
import { readerText } from "@/i18n/reader";
import BlockView from "./BlockView";
import { ReadingContext } from "./readingContext";
import { sectionRoute } from "./sectionRoute";

export default function DefinitionText({ definition }: { definition: Definition }) {
	const { onLeave } = use(ReadingContext);
	const { term, section, anchor, reach, blocks } = definition;

	const openSource = () => {
		onLeave?.();
		router.push(sectionRoute({ id: section, at: anchor }));
	};

	return (
		<View>
			<RowGroup>
				<Row
					role="link"
					icon="book-outline"
					label={reach === "aim" ? `${readerText.glossary}: ${term}` : section}
					hint={readerText.reach[reach]}
					onPress={openSource}
				/>
			</RowGroup>
			{blocks.map((block, index) =>
				blockText(block) === "" ? null : (
					// biome-ignore lint/suspicious/noArrayIndexKey: blocks never move
					<BlockView key={index} block={block} outermost={blocks[0]?.depth} />
				),
			)}
		</View>
	);
}
