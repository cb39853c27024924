import type { OpeningDocuments } from "./schoolDocuments";

/** Kept as text, which an engine parses faster than the same objects as code. */
export const openingDocuments: OpeningDocuments = JSON.parse(require("@/generated/opening.json"));
