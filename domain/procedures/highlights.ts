import { z } from "zod";
import { defineRecord } from "@/domain/records";
import { HIGHLIGHT_KIND } from "./types";

/** Stored under the procedure's id. */
export const highlightRecord = defineRecord(HIGHLIGHT_KIND.name, () =>
	z.object({ createdAt: z.number() }),
);
