import { join } from "node:path";
import { isWithin } from "@/domain/library/paths";
import { blockText } from "@/domain/library/plainText";
import type { Requirement } from "@/domain/paperwork/requirement";
import { newSheet, parts } from "@/domain/paperwork/sheet";
import { requirementsOf } from "@/domain/paperwork/standing";
import { certificates } from "@/domain/school";
import { parseAcs } from "@/scripts/acs/parseAcs";
import { pdfLines } from "@/scripts/acs/pdfLines";
import { ACS_FILES } from "@/scripts/fetch/manifest";
import { readSources } from "@/scripts/library/readSources";
import { Problems } from "@/scripts/shared/problems";
import { describeWithSource } from "@/testing/sources";

const spelled: Record<string, string> = { one: "1", three: "3", five: "5", ten: "10", forty: "40" };

describeWithSource("cfr", "the instructor's sheets", () => {
	const sections = readSources(new Problems(), ["cfr-14", "cfr-49"]);
	const lines = (["flightReview", "ipc", "endOfCourse", "stageCheck"] as const)
		.flatMap((form) =>
			certificates.flatMap((certificate) =>
				parts.map((part) => ({ ...newSheet(form, ""), certificate, part })),
			),
		)
		.flatMap(requirementsOf)
		.filter(({ rule }) => rule);

	/** A minimum must stand in the very paragraph; a tick may sum up those under it. */
	const paragraphOf = ({ rule, minimum }: Requirement) =>
		(sections.find(({ id }) => id === rule?.id)?.blocks ?? [])
			.filter(({ anchor }) => (minimum ? anchor === rule?.at : isWithin(anchor, rule?.at ?? "")))
			.map(blockText)
			.join(" ")
			.replace(/\b(one|three|five|ten|forty)\b/gi, (word) => spelled[word.toLowerCase()] as string);

	test("cite paragraphs that exist", () => {
		expect(lines.filter((line) => paragraphOf(line) === "")).toEqual([]);
	});

	test("take each minimum, with its unit, from the paragraph cited", () => {
		const measured = lines.filter(({ minimum }) => minimum);
		expect(measured).toHaveLength(56);
		const wrong = measured.filter((line) => {
			const { least, unit } = line.minimum ?? {};
			const words = unit === "hours" ? "hours" : `takeoffs and ${least} landings`;
			return !new RegExp(`\\b${least} ${words}`).test(paragraphOf(line));
		});
		expect(wrong).toEqual([]);
	});

	test("take each figure in a line's words from the paragraph cited", () => {
		const wrong = lines.filter((line) =>
			[...line.label.matchAll(/(\d+)(?:[ -](NM|hour|point|day|calendar|year))?/g)].some(
				([, figure, unit = ""]) =>
					!new RegExp(`\\b${figure}\\b[ -]?${unit.replace("NM", "nautical")}`).test(
						paragraphOf(line),
					),
			),
		);
		expect(wrong).toEqual([]);
	});
});

describeWithSource("acs", "the IPC checklist", (dir) => {
	test("is the task table of the Instrument ACS's appendix", () => {
		const lines = pdfLines(join(dir, ACS_FILES.instrument));
		const start = lines.findLastIndex(({ text }) => text === "Instrument Proficiency Check");
		const passage = lines.slice(start, start + 30).map(({ text }) => text);
		const table = new Map(
			passage
				.map((text) => text.match(/^([IV]+) (None|All|[A-Z,]+)$/)?.slice(1) as [string, string])
				.filter(Boolean),
		);
		expect(table.size).toBe(8);
		const required = parseAcs(lines, "instrument").filter(({ code }) => {
			const [, area = "", letter = ""] = code.split(".");
			return table.get(area) === "All" || table.get(area)?.split(",").includes(letter);
		});
		const listed = (multiengine: boolean) =>
			requirementsOf({ ...newSheet("ipc", ""), multiengine })
				.filter(({ rule }) => !rule)
				.map(({ id, label }) => `${id} ${label}`);
		const tasks = required.map(({ code, title }) => `${code} ${title}`);
		expect(listed(true)).toEqual(tasks);
		expect(passage.join(" ")).toMatch(/VII.*Tasks B and C apply to multiengine/);
		expect(listed(false)).toEqual(tasks.filter((task) => !/^IR\.VII\.[BC]/.test(task)));
	});
});
