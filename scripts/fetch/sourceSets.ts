import { addDays, differenceInCalendarDays, format, parse, parseISO } from "date-fns";
import { findAll, textContent } from "domutils";
import { unzipSync } from "fflate";
import { parseDocument } from "htmlparser2";
import { z } from "zod";
import { readAcs } from "@/scripts/acs/readAcs";
import { parseContractions } from "@/scripts/contractions/parseContractions";
import { type Parsed, required } from "@/scripts/library/markup";
import { parseAim } from "@/scripts/library/parseAim";
import { parseCfr } from "@/scripts/library/parseCfr";
import { parseGlossary } from "@/scripts/library/parseGlossary";
import { readAirports } from "@/scripts/routes/faaAirports";
import { NotYet } from "./client";
import {
	ACS_EDITION,
	ACS_FILES,
	AIRPORT_CYCLE,
	CFR_PARTS,
	CONTRACTIONS_PAGE,
	OPTIONAL_CFR_PARTS,
} from "./manifest";
import { circularSet, handbookSets, pdf } from "./pdfSets";
import type { Download, SourceSet } from "./types";

const isoDay = (date: Date) => format(date, "yyyy-MM-dd");

const titlesSchema = z.object({
	titles: z.array(z.object({ number: z.number(), up_to_date_as_of: z.iso.date().nullable() })),
	meta: z.object({ import_in_progress: z.boolean() }),
});

function file(url: string, name: string, check: (text: string) => unknown): Download {
	const read = (bytes: Buffer) => {
		check(bytes.toString());
		return [bytes];
	};
	return { url, names: [name], read };
}

function wholePage(html: string): string {
	if (!/<\/html>/i.test(html)) throw new Error("it is not a whole page");
	return html;
}

function requireText({ sections }: Parsed): void {
	if (sections.every(({ container }) => container)) throw new Error("it has no sections");
}

function cfrTitle(title: "14" | "49"): SourceSet {
	return {
		id: `cfr-${title}`,
		title: `${title} CFR`,
		folder: "cfr",
		owns: new RegExp(`^title-${title}-`),
		plan: async ({ get, addresses: { ecfr } }) => {
			const edition = await get(`${ecfr}titles.json`, (bytes) => {
				const { titles, meta } = titlesSchema.parse(JSON.parse(bytes.toString()));
				if (meta.import_in_progress) throw new NotYet("the eCFR is being updated");
				const listed = titles.find(({ number }) => String(number) === title);
				return required(listed?.up_to_date_as_of, `date for title ${title}`);
			});
			const downloads = CFR_PARTS[title].map((part) => ({
				...file(
					`${ecfr}full/${edition}/title-${title}.xml?part=${part}`,
					`title-${title}-part-${part}.xml`,
					(xml) => {
						const id = parseCfr(xml, title).sections[0]?.id;
						if (id !== `${title} CFR ${part}`) throw new Error(`it holds ${id}`);
					},
				),
				optional: OPTIONAL_CFR_PARTS.includes(part),
			}));
			return { edition, downloads };
		},
	};
}

/** A publication whose index page gives its date and links to its pages. */
function faaPages(
	address: "aim" | "glossary",
	pages: RegExp,
	parsePage: (html: string, name: string) => Parsed,
): SourceSet["plan"] {
	return ({ get, addresses, today }) =>
		get(`${addresses[address]}index.html`, (bytes) => {
			const { children } = parseDocument(wholePage(bytes.toString()));
			const [, day, year] = required(
				/Effective:\s*(\d+\/\d+)\/\d*(\d\d)\b/.exec(textContent(children)),
				"effective date",
			);
			const linked = findAll(({ name }) => name === "a", children).flatMap(
				({ attribs }) => pages.exec(attribs.href ?? "")?.[1] ?? [],
			);
			required(linked[0], "links to its pages");
			return {
				edition: isoDay(parse(`${day}/${year}`, "M/d/yy", today)),
				downloads: [...new Set(linked)].map((name) =>
					file(addresses[address] + name, name, (html) =>
						requireText(parsePage(wholePage(html), name)),
					),
				),
			};
		});
}

const airports: SourceSet = {
	id: "airports",
	title: "Airports",
	folder: "airports",
	owns: /^APT_/,
	check: readAirports,
	plan: async ({ addresses, today }) => {
		const first = parseISO(AIRPORT_CYCLE.first);
		const cycles = Math.floor(differenceInCalendarDays(today, first) / AIRPORT_CYCLE.days);
		const effective = addDays(first, cycles * AIRPORT_CYCLE.days);
		const url = addresses.airports + format(effective, "dd_MMM_yyyy") + AIRPORT_CYCLE.suffix;
		const names = ["APT_BASE.csv", "APT_RWY.csv"];
		const read = (bytes: Buffer) => {
			const files = unzipSync(bytes, { filter: ({ name }) => names.includes(name) });
			return names.map((name) => required(files[name], name));
		};
		return {
			edition: isoDay(effective),
			note: "Not for navigation.",
			downloads: [{ url, names, read }],
		};
	},
};

export const sourceSets: SourceSet[] = [
	cfrTitle("14"),
	cfrTitle("49"),
	{
		id: "aim",
		title: "AIM",
		folder: "aim",
		owns: /\.html$/,
		plan: faaPages("aim", /(?:^|\/)((?:chap[1-9]\d*_section|appendix)_\d+\.html)/, parseAim),
	},
	{
		id: "pcg",
		title: "Pilot/Controller Glossary",
		folder: "pcg",
		owns: /\.html$/,
		plan: faaPages("glossary", /(?:^|\/)(glossary-[a-z]\.html)/, parseGlossary),
	},
	airports,
	{
		id: "acs",
		title: "Airman Certification Standards",
		folder: "acs",
		check: readAcs,
		owns: /_airplane_acs_\d+\.pdf$/,
		plan: async ({ addresses }) => ({
			edition: ACS_EDITION,
			downloads: Object.values(ACS_FILES).map((name) => pdf(addresses.acs + name, name)),
		}),
	},
	{
		id: "contractions",
		title: "Contractions",
		folder: "contractions",
		owns: /\.html$/,
		plan: async ({ addresses, today }) => ({
			edition: isoDay(today),
			note: "The date is that of the download.",
			downloads: [
				file(addresses.contractions + CONTRACTIONS_PAGE, CONTRACTIONS_PAGE, (html) =>
					parseContractions(wholePage(html)),
				),
			],
		}),
	},
	circularSet,
	...handbookSets,
];
