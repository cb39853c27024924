/** Every address that `npm run content:fetch` asks for. Correct it here when a publisher moves a file. */
export const manifest = {
	ecfr: "https://www.ecfr.gov/api/versioner/v1/",
	aim: "https://www.faa.gov/air_traffic/publications/atpubs/aim_html/",
	glossary: "https://www.faa.gov/air_traffic/publications/atpubs/pcg_html/",
	contractions: "https://www.faa.gov/air_traffic/publications/atpubs/cnt_html/",
	acs: "https://www.faa.gov/training_testing/testing/acs/",
	circulars: "https://www.faa.gov/documentLibrary/media/Advisory_Circular/",
	handbooks: "https://www.faa.gov/sites/faa.gov/files/",
	airports: "https://nfdc.faa.gov/webContent/28DaySub/extra/",
};

export type Addresses = typeof manifest;

/** Whole titles time out, so they are asked for by part. Title 14's are those of chapter I. */
export const CFR_PARTS = {
	"14": [
		1, 3, 5, 11, 13, 14, 15, 16, 17, 21, 22, 23, 25, 26, 27, 29, 31, 33, 34, 35, 36, 38, 39, 43, 45,
		47, 48, 49, 60, 61, 63, 65, 67, 68, 71, 73, 77, 89, 91, 93, 95, 97, 99, 101, 103, 105, 107, 110,
		111, 117, 119, 120, 121, 125, 129, 133, 135, 136, 137, 139, 141, 142, 145, 147, 150, 151, 152,
		153, 155, 156, 157, 158, 161, 169, 170, 171, 183, 185, 187, 189, 193, 194, 198,
	],
	"49": [830, 1540, 1552],
};

/** Parts that some editions lack. Any other that is missing fails its title. */
export const OPTIONAL_CFR_PARTS = [22];

export const CONTRACTIONS_PAGE = "chap2_section_1.html";

/** A revised ACS gets a new file name; change the edition with it. */
export const ACS_EDITION = "2023-11-01";
export const ACS_FILES = {
	private: "private_airplane_acs_6.pdf",
	instrument: "instrument_rating_airplane_acs_8.pdf",
	commercial: "commercial_airplane_acs_7.pdf",
	cfi: "cfi_airplane_acs_25.pdf",
};

/** The date of the newest. A revised circular gets a new letter; change this with it. */
export const CIRCULARS_EDITION = "2025-11-14";

/** The FAA withdraws a superseded circular. Only the endorsements' one fails the set by its absence. */
export const CIRCULARS = Object.entries({
	"61-65K": "Certification: Pilots and Flight and Ground Instructors",
	"61-107B":
		"Aircraft Operations at Altitudes Above 25,000 Feet MSL or Mach Numbers Greater Than .75",
	"61-142": "Sharing Aircraft Operating Expenses",
	"90-66C": "Non-Towered Airport Flight Operations",
	"91-73B": "Single Pilot and Flight School Procedures During Taxi Operations",
	"120-108": "Continuous Descent Final Approach",
}).map(([number, subject]) => ({
	number,
	subject,
	name: `AC_${number}.pdf`,
	optional: !number.startsWith("61-65"),
}));

const AVIATION = "regulations_policies/handbooks_manuals/aviation/";
const twoDigits = (number: number) => String(number).padStart(2, "0");

/** A procedure's page numbers are those of these editions. */
export const HANDBOOKS = {
	AFH: {
		number: "FAA-H-8083-3C",
		year: 2021,
		owns: /_afh_ch/,
		path: (chapter: number) =>
			`${AVIATION}airplane_handbook/${twoDigits(chapter + 1)}_afh_ch${chapter}.pdf`,
	},
	PHAK: {
		number: "FAA-H-8083-25C",
		year: 2023,
		owns: /_phak_ch/,
		path: (chapter: number) =>
			`${[7, 16, 17].includes(chapter) ? "" : `${AVIATION}phak/`}${twoDigits(chapter + 2)}_phak_ch${chapter}.pdf`,
	},
	IFH: {
		number: "FAA-H-8083-15B",
		year: 2012,
		owns: /^FAA-H-8083-15/,
		path: () => `${AVIATION}FAA-H-8083-15B.pdf`,
	},
	IPH: {
		number: "FAA-H-8083-16B",
		year: 2017,
		owns: /^FAA-H-8083-16/,
		path: (chapter: number) =>
			`${AVIATION}instrument_procedures_handbook/FAA-H-8083-16B_Chapter_${chapter}.pdf`,
	},
};

export const AIRPORT_CYCLE = { first: "2026-01-22", days: 28, suffix: "_APT_CSV.zip" };

/** The same paths on one other server. */
export function addressesAt(origin: string): Addresses {
	const moved = Object.entries(manifest).map(([name, address]) => [
		name,
		new URL(new URL(address).pathname, origin).href,
	]);
	return Object.fromEntries(moved);
}
