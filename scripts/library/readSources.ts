import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { Section, SourceId } from "@/domain/library/types";
import { sourcePath } from "@/scripts/shared/paths";
import type { Problems } from "@/scripts/shared/problems";
import { lostWords } from "./lostWords";
import type { Parsed } from "./markup";
import { mendFigures } from "./mendFigures";
import { parseAim } from "./parseAim";
import { parseCfr } from "./parseCfr";
import { parseGlossary } from "./parseGlossary";

type Source = {
	root: Pick<Section, "id" | "kind" | "source" | "title">;
	folder: string;
	files: RegExp;
	parse: (text: string, fileName: string) => Parsed;
};

const sources: Source[] = [
	{
		root: {
			id: "14 CFR",
			kind: "regulation",
			source: "cfr-14",
			title: "Federal Aviation Regulations",
		},
		folder: "cfr",
		files: /^title-14-part-\d+\.xml$/,
		parse: (xml) => parseCfr(xml, "14"),
	},
	{
		root: { id: "49 CFR", kind: "regulation", source: "cfr-49", title: "NTSB and TSA rules" },
		folder: "cfr",
		files: /^title-49-part-\d+\.xml$/,
		parse: (xml) => parseCfr(xml, "49"),
	},
	{
		root: { id: "AIM", kind: "aim", source: "aim", title: "Aeronautical Information Manual" },
		folder: "aim",
		files: /^(chap[1-9]\d*_section|appendix)_\d+\.html$/,
		parse: parseAim,
	},
	{
		root: { id: "PCG", kind: "glossary", source: "pcg", title: "Pilot/Controller Glossary" },
		folder: "pcg",
		files: /^glossary-[a-z]\.html$/,
		parse: parseGlossary,
	},
];

const byNumber = new Intl.Collator("en", { numeric: true }).compare;
const appendixLast = (name: string) => Number(name.startsWith("appendix"));

function readFile(file: string, parse: (text: string) => Parsed, problems: Problems): Section[] {
	const parsed = parse(readFileSync(file, "utf8"));
	for (const element of parsed.unknown)
		problems.sourceFault({ file }, `unknown element ${element}`);
	const lost = lostWords(parsed);
	if (lost.length > 0)
		problems.sourceFault(
			{ file },
			`text was lost (${lost.length}): ${lost.slice(0, 12).join(" ")}`,
		);
	for (const section of parsed.sections) {
		for (const figure of mendFigures(section))
			problems.warn(
				{ file },
				`"${figure}" in ${section.id} may be two figures run together: compare it with the printed edition, and list it in scripts/library/misprints.ts`,
			);
	}
	return parsed.sections;
}

/** Half a source would pass for the whole, so one file that cannot be parsed leaves its source out. */
function readSource({ root, folder, files, parse }: Source, problems: Problems): Section[] {
	const dir = sourcePath(folder);
	const names = dir ? readdirSync(dir).filter((name) => files.test(name)) : [];
	if (!dir || names.length === 0) {
		problems.sourceFault(
			{ file: `sources/${folder}` },
			`${root.id} is absent: run npm run content:fetch`,
		);
		return [];
	}
	const sections = new Map<string, Section>([
		[root.id, { ...root, headings: [], container: true, blocks: [] }],
	]);
	for (const name of names.sort((a, b) => appendixLast(a) - appendixLast(b) || byNumber(a, b))) {
		const file = join(dir, name);
		try {
			for (const section of readFile(file, (text) => parse(text, name), problems)) {
				if (!sections.has(section.id)) sections.set(section.id, section);
				else if (!section.container) problems.sourceFault({ file }, `${section.id} occurs twice`);
			}
		} catch (error) {
			problems.sourceFault(
				{ file },
				`${root.id} was left out, because ${(error as Error).message}`,
			);
			return [];
		}
	}
	return [...sections.values()];
}

/** Every section of the sources that are there, in reading order, each after what holds it. */
export function readSources(problems: Problems, only?: SourceId[]): Section[] {
	return sources
		.filter(({ root }) => only?.includes(root.source) ?? true)
		.flatMap((source) => readSource(source, problems));
}
