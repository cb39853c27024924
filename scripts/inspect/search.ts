import { type Command, Option } from "commander";
import { openSearchIndex } from "@/db/searchIndex";
import { LIBRARY_INDEX, searchLibrary } from "@/db/searchLibrary";
import type { SearchHit } from "@/domain/search/types";
import { inputLines, openBuilt, print } from "./support";

const plain = ({ snippet, ...hit }: SearchHit) => ({
	...hit,
	snippet: snippet.map(({ text }) => text).join(""),
});

export function addSearchCommand(program: Command): void {
	program
		.command("search")
		.description(
			"the first page of FAR/AIM results for a query, or for each line of standard input",
		)
		.argument("[query...]")
		.addOption(
			new Option("--scope <kind>", "search one kind of text").choices([
				"regulation",
				"aim",
				"glossary",
			]),
		)
		.action(async (words: string[], { scope }: { scope?: string }) => {
			const index = await openSearchIndex(await openBuilt("library.db"), LIBRARY_INDEX);
			for await (const query of inputLines(words)) {
				const start = performance.now();
				const result = await searchLibrary(index, query, { scope });
				const ms = performance.now() - start;
				const hits = result.hits.map(plain);
				print({ query, ms, corrected: result.corrected, hits }, () =>
					[
						`${result.corrected ?? query} (${hits.length > 0 ? `${ms.toFixed(1)} ms` : "nothing found"})`,
						...hits.map(
							({ id, at, title, snippet }) => `  ${id} ${at ?? ""}  ${title}\n      ${snippet}`,
						),
					].join("\n"),
				);
			}
		});
}
