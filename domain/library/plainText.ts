import type { Block, RichText, Section } from "./types";

export type ParagraphText = { anchor: string; text: string };

/** Every piece of text in a block: one, or a table's caption and cells. */
export function textsOf(block: Block): RichText[] {
	return block.kind === "table" ? [block.caption, ...block.rows.flat()] : [block];
}

/** Without its designator. A table gives a line a row. */
export function blockText(block: Block): string {
	if (block.kind !== "table") return block.text;
	const rows = block.rows.map((row) => row.map(({ text }) => text.replace(/\n/g, " ")).join(" | "));
	return [block.caption.text, ...rows].filter(Boolean).join("\n");
}

export function printedText(block: Block): string {
	const marker = block.kind === "paragraph" ? block.marker : undefined;
	return [marker, blockText(block)].filter(Boolean).join(" ");
}

/** The section's own words, paragraph by paragraph, with each one's tables and notes and without editorial matter. */
export function paragraphTexts({ blocks }: Pick<Section, "blocks">): ParagraphText[] {
	const paragraphs: ParagraphText[] = [];
	for (const block of blocks) {
		const text = blockText(block);
		if (!text || block.box === "editorial") continue;
		const last = paragraphs.at(-1);
		if (last?.anchor === block.anchor) last.text += `\n${text}`;
		else paragraphs.push({ anchor: block.anchor, text });
	}
	return paragraphs;
}

/** All that the reader shows, designators and editorial matter included. */
export function sectionText({ blocks }: Pick<Section, "blocks">): string {
	return blocks.map(printedText).filter(Boolean).join("\n");
}
