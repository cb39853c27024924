import { createHash } from "node:crypto";
import { diffArrays } from "diff";
import { type ParagraphText, paragraphTexts } from "@/domain/library/plainText";
import type { Section } from "@/domain/library/types";

const HASH_LENGTH = 8;

/** Letters, digits, and the signs that change a figure. Case, spacing and other punctuation go. */
function bareWording(text: string): string {
	const folded = text.normalize("NFKC").toLowerCase().replaceAll("⁄", "/");
	return (folded.match(/[\p{L}\p{N}<>≤≥±%$]|\.(?=\d)(?<=[\d\s]\.)|\/(?=\d)/gu) ?? []).join("");
}

export function hashOf(text: string): string {
	return createHash("sha256").update(bareWording(text)).digest("hex").slice(0, HASH_LENGTH);
}

export function paragraphHashes(section: Section): string[] {
	return paragraphTexts(section).map(({ text }) => hashOf(text));
}

export function wordingOf(section: Section): string {
	return paragraphTexts(section)
		.map(({ text }) => text)
		.join("\n");
}

export type WordingChange = { added: ParagraphText[] } | { removed: number; after: string };

/** Only hashes of the approved text are kept, so a paragraph that has gone is known by its place alone. */
export function wordingChanges(section: Section, approved: string[]): WordingChange[] {
	const paragraphs = paragraphTexts(section);
	let next = 0;
	return diffArrays(approved, paragraphHashes(section)).flatMap(
		({ added, removed, value }): WordingChange[] => {
			if (removed) return [{ removed: value.length, after: paragraphs[next - 1]?.anchor ?? "" }];
			next += value.length;
			return added ? [{ added: paragraphs.slice(next - value.length, next) }] : [];
		},
	);
}
