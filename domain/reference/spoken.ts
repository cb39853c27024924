const DIGITS = "zero one two three four five six seven eight niner".split(" ");
const UNITS =
	"zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
		" ",
	);
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const LETTERS =
	"Alfa Bravo Charlie Delta Echo Foxtrot Golf Hotel India Juliett Kilo Lima Mike November Oscar Papa Quebec Romeo Sierra Tango Uniform Victor Whiskey Xray Yankee Zulu".split(
		" ",
	);
const SIDES: Record<string, string> = { L: " left", C: " center", R: " right" };

function spelled(characters: string): string {
	return [...characters.toUpperCase()]
		.flatMap((one) => DIGITS[Number(one)] ?? LETTERS.find((word) => word[0] === one) ?? [])
		.join(" ");
}

function pair(digits: string): string {
	if (digits === "00") return "hundred";
	if (digits.length === 1 || digits.startsWith("0")) return spelled(digits);
	const [tens, units] = [Number(digits[0]), Number(digits[1])];
	return UNITS[Number(digits)] ?? `${TENS[tens - 2]}${units ? `-${UNITS[units]}` : ""}`;
}

function groupForm(digits: string): string {
	if (digits.length <= 2) return pair(digits);
	if (digits.endsWith("000")) return `${pair(digits.slice(0, -3))} thousand`;
	return `${pair(digits.slice(0, -2))} ${pair(digits.slice(-2))}`;
}

/** AIM 4-2-4: a flight number is said in group form, a registration character by character. */
export function spokenCallSign(callSign: string, tail: string): string {
	return callSign.replace(/\bN?\d\w*|\d\w*/gi, (part, at: number) => {
		const isFlightNumber = /^[1-9]\d{0,3}$/.test(part) && !tail.endsWith(part);
		const gap = /\S/.test(callSign[at - 1] ?? "") ? " " : "";
		const words = isFlightNumber ? groupForm(part) : spelled(part);
		return gap + words.replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
	});
}

/** "Cessna 172S Skyhawk SP" is "Cessna Skyhawk": the variant is left off the air. */
export function spokenType(modelName: string): string {
	return modelName.match(/\b[A-Z][a-z]+\b/g)?.join(" ") ?? modelName;
}

/** "09L" is "niner left". */
export function spokenRunway(end: string): string {
	return spelled(String(Number.parseInt(end, 10))) + (SIDES[end.slice(-1)] ?? "");
}
