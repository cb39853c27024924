export type Citation = {
	/** What it may name, likeliest first. Only the library knows which of them exist. */
	readings: { id: string; at?: string }[];
	/** The words around it. */
	rest: string;
};

const PREFIX = String.raw`(?:(?:(?:title ?)?(?:14|49) ?(?:cfr|fars?)|(?:14|49) (?=§|part|\d+\.\d)|cfr|fars?|faa|ntsb|tsa|sections?|sec|regulation|reg|rule|parts?|pt|§+)[ .,:-]*)`;
const AIM_PREFIX = `(?:(?:far[ /]?)?aim[ .,:-]*(?:(?:paragraph|para|par|section|sec|chapter|chap|ch|[§¶])[ .]*)?|(?:paragraph|para|¶)[ .]*)`;
const BRACKETED = String.raw`(?: ?\( ?[a-z0-9]{1,5} ?(?:\)|$))`;
const RUN_ON = String.raw`[a-z](?:[ .]?\d{1,2}(?:[ .]?(?:[ivx]+[a-z]?|[a-z]\d*))?)?`;
const PARAGRAPH = String.raw`((?:[ .]?${RUN_ON}(?![a-z\d]))?${BRACKETED}*(?: ?\($)?)`;
const APPENDIX = "(?:appendix|appx|app)[ .]*";

const whole = (pattern: string) => new RegExp(`^${pattern}[ .,;:?-]*$`);
const within = (pattern: string) => new RegExp(String.raw`(?:^| )${pattern}(?=[ ,;:?]|\.?$)`);

/** "c1ii" and "(C)(1)(ii)" both give "(c)(1)(ii)". The CFR's fourth level is a capital. */
function anchorOf(paragraph: string, capitalLevel?: number): string | undefined {
	const levels = paragraph.match(/\d+|[ivx]+|[a-z]/g) ?? [];
	const cased = levels.map((level, depth) =>
		depth === capitalLevel ? level.toUpperCase() : level,
	);
	return cased.map((level) => `(${level})`).join("") || undefined;
}

const inEitherTitle = (name: string, at?: string) =>
	[14, 49].map((title) => ({ id: `${title} CFR ${name}`, at }));

function rule([part, section, paragraph = ""]: string[]): Citation["readings"] {
	const number = `${part}.${section}`;
	const lettered = /^[a-z]/.test(paragraph)
		? inEitherTitle(number + paragraph.charAt(0), anchorOf(paragraph.slice(1), 3))
		: [];
	return [...lettered, ...inEitherTitle(number, anchorOf(paragraph, 3))];
}

function aim([chapter, section, number, paragraph = ""]: string[]): Citation["readings"] {
	return [{ id: `AIM ${chapter}-${section}-${number}`, at: anchorOf(paragraph) }];
}

const appendix = (part = "", letter = "") =>
	inEitherTitle(`${part} Appendix ${letter.toUpperCase()}`);
const AIM_NUMBER = String.raw`(\d{1,2}) ?[-. ] ?(\d{1,2}) ?[-. ] ?(\d{1,2})${PARAGRAPH}`;

const FORMS: [RegExp, (groups: string[]) => Citation["readings"]][] = [
	[whole(`${AIM_PREFIX}?${AIM_NUMBER}`), aim],
	[
		whole(String.raw`${PREFIX}*(\d{1,4}) ?[-.,/ ] ?(?:(?:section|§) ?)?(\d{1,4})${PARAGRAPH}`),
		rule,
	],
	[whole(String.raw`${PREFIX}*([69]1)(\d{2,3})${PARAGRAPH}`), rule],
	[whole(String.raw`${PREFIX}*(\d{1,4})(?: subpart [a-z])?`), ([part = ""]) => inEitherTitle(part)],
	[
		whole(String.raw`${PREFIX}*(\d{1,4}),? ?${APPENDIX}([a-z])`),
		([part, letter]) => appendix(part, letter),
	],
	[
		whole(String.raw`${APPENDIX}([a-z]),? (?:to |of )?${PREFIX}*(\d{1,4})`),
		([letter, part]) => appendix(part, letter),
	],
	[whole(String.raw`aim ${APPENDIX}(\d)`), ([number]) => [{ id: `AIM Appendix ${number}` }]],
	[
		whole(String.raw`${AIM_PREFIX}(\d{1,2})(?:(?:[-. ]|,? section )(\d{1,2}))?`),
		([chapter, section]) => [{ id: section ? `AIM ${chapter}-${section}` : `AIM ${chapter}` }],
	],
	[whole("(?:pcg|p/cg|glossary):? (.+?)"), ([term = ""]) => [{ id: `PCG ${term.toUpperCase()}` }]],
	// Among other words a number must look more like a citation: "1-2-3 rule" and "1.3 Vso" are not.
	[within(`${AIM_PREFIX}${AIM_NUMBER}`), aim],
	[
		within(String.raw`(?:${PREFIX}+|(?=\d\d))(\d{1,4})\.(\d{1,4})((?:${RUN_ON})?${BRACKETED}*)`),
		rule,
	],
];

/** Reads a citation in any usual spelling: "§ 91.155(a)", "61.57c", "91 205", "aim 4–3–13", "part 61". */
export function readCitation(query: string): Citation | undefined {
	const text = query
		.toLowerCase()
		.replace(/[‐-―−]/g, "-")
		.replace(/\b([cfa])\.([fai])\.([rm])\b\.?/g, "$1$2$3")
		.replace(/["“”]/g, "")
		.replace(/\s+/g, " ")
		.trim();
	for (const [form, read] of FORMS) {
		const match = form.exec(text);
		if (match) return { readings: read(match.slice(1)), rest: text.replace(match[0], " ").trim() };
	}
	return undefined;
}
