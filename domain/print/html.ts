import { escape as escapeHtml } from "html-escaper";

export type Markup = { markup: string };

type Piece = Markup | string | number | false | null | undefined | Piece[];

function toMarkup(piece: Piece): string {
	if (Array.isArray(piece)) return piece.map(toMarkup).join("");
	if (piece === false || piece === null || piece === undefined) return "";
	return typeof piece === "object" ? piece.markup : escapeHtml(String(piece));
}

/** A template tag that escapes whatever is put into it, except other `html` templates. */
export function html(strings: TemplateStringsArray, ...pieces: Piece[]): Markup {
	return { markup: strings.map((text, index) => text + toMarkup(pieces[index])).join("") };
}
