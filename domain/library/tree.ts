import type { SectionEntry } from "./types";

export type TreeRow =
	| { kind: "entry"; entry: SectionEntry; headings: string[] }
	/** `name` is "" for a part's appendices and special regulations. */
	| { kind: "group"; name: string; members: SectionEntry[]; open: boolean };

const FOLDED_ABOVE = 30;

function entryRows(entries: SectionEntry[], firstLevel: number): TreeRow[] {
	return entries.map((entry, index) => ({
		kind: "entry",
		entry,
		headings: entry.headings.filter(
			(heading, level) => level >= firstLevel && heading !== entries[index - 1]?.headings[level],
		),
	}));
}

/** Each entry with the headings that begin at it. A long part is folded into its subparts, with its appendices last. */
export function treeRows(entries: SectionEntry[], opened: string[]): TreeRow[] {
	const subpartOf = ({ headings }: SectionEntry) => headings[0] ?? "";
	const names = [...new Set(entries.map(subpartOf))].filter(Boolean);
	if (entries.length <= FOLDED_ABOVE || names.length < 2) return entryRows(entries, 0);
	return [...names, ""].flatMap((name): TreeRow[] => {
		const members = entries.filter((entry) => subpartOf(entry) === name);
		const open = opened.includes(name);
		if (members.length === 0) return [];
		return [{ kind: "group", name, members, open }, ...(open ? entryRows(members, 1) : [])];
	});
}
