import { getElementsByTagName, textContent } from "domutils";
import { parseDocument } from "htmlparser2";
import type { Contraction } from "@/domain/contractions/types";

export function parseContractions(html: string): Contraction[] {
	const rows = getElementsByTagName("tr", parseDocument(html)).flatMap((row) => {
		const cells = getElementsByTagName("td", row.children, false).map((cell) =>
			textContent(cell).replaceAll("\u00ad", "").replace(/\s+/g, " ").trim(),
		);
		const [short = "", meaning = "", usage = ""] = cells;
		return cells.length === 3 && short && short !== "Contraction" ? { short, meaning, usage } : [];
	});
	if (rows.length === 0) throw new Error("it has no table of contractions");
	return rows;
}
