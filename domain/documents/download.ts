import { z } from "zod";
import { defineLocalRecord } from "@/domain/records";

/** What a kept file is, for when the server's list is out of reach. The file itself says that it is ready. */
export const downloadRecord = defineLocalRecord("download", () =>
	z.object({ title: z.string(), shelf: z.string(), sha256: z.string() }),
);
