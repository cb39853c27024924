import type { SectionKind } from "@/domain/library/types";

/** A study note whose section is not in this build. */
export const NOTE_SCOPE = "note";

export type LibraryScope = SectionKind | typeof NOTE_SCOPE;
