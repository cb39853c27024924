import { useAfterPaint } from "./useAfterPaint";

const SCREENFUL = 16;

/** The items of a list inside a `Page`: those that can be in view at first, and all once those are painted. */
export function useScreenful<Item>(items: Item[]): Item[] {
	return useAfterPaint(true, items.length <= SCREENFUL) ? items : items.slice(0, SCREENFUL);
}
