import { handbooks } from "@/domain/procedures/types";
import { procedureText } from "@/i18n/procedures";
import { handbookFiles } from "@/scripts/documents/handbooks";
import { isWholePdf } from "@/scripts/documents/wholePdf";
import { CIRCULARS, CIRCULARS_EDITION, HANDBOOKS } from "./manifest";
import type { Download, SourceSet } from "./types";

export function pdf(url: string, name: string): Download {
	const read = (bytes: Buffer) => {
		if (!isWholePdf(bytes)) throw new Error("it is not a whole PDF");
		return [bytes];
	};
	return { url, names: [name], read };
}

export const circularSet: SourceSet = {
	id: "circulars",
	title: "Advisory circulars",
	folder: "circulars",
	owns: /^AC_.*\.pdf$/,
	plan: async ({ addresses }) => ({
		edition: CIRCULARS_EDITION,
		note: "Each circular has its own date, and older ones may have been superseded.",
		downloads: CIRCULARS.map(({ name, optional }) => ({
			...pdf(addresses.circulars + name, name),
			optional,
		})),
	}),
};

export const handbookSets = handbooks.map((book): SourceSet => {
	const { number, year, owns } = HANDBOOKS[book];
	return {
		id: book.toLowerCase(),
		title: procedureText.handbooks[book],
		folder: "handbooks",
		owns,
		large: true,
		plan: async ({ addresses }) => ({
			edition: `${year}-01-01`,
			note: `${number}. Only the year of this date is exact.`,
			downloads: handbookFiles
				.filter((file) => file.book === book)
				.map(({ path, name }) => pdf(addresses.handbooks + path, name)),
		}),
	};
});
