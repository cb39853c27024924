import { type AnyNode, isTag, isText } from "domhandler";
import { blockText, printedText } from "@/domain/library/plainText";
import { isInline } from "./inline";
import { hasClass, type Parsed } from "./markup";

function sourceText(node: AnyNode): string {
	if (isText(node)) return node.data;
	if (!isTag(node) || hasClass(node, "sr-only")) return "";
	const text = node.children.map(sourceText).join("");
	const captionPart = /^(tbl|fig)-/.test(node.attribs.class ?? "");
	return isInline(node) && node.name !== "br" && !captionPart ? text : ` ${text} `;
}

/** Digits count singly, since fractions and exponents are spaced differently in the two. */
function wordsIn(text: string): string[] {
	return (
		text
			.normalize("NFKD")
			.replace(/\u00ad|\u0304/g, "")
			.match(/\p{L}+|\d/gu) ?? []
	);
}

/** The words that the publisher's file has more often than the sections made from it. */
export function lostWords({ content, sections, labels }: Parsed): string[] {
	// Only the CFR prints its designators; the others' are ours, and must not hide a loss.
	const kept = sections.flatMap(({ kind, blocks }) =>
		blocks.map(kind === "regulation" ? printedText : blockText),
	);
	const counts = new Map<string, number>();
	for (const word of wordsIn([...labels, ...kept].join(" ")))
		counts.set(word, (counts.get(word) ?? 0) + 1);
	return wordsIn(sourceText(content)).filter((word) => {
		const left = counts.get(word) ?? 0;
		counts.set(word, left - 1);
		return left <= 0;
	});
}
