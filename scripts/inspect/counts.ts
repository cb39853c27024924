import type { Command } from "commander";
import { builtDocument, openBuilt, print } from "./support";

async function rowsIn(from: string): Promise<number> {
	const library = await openBuilt("library.db");
	const [row] = await library.getAllAsync<{ count: number }>(
		`SELECT count(*) AS count FROM ${from}`,
		[],
	);
	return row?.count ?? 0;
}

async function readCounts(): Promise<Record<string, number>> {
	const { fleet } = await builtDocument("school");
	return {
		cfrSections: await rowsIn(
			"sections WHERE id GLOB '[0-9][0-9] CFR [0-9]*.*' AND kind = 'regulation'",
		),
		cfrAppendices: await rowsIn("sections WHERE id GLOB '* CFR * *' AND kind = 'regulation'"),
		aimParagraphs: await rowsIn("sections WHERE id GLOB 'AIM *-*-*'"),
		glossaryTerms: await rowsIn("definitions WHERE reach = 'aim'"),
		acsElements: await rowsIn(
			"acs_tasks, json_each(acs_tasks.json, '$.lines') WHERE value ->> 'kind' = 'element'",
		),
		contractions: await rowsIn("contractions"),
		endorsements: await rowsIn("endorsements"),
		safetyReports: (await builtDocument("safetyReports")).reports.length,
		airplanes: fleet.tails.length,
		bases: fleet.bases.length,
		checklists: (await builtDocument("checklists")).length,
	};
}

export function addCountsCommand(program: Command): void {
	program
		.command("counts")
		.description("how much of each kind of content the build holds")
		.action(async () => {
			const counts = await readCounts();
			print(counts, () =>
				Object.entries(counts)
					.map(([name, count]) => `${name}: ${count}`)
					.join("\n"),
			);
		});
}
