import type { AcsBook } from "./types";

const BOOKS: Record<string, AcsBook> = {
	PA: "private",
	IR: "instrument",
	CA: "commercial",
	AI: "cfi",
	FI: "cfi",
};

const CODE =
	/^(PA|IR|CA|AI|FI)[.\s-]+([IVX]+)(?:[.\s-]+([A-Z])(?:[.\s-]*[KRS]|[.\s-]*([KRS])\s?(\d+[A-Z]?))?)?\.?$/;

/** A typed area, task or element code in the FAA's spelling: "pa iv a k2b" gives PA.IV.A.K2b. */
export function readAcsCode(text: string): string | undefined {
	const [, book, area, task, kind, number = ""] = CODE.exec(text.trim().toUpperCase()) ?? [];
	return book && [book, area, task, kind && kind + number.toLowerCase()].filter(Boolean).join(".");
}

/** The task that holds an element. Any other code stays as it is. */
export function taskCodeOf(code: string): string {
	return code.split(".").slice(0, 3).join(".");
}

export function bookOfCode(code: string): AcsBook | undefined {
	return BOOKS[code.slice(0, 2)];
}
