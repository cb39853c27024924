import { endorsementText } from "@/i18n/endorsements";

export type Blank = {
	/** Blanks of one key take one value. Drafts store it. */
	key: string;
	label: string;
	kind: "text" | "lines" | "date" | "choice";
	/** The whole of a choice; for the other kinds, suggestions. */
	options?: string[];
	hint?: string;
};

const { labels } = endorsementText;

const BLANK = /(while towing \[a glider[^\]]*\]|knowledge\/practical|\[[^\]]*\])/;
const NAME_AND_NUMBER = /\[(First name, MI, Last name), (Pilot Certificate No\.) ?\]/gi;

const named: [RegExp, keyof typeof labels, Blank["kind"]?][] = [
	[/^(first name, mi, last name|pilot name)$/, "pilot"],
	[/^(grade of )?pilot certificate$/, "grade"],
	[/^certificate number$/, "number"],
	[/^(make and model \(m\/m\)|m\/m)$/, "model"],
	[/^date( of flight review)?$/, "date", "date"],
	[/^date 12 calendar months/, "reviewBy", "date"],
	[/^route of flight$/, "via"],
	[/^names of the airports$/, "landings"],
	[/^(list .*conditions|optional$)/, "limitations", "lines"],
];

/** The circular words its alternatives in too many ways for a rule. One that is not listed is typed. */
const choices: [RegExp, keyof typeof labels, string[]][] = [
	[
		/^airplane, helicopter, or powered-lift$/,
		"category",
		["airplane", "helicopter", "powered-lift"],
	],
	[/^an airplane, a glider$/, "trainedIn", ["an airplane", "a glider"]],
	[/^\(b\), \(c\), or \(d\)$/, "paragraph", ["(b)", "(c)", "(d)"]],
	[/^\(2\) or \(3\) /, "paragraph", ["(2)", "(3)"]],
	[/^basic, advanced, instrument$/, "rating", ["basic", "advanced", "instrument"]],
	[/^basic\/advanced\/master/, "level", ["Basic", "Advanced", "Master"]],
	[/^flight and\/or ground/, "training", ["flight", "ground", "flight and ground"]],
	[/^knowledge\/practical$/, "test", ["knowledge", "practical"]],
	[/^ground-tow, aerotow, self-launch$/, "launch", ["ground-tow", "aerotow", "self-launch"]],
	[
		/^while towing /,
		"flown",
		[
			"while towing a glider",
			"while towing an unpowered ultralight vehicle",
			"while simulating towing flight procedures",
		],
	],
	[/^a glider or unpowered/, "trainedIn", ["a glider", "an unpowered ultralight vehicle"]],
	[/^gliders or unpowered/, "towed", ["gliders", "unpowered vehicles"]],
	[
		/^14 cfr § 91\.176\(a\), \(b\), or both/,
		"operations",
		["14 CFR § 91.176(a)", "14 CFR § 91.176(b)", "both 14 CFR § 91.176(a) and (b)"],
	],
];

function known(key: keyof typeof labels, kind: Blank["kind"] = "text"): Blank {
	return { key, label: labels[key], kind };
}

function blankOf(printed: string, before: string, after: string): Blank {
	const words = printed.replace(/^\[|\]$/g, "").trim();
	const lower = words.toLowerCase();
	const choice = choices.find(([pattern]) => pattern.test(lower));
	if (choice) return { ...known(choice[1], "choice"), options: choice[2] };
	const [, key, kind] = named.find(([pattern]) => pattern.test(lower)) ?? [];
	if (key === "limitations") {
		const none = before.endsWith(": ") ? endorsementText.none : endorsementText.noLimitations;
		const options = [after.startsWith(".") ? none.replace(/\.$/, "") : none];
		return { ...known(key, kind), options, hint: lower === "optional" ? undefined : words };
	}
	if (key) return known(key, kind);
	// The circular prints "origination airport" for both ends, though a flight may end elsewhere.
	if (lower === "origination airport") return known(before.endsWith(" to ") ? "to" : "from");
	if (!/[a-z]/.test(lower)) return known(/phase no\. $/i.test(before) ? "phase" : "number");
	// "[name of] knowledge test" says what it wants only in the words that follow.
	const open = /( of|^applicable)$/.test(lower);
	const noun = open ? after.match(/^ (.*?(?:test|check|rating|aircraft|certificate))\b/)?.[1] : "";
	const label = open ? `${words} ${noun ?? labels.test.toLowerCase()}` : words;
	return {
		key: label.toLowerCase(),
		label: label.replace(/^./, (c) => c.toUpperCase()),
		kind: "text",
	};
}

/** The wording as runs of fixed text and the blanks between them. */
export function piecesOf(text: string): (string | Blank)[] {
	const runs = text.replace(NAME_AND_NUMBER, "[$1], $2 [certificate number]").split(BLANK);
	return runs.map((run, at) =>
		at % 2 === 0 ? run : blankOf(run, runs[at - 1] ?? "", runs[at + 1] ?? ""),
	);
}
