import { readFileSync } from "node:fs";
import { partOf, targetOf } from "@/domain/library/paths";
import type { Section } from "@/domain/library/types";
import { parseAim } from "@/scripts/library/parseAim";
import { parseCfr } from "@/scripts/library/parseCfr";
import { sourcePath } from "@/scripts/shared/paths";
import type { Place, Problems } from "@/scripts/shared/problems";
import type { GuideEntry } from "./readGuide";

/** The one file of the sources that would hold a section, so that the school's build need not parse them all. */
function fileOf(id: string): [folder: string, name: string] {
	const [first, second] = (partOf(id) ?? id).match(/\d+/g) ?? [];
	return id.startsWith("AIM")
		? ["aim", `chap${first}_section_${second}.html`]
		: ["cfr", `title-${first}-part-${second}.xml`];
}

/** Undefined when the source is absent or damaged, which the library's build reports. */
function sectionsIn(folder: string, name: string): Section[] | undefined {
	const file = sourcePath(folder, name);
	if (!file) return sourcePath(folder) && !name.startsWith("title-49") ? [] : undefined;
	try {
		const text = readFileSync(file, "utf8");
		return (
			folder === "aim"
				? parseAim(text, name)
				: parseCfr(text, name.startsWith("title-49") ? "49" : "14")
		).sections;
	} catch {
		return undefined;
	}
}

/** Every section and paragraph that is cited must exist in the sources. */
export function checkCitations(
	cited: { citation: string; place: Place }[],
	problems: Problems,
): void {
	const parsed = new Map<string, Section[] | undefined>();
	const unchecked = [];
	for (const { citation, place } of cited) {
		const { id, at } = targetOf(citation);
		const [folder, name] = fileOf(id);
		if (!parsed.has(name)) parsed.set(name, sectionsIn(folder, name));
		const sections = parsed.get(name);
		const section = sections?.find((one) => one.id === id);
		if (!sections) unchecked.push({ place, citation });
		else if (!section) problems.error(place, `${id} does not exist in this edition`);
		else if (/^\[Reserved\]/.test(section.title))
			problems.error(place, `${id} is reserved, and has no text`);
		else if (at && !section.blocks.some(({ anchor }) => anchor === at))
			problems.error(place, `${id} has no paragraph ${at}`);
	}
	const [first, ...others] = unchecked;
	const more = others.length > 0 ? ` and ${others.length} more citations` : "";
	if (first)
		problems.warn(first.place, `${first.citation}${more} could not be checked without the source`);
}

export function checkRuleCitations(guide: GuideEntry[], problems: Problems): void {
	const cited = guide.flatMap(({ procedure, placeOf }) =>
		procedure.rules.map((citation, index) => ({ citation, place: placeOf("rules", index) })),
	);
	checkCitations(cited, problems);
}
