import { z } from "zod";
import { defineRecord } from "@/domain/records";

/** Stored under the procedure's id. */
export const highlightRecord = defineRecord("highlight", () => z.object({ createdAt: z.number() }));
