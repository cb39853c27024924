const SMALL = [
	..."zero one two three four five six seven eight nine ten eleven twelve".split(" "),
	..."thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(" "),
];
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety".split(" ");
const NUMBER_WORDS = new Map<string, number>([
	...SMALL.map((word, value): [string, number] => [word, value]),
	...TENS.map((word, index): [string, number] => [word, 20 + index * 10]),
]);

const FIGURE = new RegExp(
	[
		String.raw`\d+[/⁄]\d+`,
		String.raw`\d+(?:,\d{3}(?!\d))*(?:\.\d+)?`,
		String.raw`\b(?:${TENS.join("|")})[-‐](?:${SMALL.slice(1, 10).join("|")})\b`,
		String.raw`\b(?:${[...NUMBER_WORDS.keys()].join("|")})\b`,
	].join("|"),
	"g",
);

function amountOf(figure: string): string {
	if (/[/⁄]/.test(figure)) return figure.replace("⁄", "/");
	if (/^\d/.test(figure)) return String(Number(figure.replaceAll(",", "")));
	return String(figure.split(/[-‐]/).reduce((sum, word) => sum + (NUMBER_WORDS.get(word) ?? 0), 0));
}

function figuresOf(text: string): string[] {
	return text.toLowerCase().match(FIGURE) ?? [];
}

/** The figures of our words that the source lacks, whether in digits or spelled out. */
export function missingFigures(ours: string, source: string): string[] {
	const stated = new Set(figuresOf(source).map(amountOf));
	// "One" is mostly a pronoun, and "two-way" is a kind of radio.
	const claimed = figuresOf(ours.replace(/\b(one|two-way)\b/gi, ""));
	return [...new Set(claimed.filter((figure) => !stated.has(amountOf(figure))))];
}
