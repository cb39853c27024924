import type { FlashListRef, ViewToken } from "@shopify/flash-list";
import { Suspense, startTransition, useRef, useState } from "react";
import { indexOfAnchor } from "@/domain/library/paths";
import { splitLongTables } from "@/domain/library/tables";
import type { Block, Section } from "@/domain/library/types";
import { useAfterPaint } from "@/hooks/useAfterPaint";
import BlockView from "./BlockView";
import CitingProcedures from "./CitingProcedures";
import DefinitionSheet from "./DefinitionSheet";
import PlacedList from "./PlacedList";
import ReaderBar from "./ReaderBar";
import { ReadingContext } from "./readingContext";
import SectionHead from "./SectionHead";

type Item = Block | { kind: "head" | "foot"; anchor: "" };

const IN_VIEW = { minimumViewTime: 60 };

/** A section's paragraphs as a list that draws only what is in view. The head is item 0. */
export default function SectionText({ section, at }: { section: Section; at?: string }) {
	const blocks = splitLongTables(section.blocks);
	const asked = indexOfAnchor(blocks, at);
	const list = useRef<FlashListRef<Item>>(null);
	const [lit, setLit] = useState(asked === undefined ? undefined : blocks[asked]);
	const [inView, setInView] = useState<Item[]>();
	const [query, setQuery] = useState("");
	const [definition, setDefinition] = useState<number>();
	const painted = useAfterPaint(true, false);
	const items: Item[] = [{ kind: "head", anchor: "" }, ...blocks, { kind: "foot", anchor: "" }];
	// Near the end a paragraph cannot scroll to the top, so the one asked for counts while it is in view.
	const current = lit && (inView?.includes(lit) ?? true) ? lit : inView?.[0];

	const show = (index: number) => {
		setLit(blocks[index]);
		list.current?.scrollToIndex({ index: index + 1, animated: false });
	};
	// A transition waits for the read alone, where a fallback would be held for 300 ms.
	const onTerm = (id: number) => startTransition(() => setDefinition(id));
	const noteView = ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
		if (viewableItems.length > 0) setInView(viewableItems.map(({ item }) => item));
	};
	const drawItem = ({ item }: { item: Item }) => {
		if ("depth" in item) return <BlockView block={item} lit={item === lit} />;
		if (item.kind === "head") return <SectionHead section={section} />;
		return <Suspense>{painted && <CitingProcedures id={section.id} />}</Suspense>;
	};

	return (
		<ReadingContext value={{ query, onTerm }}>
			<ReaderBar
				section={section}
				at={current?.anchor ?? ""}
				blocks={blocks}
				query={query}
				onQuery={setQuery}
				onShow={show}
			/>
			<PlacedList
				list={list}
				tabIndex={0}
				drawDistance={painted ? undefined : 0}
				testID="reader-text"
				data={items}
				renderItem={drawItem}
				getItemType={({ kind }) => kind}
				ItemSeparatorComponent={undefined}
				start={asked === undefined || asked === 0 ? undefined : asked + 1}
				viewabilityConfig={IN_VIEW}
				onViewableItemsChanged={noteView}
			/>
			{definition !== undefined && (
				<DefinitionSheet id={definition} onClose={() => setDefinition(undefined)} />
			)}
		</ReadingContext>
	);
}
