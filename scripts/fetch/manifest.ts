/** Every address that `npm run content:fetch` asks for. Correct it here when a publisher moves a file. */
export const manifest = {
	ecfr: "https://www.ecfr.gov/api/versioner/v1/",
	aim: "https://www.faa.gov/air_traffic/publications/atpubs/aim_html/",
	glossary: "https://www.faa.gov/air_traffic/publications/atpubs/pcg_html/",
	contractions: "https://www.faa.gov/air_traffic/publications/atpubs/cnt_html/",
	acs: "https://www.faa.gov/training_testing/testing/acs/",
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

export const AIRPORT_CYCLE = { first: "2026-01-22", days: 28, suffix: "_APT_CSV.zip" };

/** The same paths on one other server. */
export function addressesAt(origin: string): Addresses {
	const moved = Object.entries(manifest).map(([name, address]) => [
		name,
		new URL(new URL(address).pathname, origin).href,
	]);
	return Object.fromEntries(moved);
}
