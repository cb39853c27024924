import { z } from "zod";
import { defineRecord } from "@/domain/records";

/** The record's id is the section's. The title is kept, so that a bookmark outlives its section. */
export const bookmarkRecord = defineRecord("libraryBookmark", () =>
	z.object({ title: z.string() }),
);
