import { sectionText } from "@/domain/library/plainText";
import type { Section } from "@/domain/library/types";
import type { FoundDefinition } from "./definitions";
import { severalMeanings } from "./everydayWords";
import { splitAbbreviations } from "./parseGlossary";

const BRACKETED = /\(([A-Z]{2,5})s?\)/g;
const LINKING = /^(and|of|to|the|for|with)$/;

/** Case, hyphens and plurals aside. */
const bare = (text: string) => text.toLowerCase().replace(/s\b|[^a-z]/g, "");
const wholeText = (section: Section) => `${section.title}\n${sectionText(section)}`;

/** "DME High (DH)" gives DH and "DME High", since its initials agree. */
function spelledOut(text: string): { short: string; meaning: string }[] {
	return [...text.matchAll(BRACKETED)].flatMap(({ 1: short = "", index }) => {
		const before = text.slice(Math.max(0, index - 100), index).match(/[A-Za-z]+/g) ?? [];
		const starts = before.flatMap((word, place) => (LINKING.test(word) ? [] : place));
		const own = starts.slice(-short.length);
		const initials = own.map((place) => before[place]?.charAt(0)).join("");
		return initials.toUpperCase() === short
			? { short, meaning: before.slice(own[0]).join(" ") }
			: [];
	});
}

/** Makes the test of whether an abbreviation in this section may stand for something other than a glossary entry. */
export function otherMeanings(
	section: Section,
): (short: string, definition: FoundDefinition) => boolean {
	if (section.kind === "regulation") return () => false;
	const text = wholeText(section);
	const [words, spelled] = [bare(text), spelledOut(text)];
	return (short, { term, section: entry }) => {
		const isOther = (one: { short: string; meaning: string }) =>
			one.short === short && !bare(wholeText(entry)).includes(bare(one.meaning));
		if (spelled.some(isOther)) return true;
		const { name } = splitAbbreviations(term);
		return severalMeanings.has(short) && (name === short || !words.includes(bare(name)));
	};
}
