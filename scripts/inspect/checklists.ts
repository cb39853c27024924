import type { Command } from "commander";
import { checklistsFor, type RenderedChecklist } from "@/domain/checklists/render";
import { checklistText } from "@/i18n/checklists";
import { builtDocument, print, requireAirplane } from "./support";

function toText({ id, title, kind, sections }: RenderedChecklist): string {
	const lines = sections.flatMap((section) => [
		`  ${section.title}`,
		...section.items.map(
			({ challenge, response, note, memory }) =>
				`    ${memory ? checklistText.fromMemory(challenge) : challenge}: ${response}${note ? ` (${note})` : ""}`,
		),
	]);
	return [`${title} (${id}; ${kind})`, ...lines, ""].join("\n");
}

export function addChecklistCommand(program: Command): void {
	program
		.command("checklists")
		.description("the checklists, rendered for one airplane")
		.requiredOption("--airplane <model>", "a model or a tail")
		.action(async (options: { airplane: string }) => {
			const airplane = requireAirplane(await builtDocument("school"), options.airplane);
			const checklists = checklistsFor(await builtDocument("checklists"), airplane);
			if (checklists.length === 0) console.error(checklistText.none(airplane.tail));
			for (const checklist of checklists) print(checklist, () => toText(checklist));
		});
}
