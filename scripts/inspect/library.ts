import type { Command } from "commander";
import type { SqlReader } from "@/db/connection";
import { readDefinition } from "@/db/definitions";
import { listContents, readSection } from "@/db/sections";
import { sectionText, textsOf } from "@/domain/library/plainText";
import type { Section } from "@/domain/library/types";
import { inputLines, openBuilt, print } from "./support";

async function markedTerms(library: SqlReader, { blocks }: Section) {
	const terms = new Map<string, { text: string; definedIn?: string }>();
	for (const { text, marks = [] } of blocks.flatMap(textsOf)) {
		for (const mark of marks) {
			if (mark.kind !== "term") continue;
			const written = text.slice(mark.from, mark.to);
			const key = `${written} ${mark.definition}`;
			if (!terms.has(key))
				terms.set(key, {
					text: written,
					definedIn: (await readDefinition(library, mark.definition))?.section,
				});
		}
	}
	return [...terms.values()];
}

async function showSection(library: SqlReader, wanted: string): Promise<void> {
	const section = await readSection(library, wanted);
	if (!section) {
		const error = `The library has no "${wanted}". Ids read 14 CFR 91.155, AIM 4-3-13 or PCG CEILING; npm run content:fetch gets an absent source.`;
		console.error(error);
		process.exitCode = 1;
		print({ id: wanted, error }, () => "");
		return;
	}
	const { id, title } = section;
	const contents = (await listContents(library, id)).map((entry) => `${entry.id} ${entry.title}`);
	const text = [...contents, sectionText(section)].join("\n").trim();
	const terms = await markedTerms(library, section);
	const termLines = terms.map((term) => `  ${term.text}: ${term.definedIn}`);
	print({ id, title, text, terms }, () =>
		[`${id} ${title}`, text, ...(terms.length > 0 ? ["Defined terms:"] : []), ...termLines].join(
			"\n",
		),
	);
}

export function addLibraryCommands(program: Command): void {
	program
		.command("section")
		.description("a section's text and the defined terms marked in it")
		.argument("[id...]", "such as 14 CFR 91.155; without one, an id a line on standard input")
		.action(async (words: string[]) => {
			const library = await openBuilt("library.db");
			for await (const line of inputLines(words))
				if (line.trim()) await showSection(library, line.trim());
		});
}
