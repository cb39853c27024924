import { isDate } from "./dates";

const MONTHS =
	"january february march april may june july august september october november december".split(
		" ",
	);

// date-fns's parser would do this, but it is too large for the main bundle.
const SPELLINGS = [
	/^(\d{4}) (\d\d?) (\d\d?)$/,
	/^(\d\d?|[a-z]{3,}) (\d\d?) (\d\d|\d{4})$/,
	/^(\d\d?) ([a-z]{3,}) (\d\d|\d{4})$/,
];

/** A date as it is written in the US, month before day unless the month is named, as YYYY-MM-DD. */
export function readTypedDate(typed: string): string | undefined {
	const words = typed
		.toLowerCase()
		.replace(/(\d)(st|nd|rd|th)\b/, "$1")
		.replace(/[\s,./-]+/g, " ")
		.trim();
	const [yearFirst, monthFirst, dayFirst] = SPELLINGS.map((spelling) => spelling.exec(words));
	const year = yearFirst?.[1] ?? monthFirst?.[3] ?? dayFirst?.[3];
	const month = yearFirst?.[2] ?? monthFirst?.[1] ?? dayFirst?.[2];
	const day = yearFirst?.[3] ?? monthFirst?.[2] ?? dayFirst?.[1];
	if (!year || !month || !day) return undefined;
	const number = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
	const date = `${year.padStart(4, "20")}-${String(number).padStart(2, "0")}-${day.padStart(2, "0")}`;
	return isDate(date) ? date : undefined;
}

/** YYYY-MM-DD as MM/DD/YYYY. */
export function usDate(date: string): string {
	return `${date.slice(5, 7)}/${date.slice(8)}/${date.slice(0, 4)}`;
}
