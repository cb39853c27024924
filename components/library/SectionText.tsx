import { startTransition, useState } from "react";
import { indexOfAnchor } from "@/domain/library/paths";
import { linesOf } from "@/domain/library/screenfuls";
import { splitLongTables } from "@/domain/library/tables";
import type { Block, Section } from "@/domain/library/types";
import BlockView from "./BlockView";
import CitingProcedures from "./CitingProcedures";
import DefinitionSheet from "./DefinitionSheet";
import PlacedList from "./PlacedList";
import ReaderBar from "./ReaderBar";
import { ReadingContext } from "./readingContext";
import SectionHead from "./SectionHead";

type Item = Block | { kind: "head" | "foot"; anchor: "" };

const HEAD_LINES = 10;

function linesOfItem(item: Item, charactersInLine: number): number {
	return "depth" in item ? linesOf(item, charactersInLine) : HEAD_LINES;
}

/** A section's paragraphs, drawn as the reader nears them. The head is item 0. */
export default function SectionText({ section, at }: { section: Section; at?: string }) {
	const blocks = splitLongTables(section.blocks);
	const [asked, setAsked] = useState({ index: indexOfAnchor(blocks, at), times: 0 });
	const lit = asked.index === undefined ? undefined : blocks[asked.index];
	const [current, setCurrent] = useState<Item | undefined>(lit);
	const [query, setQuery] = useState("");
	const [definition, setDefinition] = useState<number>();
	const items: Item[] = [{ kind: "head", anchor: "" }, ...blocks, { kind: "foot", anchor: "" }];

	const show = (index: number) => {
		setAsked({ index, times: asked.times + 1 });
		setCurrent(blocks[index]);
	};
	// A transition waits for the read alone, where a fallback would be held for 300 ms.
	const onTerm = (id: number) => startTransition(() => setDefinition(id));
	const noteView = (inView: Item[]) => setCurrent(lit && inView.includes(lit) ? lit : inView[0]);
	const drawItem = (item: Item) => {
		if ("depth" in item) return <BlockView block={item} lit={item === lit} />;
		if (item.kind === "head") return <SectionHead section={section} />;
		return <CitingProcedures id={section.id} />;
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
				key={asked.times}
				tabIndex={0}
				testID="reader-text"
				items={items}
				start={asked.index ? asked.index + 1 : 0}
				linesOf={linesOfItem}
				drawItem={drawItem}
				onInView={noteView}
			/>
			{definition !== undefined && (
				<DefinitionSheet id={definition} onClose={() => setDefinition(undefined)} />
			)}
		</ReadingContext>
	);
}
