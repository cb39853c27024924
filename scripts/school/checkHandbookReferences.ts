import type { Handbook } from "@/domain/procedures/types";
import { sourcePath } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { columnKey, readCsv } from "@/scripts/shared/readCsv";
import type { GuideEntry } from "./readGuide";

const contentsFiles: Record<Handbook, string> = {
	AFH: "afh-3c-toc.csv",
	PHAK: "phak-25c-toc.csv",
	IFH: "ifh-15b-toc.csv",
	IPH: "iph-16b-toc.csv",
};

/** Holds each reference against its handbook's contents list, where the sources have that list. */
export function checkHandbookReferences(guide: GuideEntry[], problems: Problems): void {
	for (const [book, name] of Object.entries(contentsFiles)) {
		const file = sourcePath("handbooks", name);
		if (!file) continue;
		const pages = new Map<string, string[]>();
		for (const { cell } of readCsv(file, ["section", "page"], problems).rows) {
			const key = columnKey(cell("section"));
			pages.set(key, [...(pages.get(key) ?? []), cell("page")]);
		}
		for (const { procedure, placeOf } of guide) {
			for (const [index, { book: cited, section, page }] of procedure.handbooks.entries()) {
				const found = pages.get(columnKey(section));
				if (cited !== book || found?.includes(page)) continue;
				const cause = found
					? `is on page ${found.join(" or ")}, not ${page}`
					: "is not in the contents list";
				problems.error(placeOf("handbooks", index), `${book} section "${section}" ${cause}`);
			}
		}
	}
}
