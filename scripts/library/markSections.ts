import type { Section } from "@/domain/library/types";
import { type FoundDefinition, findDefinitions } from "./definitions";
import { markLinks } from "./markLinks";
import { markTerms } from "./markTerms";

/** Adds links and defined terms to the sections' text, and gives the definitions that the terms point to. */
export function markSections(sections: Section[]): FoundDefinition[] {
	const definitions = findDefinitions(sections);
	markLinks(sections);
	markTerms(sections, definitions);
	return definitions;
}
