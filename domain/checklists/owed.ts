import type { RenderedChecklist, RenderedItem, RenderedSection } from "./render";

/** Neighbouring `one-of` sections stand together, and any other stands alone. */
function choicesOf(sections: RenderedSection[]): RenderedSection[][] {
	const choices: RenderedSection[][] = [];
	for (const section of sections) {
		const last = choices.at(-1);
		if (section.use === "one-of" && last?.[0]?.use === "one-of") last.push(section);
		else choices.push([section]);
	}
	return choices;
}

/**
 * How many items complete the run. A section that was begun is owed whole; until one of a choice
 * is begun, its longest is.
 */
export function itemsOwed({ sections }: RenderedChecklist, ticked: RenderedItem[]): number {
	return choicesOf(sections)
		.flatMap((choice) => {
			const begun = choice.filter(({ items }) => items.some((item) => ticked.includes(item)));
			if (begun.length > 0) return begun.map(({ items }) => items.length);
			return Math.max(...choice.map(({ use, items }) => (use === "if-needed" ? 0 : items.length)));
		})
		.reduce((sum, count) => sum + count, 0);
}
