import type { Block } from "./types";

/** The items from `from` up to, but not including, `to`. */
export type Span = { from: number; to: number };

/** Roughly how many lines a block takes, spacing included. */
export function linesOf(block: Block, charactersInLine: number): number {
	if (block.kind === "table") return 2 * block.rows.length;
	return Math.ceil(block.text.length / charactersInLine) + 0.5;
}

function spansOf(sizes: number[], { from, to }: Span, screenful: number): Span[] {
	const spans: Span[] = [];
	let [begun, filled] = [from, 0];
	for (let end = from + 1; end <= to; end++) {
		filled += sizes[end - 1] ?? 0;
		if (filled < screenful && end < to) continue;
		spans.push({ from: begun, to: end });
		[begun, filled] = [end, 0];
	}
	return spans;
}

/** Cuts items of these sizes into screenfuls, of which number `opening` begins with item `start`. */
export function screenfulsAround(
	sizes: number[],
	start: number,
	screenful: number,
): { spans: Span[]; opening: number } {
	const above = spansOf(sizes, { from: 0, to: start }, screenful);
	const below = spansOf(sizes, { from: start, to: sizes.length }, screenful);
	return { spans: [...above, ...below], opening: above.length };
}
